import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';

/** Content that is there but out of reach, of a screen reader and of the keyboard too. */
export function Dormant({ when, children }: { when: boolean; children: ReactNode }): ReactNode {
  return (
    <View
      aria-hidden={when}
      collapsable={false}
      style={{ flex: 1 }}
      {...(Platform.OS === 'web' && { inert: when })}
    >
      {children}
    </View>
  );
}
