import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { dateOf, dayOf, FIRST_DAY, LAST_DAY, type Day } from '@/domain/days/day';
import { usePalette } from '@/theme/usePalette';
import { Sheet } from '../sheets/Sheet';
import { openSheet, type Close } from '../sheets/sheetStack';
import { useFormats } from './formats';
import { Stack } from './layout';
import { Touch } from './Touch';

export interface DayPickerProps {
  label: string;
  value?: Day;
  earliest?: Day;
  latest?: Day;
  onChange(day: Day): void;
  /** How the day shows. Tapping it opens the system's picker. */
  children: ReactNode;
}

interface Bounds {
  value: Date;
  minimumDate: Date;
  maximumDate: Date;
}

export function DayPicker({
  label,
  value,
  earliest = FIRST_DAY,
  latest = LAST_DAY,
  onChange,
  children,
}: DayPickerProps): ReactNode {
  const { days, today } = useFormats();

  async function pick(): Promise<void> {
    const bounds = {
      value: dateOf(value ?? today),
      minimumDate: dateOf(earliest, 0),
      maximumDate: dateOf(latest, 23),
    };
    if (Platform.OS === 'android')
      return DateTimePickerAndroid.open({
        ...bounds,
        mode: 'date',
        onValueChange: (_, date) => onChange(dayOf(date)),
      });
    const day = await openSheet<Day>((close) => (
      <CalendarSheet title={label} bounds={bounds} close={close} />
    ));
    if (day) onChange(day);
  }

  return (
    <Touch aria-label={`${label}: ${value ? days.styled(value, 'full') : 'none'}`} onPress={pick}>
      {children}
    </Touch>
  );
}

function CalendarSheet({
  title,
  bounds,
  close,
}: {
  title: string;
  bounds: Bounds;
  close: Close<Day>;
}): ReactNode {
  const palette = usePalette();
  const [date, setDate] = useState(bounds.value);
  return (
    <Sheet title={title} close={close} action={{ label: 'Done', onPress: () => close(dayOf(date)) }}>
      <Stack align="center">
        <DateTimePicker
          {...bounds}
          value={date}
          mode="date"
          display="inline"
          accentColor={palette.green}
          themeVariant={palette.isDark ? 'dark' : 'light'}
          onValueChange={(_, picked) => setDate(picked)}
        />
      </Stack>
    </Sheet>
  );
}
