import type { ReactNode, Ref } from 'react';
import { TextInput as NativeInput, StyleSheet, type TextInputProps } from 'react-native';
import { TextInput } from 'react-native-paper';
import { TYPE } from '@/theme/type';
import { usePalette } from '@/theme/usePalette';

export interface InputProps extends Omit<TextInputProps, 'selectionColor' | 'cursorColor'> {
  ref?: Ref<NativeInput>;
  label: string;
}

/** Paper's input without its frame. The field around it draws the label and the ground. */
export function Input({ label, style, ...rest }: InputProps): ReactNode {
  const palette = usePalette();
  return (
    <TextInput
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
