import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Platform, View, type ViewStyle } from 'react-native';

const HIDDEN = { visibility: 'hidden' } as ViewStyle;

function BrowserScreen({ children }: { children: ReactNode }): ReactNode {
  const isFocused = useIsFocused();
  return <View style={[{ flex: 1 }, !isFocused && HIDDEN]}>{children}</View>;
}

/** In a browser, a screen that is out of sight must keep its layout and leave the keyboard's reach. */
export const screenLayout = Platform.select({
  web: ({ children }: { children: ReactNode }): ReactElement => <BrowserScreen>{children}</BrowserScreen>,
});
