import { yupResolver } from '@hookform/resolvers/yup';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { object } from 'yup';
import { areOffsets, LIMITS } from '@/domain/ledger/limits';
import { parseCount } from '@/domain/money/numerals';
import { countOf } from '@/domain/text/phrases';
import { Sheet } from '../sheets/Sheet';
import { openSheet, type Close } from '../sheets/sheetStack';
import { Chip, Chips } from '../ui/Chip';
import { FieldError } from './FieldFrame';
import { textRule } from './fieldRules';
import { TextField } from './TextField';

const USUAL = [0, 1, 3, 7];

const schema = object({
  days: textRule((text) =>
    areOffsets([parseCount(text)]) ? undefined : `Enter a number from 0 to ${LIMITS.offsetDays}`,
  ),
});

/** How many days before a deadline to remind. */
export function OffsetChips({
  value,
  onChange,
}: {
  value: readonly number[];
  onChange(offsets: number[]): void;
}): ReactNode {
  const [wasRefused, setRefused] = useState(false);
  const isFull = value.length >= LIMITS.offsets;

  async function add(known?: number): Promise<void> {
    setRefused(isFull);
    if (isFull) return;
    const days = known ?? (await openSheet<number>((close) => <OtherOffsetSheet close={close} />));
    if (days !== undefined) onChange([...new Set([...value, days])].sort((a, b) => b - a));
  }

  return (
    <View>
      <Chips label="Reminders">
        {[...new Set([...USUAL, ...value])]
          .sort((a, b) => a - b)
          .map((days) => {
            const isOn = value.includes(days);
            return (
              <Chip
                key={days}
                role="checkbox"
                label={days === 0 ? 'On the day' : countOf(days, 'day')}
                isOn={isOn}
                onPress={() => (isOn ? onChange(value.filter((other) => other !== days)) : add(days))}
              />
            );
          })}
        <Chip label="…" name="Another number of days" onPress={add} />
      </Chips>
      <FieldError error={wasRefused && isFull ? 'Three reminders at most. Turn one off first.' : undefined} />
    </View>
  );
}

function OtherOffsetSheet({ close }: { close: Close<number> }): ReactNode {
  const { control, handleSubmit } = useForm({ defaultValues: { days: '' }, resolver: yupResolver(schema) });
  const submit = handleSubmit(({ days }) => close(parseCount(days)));
  return (
    <Sheet title="Remind me" close={close} action={{ label: 'Add reminder', onPress: submit }}>
      <TextField
        control={control}
        name="days"
        label="Days before the deadline"
        inputMode="numeric"
        autoFocus
        onSubmitEditing={() => submit()}
      />
    </Sheet>
  );
}
