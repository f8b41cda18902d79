import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Card, Group } from '@/components/ui/Card';
import type { Choice, ChoiceProps } from '@/components/ui/Chip';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { useFormats } from '@/components/ui/formats';
import { Text } from '@/components/ui/Text';
import { readAmountCell } from '@/domain/spreadsheets/amountCells';
import { DAY_ORDER_NAMES, readDay } from '@/domain/spreadsheets/dayCells';
import { wordKey, type PaidMeaning } from '@/domain/spreadsheets/paidWords';
import { describeDoubt, type Doubt } from '@/domain/spreadsheets/reading';
import { capitalise } from '@/domain/text/phrases';
import { usePalette } from '@/theme/usePalette';
import { chooseColumn, type AnsweringProps } from './ColumnMatches';

const MEANINGS: Choice<PaidMeaning>[] = [
  { value: 'paid', label: 'Paid' },
  { value: 'unpaid', label: 'Not paid' },
  { value: 'nothing', label: 'Not about payment' },
  { value: 'leaveOut', label: 'Leave these rows out' },
];

/** What the file does not settle. An answered question stays, so that its answer can be changed. */
export function Doubts({ doubts, ...answering }: AnsweringProps & { doubts: readonly Doubt[] }): ReactNode {
  const { table, answers, onChange } = answering;
  const { money, days, locale } = useFormats();

  return doubts.map((doubt) => {
    const label = describeDoubt(doubt, table);
    switch (doubt.kind) {
      case 'column':
        return (
          <Banner
            key={label}
            icon="info"
            tone="amber"
            title={label}
            onPress={() => chooseColumn(doubt.field, null, answering)}
          />
        );
      case 'order': {
        const choices = doubt.orders.map((value) => {
          const day = readDay(doubt.example, value, locale);
          return {
            value,
            label: capitalise(DAY_ORDER_NAMES[value]) + (day ? `: ${days.styled(day, 'full')}` : ''),
          };
        });
        return (
          <Question
            key={label}
            label={label}
            choices={choices}
            value={answers.orders[doubt.column]}
            onChange={(order) =>
              onChange({ ...answers, orders: { ...answers.orders, [doubt.column]: order } })
            }
          />
        );
      }
      case 'mark': {
        const choices = (['.', ','] as const).map((value) => {
          const amount = readAmountCell(doubt.example, value, money);
          return {
            value,
            label:
              (value === '.' ? 'A point' : 'A comma') +
              (typeof amount === 'number' ? `: ${money.format(amount)}` : ''),
          };
        });
        return (
          <Question
            key={label}
            label={label}
            choices={choices}
            value={answers.marks[doubt.column]}
            onChange={(mark) => onChange({ ...answers, marks: { ...answers.marks, [doubt.column]: mark } })}
          />
        );
      }
      case 'word':
        return (
          <Question
            key={label}
            label={label}
            choices={MEANINGS}
            value={answers.words.get(wordKey(doubt.word))}
            onChange={(meaning) =>
              onChange({ ...answers, words: new Map(answers.words).set(wordKey(doubt.word), meaning) })
            }
          />
        );
    }
  });
}

function Question<Value>({
  label,
  choices,
  value,
  onChange,
}: Omit<ChoiceProps<Value>, 'value'> & { value?: Value }): ReactNode {
  const palette = usePalette();
  const tone = value === undefined ? 'amber' : 'grey';
  return (
    <Card ground={palette.wash[tone]}>
      <Text type="strong" tone={tone}>
        {label}
      </Text>
      <Group role="radiogroup" aria-label={label}>
        {choices.map((choice) => (
          <ChoiceRow
            key={choice.label}
            isSlim
            role="radio"
            title={choice.label}
            isOn={choice.value === value}
            onPress={() => onChange(choice.value)}
          />
        ))}
      </Group>
    </Card>
  );
}
