import { useEffect, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN, MARGIN } from '@/theme/shape';
import { usePalette } from '@/theme/usePalette';
import { Dormant } from '../ui/Dormant';
import { usePress } from '../ui/usePress';
import { confirmDiscard } from './confirm';
import { onDismissKey } from './sheetKeys';
import { useSheetStack, type OpenSheet } from './sheetStack';

/** A tap beside a sheet can be a slip, so it asks before it loses typed text. */
async function leave(sheet: OpenSheet): Promise<void> {
  if (!sheet.hasTyping || (await confirmDiscard())) sheet.dismiss();
}

function Beside({ sheet }: { sheet: OpenSheet }): ReactNode {
  const press = usePress(() => leave(sheet));
  return <Pressable aria-hidden tabIndex={-1} onPress={press} style={StyleSheet.absoluteFill} />;
}

/** Draws sheets over the app. They are not native modals, which on iOS cannot overlap a picker or each other. */
export function SheetHost({ children }: { children: ReactNode }): ReactNode {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const sheets = useSheetStack();
  const top = sheets.at(-1);
  useEffect(() => top && onDismissKey(() => leave(top)), [top]);

  return (
    <>
      <Dormant when={top !== undefined}>{children}</Dormant>
      {sheets.map((sheet) => (
        <View key={sheet.key} style={StyleSheet.absoluteFill}>
          <Dormant when={sheet !== top}>
            <KeyboardAvoidingView behavior="padding" style={{ flex: 1, backgroundColor: palette.scrim }}>
              <Beside sheet={sheet} />
              <View style={[styles.stage, { paddingTop: insets.top + 2 * MARGIN }]}>{sheet.content}</View>
            </KeyboardAvoidingView>
          </Dormant>
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  stage: {
    flex: 1,
    width: '100%',
    maxWidth: COLUMN,
    alignSelf: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
});
