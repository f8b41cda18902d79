// Reads a backup or a spreadsheet with the app's own import code, and prints its figures as JSON.
import { readFile, stat } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { BACKUP_LIMITS, readBackup } from '@/domain/backup/readBackup';
import { dayOf, isDay, type Day } from '@/domain/days/day';
import { emptyLedger } from '@/domain/ledger/document';
import { REFUSALS } from '@/domain/ledger/refusals';
import type { Ledger } from '@/domain/ledger/types';
import { findCurrency } from '@/domain/money/currencies';
import { moneyFormat } from '@/domain/money/moneyFormat';
import { accountsOf, statusOf } from '@/domain/payments/account';
import { MAIN_FIELDS } from '@/domain/spreadsheets/headings';
import { importDues } from '@/domain/spreadsheets/importDues';
import { planImport } from '@/domain/spreadsheets/importPlan';
import type { ColumnChoices } from '@/domain/spreadsheets/matchColumns';
import { decideReading, describeDoubt, NO_ANSWERS } from '@/domain/spreadsheets/reading';
import { readTableFile, type Table } from '@/domain/spreadsheets/table';
import { dashboardOf } from '@/domain/summary/dashboard';
import { readTextFile, type ChosenFile, type Unreadable } from '@/domain/text/readTextFile';
import { searchText } from '@/domain/text/searchText';
import { Scribe } from './samples/Scribe';

const USAGE =
  'Usage: npm run -s inspect -- FILE [--today YYYY-MM-DD] [--locale TAG] [--currency CODE] [--column FIELD=HEADING]...';

interface Options {
  today: Day;
  locale: string;
  currency: string;
  column: string[];
}

function orRefuse<Read extends { ok: true }>(read: Read | Unreadable): Read {
  if (!read.ok) throw new Error(read.flaw);
  return read;
}

function columnChoices(pairs: readonly string[], { headings }: Table): ColumnChoices {
  return Object.fromEntries(
    pairs.map((pair) => {
      const [, name, heading = ''] = /^(\w+)=(.+)$/.exec(pair) ?? [];
      if (!MAIN_FIELDS.some((field) => field === name))
        throw new Error(`--column takes FIELD=HEADING, where FIELD is one of ${MAIN_FIELDS.join(', ')}.`);
      const column = headings.map(searchText).indexOf(searchText(heading));
      if (column < 0)
        throw new Error(`No column is headed “${heading}”. The headings are: ${headings.join(', ')}.`);
      return [name, column];
    }),
  );
}

function ledgerOfTable(table: Table, { today, locale, currency, column }: Options): Ledger {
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
            `${describeDoubt(doubt, table)} ${doubt.kind === 'column' ? `Name it with --column ${doubt.field}=HEADING.` : 'The file is ambiguous.'}`,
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

function figuresOf(ledger: Ledger, today: Day): object {
  const { outstanding, overdue, receivedThisMonth, expectedInflow, credit, nextDeadlines } = dashboardOf(
    ledger,
    today,
  );
  const dues = ledger.bundles
    .flatMap((bundle) => accountsOf(bundle).all)
    .map((account) => {
      const { project, due, received, balance } = account;
      return {
        project: project.name,
        label: due.label,
        dueDate: due.dueDate,
        amount: due.amount,
        received,
        balance,
        credit: account.credit,
        status: statusOf(account, today),
      };
    });
  return {
    projects: ledger.bundles.length,
    outstanding,
    overdue,
    receivedThisMonth,
    expectedInflow,
    credit,
    nextDeadlines: nextDeadlines.map(({ name }) => name),
    dues,
  };
}

async function inspect(): Promise<object> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      today: { type: 'string', default: dayOf(new Date()) },
      locale: { type: 'string', default: 'en-US' },
      currency: { type: 'string', default: 'USD' },
      column: { type: 'string', multiple: true, default: [] },
    },
  });
  const options = { ...values, currency: values.currency.toUpperCase() };
  const [name, extra] = positionals;
  if (!name || extra || !isDay(options.today)) throw new Error(USAGE);
  if (!findCurrency(options.currency)) throw new Error(`${options.currency} is not a current ISO 4217 code.`);

  const file: ChosenFile = { name, size: (await stat(name)).size, bytes: () => readFile(name) };
  const { text } = orRefuse(await readTextFile(file, BACKUP_LIMITS.fileBytes));
  const isBackup = /\.json$/i.test(name) || text.trimStart().startsWith('{');
  return figuresOf(
    isBackup
      ? orRefuse(readBackup(text)).backup.ledger
      : ledgerOfTable(orRefuse(await readTableFile(file)).table, options),
    options.today,
  );
}

inspect().then(
  (figures) => console.log(JSON.stringify(figures, null, 2)),
  (error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  },
);
