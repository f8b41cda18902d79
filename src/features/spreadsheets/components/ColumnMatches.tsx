import type { ReactNode } from 'react';
import { choose } from '@/components/sheets/choose';
import { Group } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { FIELD_NAMES, MAIN_FIELDS, type Field } from '@/domain/spreadsheets/headings';
import type { Columns } from '@/domain/spreadsheets/matchColumns';
import type { Answers } from '@/domain/spreadsheets/reading';
import type { Table } from '@/domain/spreadsheets/table';
import { quote } from '@/domain/text/phrases';

export interface AnsweringProps {
  table: Table;
  answers: Answers;
  onChange(answers: Answers): void;
}

function headingOf({ headings }: Table, column: number): string {
  return headings[column] || `Column ${column + 1}`;
}

export async function chooseColumn(
  field: Field,
  current: number | null,
  { table, answers, onChange }: AnsweringProps,
): Promise<void> {
  const options = table.headings.map((_, column) => {
    const example = table.rows.find(({ cells }) => cells[column])?.cells[column];
    return {
      value: column,
      label: headingOf(table, column),
      detail: example ? `Such as ${quote(example)}` : 'Empty',
    };
  });
  const column = await choose<number | null>(
    FIELD_NAMES[field],
    [...options, { value: null, label: 'Not in this file' }],
    current,
  );
  if (column !== undefined) onChange({ ...answers, columns: { ...answers.columns, [field]: column } });
}

export function ColumnMatches({ columns, ...answering }: AnsweringProps & { columns: Columns }): ReactNode {
  return (
    <Section title="Columns">
      <Group>
        {[
          ...new Set([
            ...MAIN_FIELDS,
            ...(Object.keys({ ...columns, ...answering.answers.columns }) as Field[]),
          ]),
        ].map((field) => {
          const column = columns[field] ?? null;
          return (
            <Row
              key={field}
              isSlim
              title={FIELD_NAMES[field]}
              value={column === null ? 'None' : headingOf(answering.table, column)}
              onPress={() => chooseColumn(field, column, answering)}
            />
          );
        })}
      </Group>
    </Section>
  );
}
