import { useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import {
  TextInput as NativeInput,
  Platform,
  StyleSheet,
  type FocusEvent,
  type TextInputProps,
} from 'react-native';
import { TextInput } from 'react-native-paper';
import { TYPE } from '@/theme/type';
import { usePalette } from '@/theme/usePalette';

export interface InputProps extends Omit<TextInputProps, 'selectionColor' | 'cursorColor'> {
  ref?: Ref<NativeInput>;
  label: string;
}

/** Paper's input without its frame. The field around it draws the label and the ground. */
export function Input({ ref, label, style, onFocus, selectTextOnFocus, ...rest }: InputProps): ReactNode {
  const palette = usePalette();
  const input = useRef<NativeInput>(null);
  useImperativeHandle(ref, () => input.current as NativeInput);

  // The native `selectTextOnFocus` is unreliable. iOS ignores it with `autoFocus`. Android applies it on the
  // next layout, which can follow a keystroke, so that the second typed character replaces the first.
  function handleFocus(event: FocusEvent): void {
    if (selectTextOnFocus && Platform.OS !== 'web') input.current?.setSelection(0, rest.value?.length ?? 0);
    onFocus?.(event);
  }

  return (
    <TextInput
      ref={input}
      onFocus={handleFocus}
      selectTextOnFocus={selectTextOnFocus && Platform.OS !== 'android'}
      aria-label={label}
      dense
      placeholderTextColor={palette.grey}
      underlineStyle={styles.hidden}
      style={styles.frame}
      render={(props) => (
        <NativeInput {...props} style={[TYPE.input, styles.input, { color: palette.text }, style]} />
      )}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  hidden: { display: 'none' },
  frame: { backgroundColor: 'transparent' },
  input: { minHeight: 44, width: '100%', padding: 0, outlineWidth: 0, outlineStyle: 'solid' },
});
