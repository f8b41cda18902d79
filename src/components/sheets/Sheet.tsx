import type { ReactNode } from 'react';
import { Platform, ScrollView, StyleSheet, TextInput, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GAP, MARGIN } from '@/theme/shape';
import type { Action } from '../ui/Button';
import { ButtonPair, type MainAction } from '../ui/ButtonPair';
import { useReveal } from '../ui/reveal';
import { Text } from '../ui/Text';
import { SheetPanel } from './SheetPanel';

export interface SheetProps {
  title: string;
  detail?: string;
  close?(): void;
  action?: MainAction;
  /** In place of Cancel, which then moves to the corner. */
  otherAction?: Action;
  children?: ReactNode;
}

export function Sheet({ title, detail, close, action, otherAction, children }: SheetProps): ReactNode {
  const insets = useSafeAreaInsets();
  const { scroller, content, reveal } = useReveal<ScrollView>();
  // The keyboard makes the sheet shorter, which can hide the field that called for it.
  const revealFocused =
    Platform.OS === 'web' ? undefined : () => reveal(TextInput.State.currentlyFocusedInput());

  return (
    <SheetPanel title={title} close={close} hasCloseButton={!action || otherAction !== undefined}>
      <ScrollView ref={scroller} onLayout={revealFocused} keyboardShouldPersistTaps="handled" tabIndex={0}>
        <View ref={content} collapsable={false} style={styles.content}>
          {detail ? (
            <Text tone="grey" style={styles.detail}>
              {detail}
            </Text>
          ) : null}
          {children}
        </View>
      </ScrollView>
      <View style={[styles.footer, { paddingBottom: insets.bottom + (action ? MARGIN : GAP) }]}>
        {action && (
          <ButtonPair other={otherAction ?? { label: 'Cancel', onPress: () => close?.() }} main={action} />
        )}
      </View>
    </SheetPanel>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: MARGIN, paddingTop: 2, gap: GAP },
  detail: { paddingHorizontal: 4, paddingBottom: 6, flexShrink: 0 },
  footer: { paddingHorizontal: MARGIN, paddingTop: 14 },
});
