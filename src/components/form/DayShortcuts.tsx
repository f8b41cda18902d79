import type { ReactNode } from 'react';
import { plusDays, type Day } from '@/domain/days/day';
import { Chip, Chips } from '../ui/Chip';
import { useFormats } from '../ui/formats';

export function DayShortcuts({
  value,
  deadline,
  onChange,
}: {
  value: Day;
  deadline?: Day;
  onChange(day: Day): void;
}): ReactNode {
  const { today } = useFormats();
  const shortcuts = [0, 7, 14, 30].map((count) => ({
    label: count === 0 ? 'Today' : `${count} days`,
    day: plusDays(today, count),
  }));
  return (
    <Chips label="Date shortcuts" isChoice scrolls>
      {(deadline ? [...shortcuts, { label: 'Deadline', day: deadline }] : shortcuts).map(({ label, day }) => (
        <Chip key={label} role="radio" label={label} isOn={day === value} onPress={() => onChange(day)} />
      ))}
    </Chips>
  );
}
