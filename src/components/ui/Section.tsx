import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TARGET } from '@/theme/shape';
import { Link, type Action } from './Button';
import { Inline, Stack } from './layout';
import { Text } from './Text';

interface SectionProps {
  title: string;
  action?: Action;
  aside?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, action, aside, children }: SectionProps): ReactNode {
  return (
    <View role={children ? 'region' : undefined} aria-label={children ? title : undefined}>
      <Inline spread wrap style={styles.heading}>
        <Text type="heading" role="heading" aria-level={2}>
          {title}
        </Text>
        {action ? <Link {...action} /> : aside}
      </Inline>
      <Stack>{children}</Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: TARGET, paddingHorizontal: 4, alignContent: 'center' },
});
