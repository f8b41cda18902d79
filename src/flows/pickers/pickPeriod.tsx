import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { DayField } from '@/components/form/DayField';
import { Sheet } from '@/components/sheets/Sheet';
import { openSheet, type Close } from '@/components/sheets/sheetStack';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chip, Chips } from '@/components/ui/Chip';
import { useFormats } from '@/components/ui/formats';
import { IconButton } from '@/components/ui/IconButton';
import { Columns, Inline } from '@/components/ui/layout';
import { Section } from '@/components/ui/Section';
import { plusMonths } from '@/domain/days/day';
import { isSamePeriod, monthAround, next30Days, wholeYear, yearOf, type Period } from '@/domain/days/period';
import { yearView } from '@/domain/summary/cashFlow';

export function pickPeriod(current: Period | undefined): Promise<Period | undefined> {
  return openSheet((close) => <PeriodSheet current={current} close={close} />);
}

function PeriodSheet({ current, close }: { current?: Period; close: Close<Period> }): ReactNode {
  const { days, today } = useFormats();
  const [year, setYear] = useState(yearOf(current?.from ?? today));
  const { control, handleSubmit } = useForm({ defaultValues: current ?? monthAround(today) });
  const pickRange = handleSubmit(({ from, to }) => close(from <= to ? { from, to } : { from: to, to: from }));
  const chip = (label: string, period: Period, isOnCard = true): ReactNode => (
    <Chip
      key={label}
      role="radio"
      label={label}
      isOnCard={isOnCard}
      isOn={isSamePeriod(period, current)}
      onPress={() => close(period)}
    />
  );

  return (
    <Sheet title="Choose a period" close={close}>
      <Chips label="Usual periods" isChoice>
        {chip('This month', monthAround(today), false)}
        {chip('Last month', monthAround(plusMonths(today, -1)), false)}
        {chip('Next 30 days', next30Days(today), false)}
      </Chips>
      <Card gap={4}>
        <Inline spread>
          <IconButton isBare icon="back" label="Earlier year" onPress={() => setYear(year - 1)} />
          {chip(`All of ${year}`, wholeYear(year))}
          <IconButton isBare icon="next" label="Later year" onPress={() => setYear(year + 1)} />
        </Inline>
        <Chips label={`Months of ${year}`} isChoice>
          {yearView(year).periods.map((month) => chip(days.styled(month.from, 'shortMonth'), month))}
        </Chips>
      </Card>
      <Section title="Any range">
        <Columns>
          <DayField control={control} name="from" label="From" />
          <DayField control={control} name="to" label="To" />
        </Columns>
        <Button look="card" label="Use this range" onPress={pickRange} />
      </Section>
    </Sheet>
  );
}
