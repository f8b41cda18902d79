import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import type { Day } from '@/domain/days/day';
import { useRoom } from '@/theme/useRoom';
import { DayPicker } from '../ui/DayPicker';
import { useFormats } from '../ui/formats';
import { IconButton } from '../ui/IconButton';
import { Inline, Stack } from '../ui/layout';
import { Caption, Text } from '../ui/Text';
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
  const { isNarrow } = useRoom();
  const frame = useRevealedField(ref);
  const canClear = Boolean(isOptional && value);

  function pick(day: Day): void {
    onChange(day);
    onPick?.(day);
  }

  return (
    <FieldFrame ref={frame} error={error?.message}>
      <Inline gap={0}>
        <Stack fill>
          <DayPicker label={label} value={value || undefined} onChange={pick} {...bounds}>
            <Stack gap={1} style={styles.day}>
              <Caption tone={error ? 'red' : 'grey'}>{label}</Caption>
              <Text type="input" tone={value ? undefined : 'grey'}>
                {!value ? 'None' : isNarrow && canClear ? days.short(value) : days.styled(value, 'full')}
              </Text>
            </Stack>
          </DayPicker>
        </Stack>
        {canClear && (
          <IconButton isBare icon="close" label={`Clear ${label.toLowerCase()}`} onPress={() => pick('')} />
        )}
      </Inline>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ day: { paddingLeft: FIELD_INSET, paddingTop: 7, paddingBottom: 8 } });
