import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GAP, MARGIN } from '@/theme/shape';
import { usePalette } from '@/theme/usePalette';
import { useClearance } from './clearance';
import { Header, type HeaderProps } from './Header';
import { RevealContext, useReveal } from './reveal';

interface ScreenProps extends HeaderProps {
  /** Pinned at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** For a screen that brings its own virtualised list. */
  hasOwnList?: boolean;
  children: ReactNode;
}

export function Screen({ footer, hasOwnList, children, ...header }: ScreenProps): ReactNode {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const { scroller, content, reveal } = useReveal<KeyboardAwareScrollViewRef>();
  const bottom = useClearance();

  return (
    <View role="main" style={[styles.fill, { paddingTop: insets.top, backgroundColor: palette.page }]}>
      <Header {...header} />
      {hasOwnList ? (
        children
      ) : (
        <KeyboardAwareScrollView
          ref={scroller}
          bottomOffset={footer ? 110 : 30}
          keyboardShouldPersistTaps="handled"
          tabIndex={0}
          style={styles.fill}
        >
          <View
            ref={content}
            collapsable={false}
            style={[styles.content, { paddingBottom: footer ? MARGIN : bottom }]}
          >
            <RevealContext value={reveal}>{children}</RevealContext>
          </View>
        </KeyboardAwareScrollView>
      )}
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: bottom - GAP }}
          style={[styles.footer, { paddingBottom: bottom, backgroundColor: palette.page }]}
        >
          {footer}
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

/** What stays above a screen's own list, such as its search field. */
export function AboveList({ children }: { children: ReactNode }): ReactNode {
  return <View style={[styles.content, styles.aboveList]}>{children}</View>;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { paddingHorizontal: MARGIN, gap: GAP },
  aboveList: { gap: 6, paddingBottom: GAP },
  footer: { paddingHorizontal: MARGIN, paddingTop: GAP, gap: GAP },
});
