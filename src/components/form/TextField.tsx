import { useState, type ReactNode } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useRoom } from '@/theme/useRoom';
import { noteTyping } from '../sheets/sheetStack';
import { useFittedSize } from '../ui/Amount';
import { useFormats } from '../ui/formats';
import { Input, type InputProps } from '../ui/Input';
import { Caption } from '../ui/Text';
import { FIELD_INSET, FieldFrame } from './FieldFrame';

export interface FieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: Path<Values>;
  label: string;
}

interface TextFieldProps<Values extends FieldValues> extends FieldProps<Values>, InputProps {
  /** How the text was understood. It shows beside the label while typing, and replaces the text afterwards. */
  understand?(text: string): string | undefined;
  /** How many lines high a multiline field starts. */
  rows?: number;
  /** The row count above which a multiline input scrolls instead of growing. */
  maxRows?: number;
}

export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  understand,
  rows = 2,
  maxRows,
  ...input
}: TextFieldProps<Values>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const { textScale } = useRoom();
  const [isFocused, setFocused] = useState(false);
  const fitted = useFittedSize(value, 'input', 0.42);
  const understood = understand?.(value) ?? value;
  const labelHeight = 8 + 17 * textScale;
  const getTextHeight = (rowCount: number): number => 8 + 21 * rowCount * textScale;

  function leave(): void {
    setFocused(false);
    if (understood !== value) onChange(understood);
    onBlur();
  }

  return (
    <FieldFrame error={error?.message} isFocused={isFocused}>
      <Caption aria-hidden lines={1} tone={error ? 'red' : 'grey'} style={styles.label}>
        {understood === value ? label : `Read as ${understood}`}
      </Caption>
      {/* The input reaches under the label, so that the whole field takes a tap. */}
      <Input
        ref={ref}
        label={label}
        value={value}
        onChangeText={onChange}
        onChange={noteTyping}
        onFocus={() => setFocused(true)}
        onBlur={leave}
        aria-invalid={error !== undefined}
        style={[
          styles.input,
          { paddingTop: labelHeight },
          understand && { fontSize: fitted },
          input.multiline && [styles.tall, { minHeight: labelHeight + getTextHeight(rows) }],
          // iOS scrolls text through the padding, so a scrollable input uses a margin to clear the label.
          maxRows !== undefined && {
            paddingTop: 0,
            marginTop: labelHeight,
            minHeight: getTextHeight(rows),
            maxHeight: getTextHeight(maxRows),
          },
        ]}
        {...input}
      />
    </FieldFrame>
  );
}

export function AmountField<Values extends FieldValues>(props: FieldProps<Values> & InputProps): ReactNode {
  const { money } = useFormats();
  const understand = (text: string): string | undefined => {
    const parsed = money.parse(text);
    return parsed.ok ? money.format(parsed.amount) : undefined;
  };
  return <TextField inputMode="decimal" selectTextOnFocus understand={understand} {...props} />;
}

const styles = StyleSheet.create({
  label: { position: 'absolute', top: 7, left: FIELD_INSET, right: 4 },
  input: { paddingHorizontal: FIELD_INSET, paddingBottom: 8 },
  tall: { textAlignVertical: 'top' },
});
