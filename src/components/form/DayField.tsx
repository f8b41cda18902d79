import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import type { Day } from '@/domain/days/day';
import { DayPicker } from '../ui/DayPicker';
import { useFormats } from '../ui/formats';
import { Icon } from '../ui/Icon';
import { Stack } from '../ui/layout';
import { Caption, Text } from '../ui/Text';
import { Touch } from '../ui/Touch';
import { FIELD_INSET, FieldFrame } from './FieldFrame';
import type { FieldProps } from './TextField';
import { useRevealedField } from './useRevealedField';

interface DayFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  /** It can be cleared, and its value is then the empty string. */
  isOptional?: boolean;
  earliest?: Day;
  latest?: Day;
  onPick?(day: Day): void;
}

export function DayField<Values extends FieldValues>({
  control,
  name,
  label,
  isOptional,
  onPick,
  ...bounds
}: DayFieldProps<Values>): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const { days } = useFormats();
  const frame = useRevealedField(ref);

  function pick(day: Day): void {
    onChange(day);
    onPick?.(day);
  }

  return (
    <FieldFrame ref={frame} error={error?.message}>
      <DayPicker label={label} value={value || undefined} onChange={pick} {...bounds}>
        <Stack gap={1} style={styles.day}>
          <Caption tone={error ? 'red' : 'grey'}>{label}</Caption>
          <Text type="input" tone={value ? undefined : 'grey'}>
            {value ? days.styled(value, 'full') : 'None'}
          </Text>
        </Stack>
      </DayPicker>
      {isOptional && value ? (
        <Touch aria-label={`Clear ${label.toLowerCase()}`} onPress={() => pick('')} style={styles.clear}>
          <Icon name="close" size={16} tone="grey" />
        </Touch>
      ) : null}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  day: { paddingLeft: FIELD_INSET, paddingTop: 7, paddingBottom: 8 },
  clear: {
    position: 'absolute',
    top: 0,
    right: 0,
    padding: 8,
    alignItems: 'flex-end',
    justifyContent: 'flex-start',
  },
});
