import type { Day } from '@/domain/days/day';
import { emptyLedger } from '@/domain/ledger/document';
import { REFUSALS } from '@/domain/ledger/refusals';
import type { Ledger } from '@/domain/ledger/types';
import { moneyFormat } from '@/domain/money/moneyFormat';
import { FIELD_NAMES, MAIN_FIELDS } from '@/domain/spreadsheets/headings';
import { importDues } from '@/domain/spreadsheets/importDues';
import { planImport } from '@/domain/spreadsheets/importPlan';
import type { ColumnChoices } from '@/domain/spreadsheets/matchColumns';
import { decideReading, describeDoubt, NO_ANSWERS } from '@/domain/spreadsheets/reading';
import type { ReadTable, Table } from '@/domain/spreadsheets/table';
import type { Unreadable } from '@/domain/text/readTextFile';
import { searchText } from '@/domain/text/searchText';
import { Scribe } from './samples/Scribe';

interface Options {
  today: Day;
  locale: string;
  currency: string;
  column: string[];
}

export function orRefuse<Read extends { ok: true }>(read: Read | Unreadable): Read {
  if (!read.ok) throw new Error(read.flaw);
  return read;
}

function columnChoices(pairs: readonly string[], { headings }: Table): ColumnChoices {
  return Object.fromEntries(
    pairs.map((pair) => {
      const [, name, heading = ''] = /^(\w+)=(.*)$/.exec(pair) ?? [];
      if (!Object.hasOwn(FIELD_NAMES, name ?? ''))
        throw new Error(`--column takes FIELD=HEADING, where FIELD is one of ${MAIN_FIELDS.join(', ')}.`);
      if (heading === '') return [name, null];
      const column = headings.map(searchText).indexOf(searchText(heading));
      if (column < 0)
        throw new Error(`No column is headed “${heading}”. The headings are: ${headings.join(', ')}.`);
      return [name, column];
    }),
  );
}

/** Imports a spreadsheet with nobody to ask. Where the preview would ask or leave out a row, it throws. */
export function ledgerOfSheet(read: ReadTable, { today, locale, currency, column }: Options): Ledger {
  const { table } = orRefuse(read);
  const books = new Scribe(today, emptyLedger(currency));
  const surroundings = { today, locale, money: moneyFormat(locale, books.ledger.settings) };
  const reading = decideReading(
    table,
    { ...NO_ANSWERS, columns: columnChoices(column, table) },
    surroundings,
  );
  if (reading.doubts.length > 0) {
    throw new Error(
      reading.doubts
        .map(
          (doubt) =>
            `${describeDoubt(doubt, table)} ${doubt.kind === 'column' ? `Name it with --column ${doubt.field}=HEADING, or with no heading if there is none.` : 'The file is ambiguous.'}`,
        )
        .join('\n'),
    );
  }

  const plan = planImport(books.ledger, table, reading, surroundings);
  if (plan.leftOut.length > 0)
    throw new Error(plan.leftOut.map(({ number, cause }) => `Row ${number}: ${cause}.`).join('\n'));
  const outcome = books.attempt(importDues(plan));
  if (outcome.kind === 'refused') throw new Error(REFUSALS[outcome.refusal]);
  return books.ledger;
}
