// Reads a backup or a spreadsheet with the app's own import code, and prints its figures as JSON.
import { readFile, stat } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { BACKUP_LIMITS, readBackup } from '@/domain/backup/readBackup';
import { dayOf, isDay, type Day } from '@/domain/days/day';
import type { Ledger } from '@/domain/ledger/types';
import { findCurrency } from '@/domain/money/currencies';
import { accountsOf, statusOf } from '@/domain/payments/account';
import { readTableFile } from '@/domain/spreadsheets/table';
import { dashboardOf } from '@/domain/summary/dashboard';
import { readTextFile, type ChosenFile } from '@/domain/text/readTextFile';
import { ledgerOfSheet, orRefuse } from './ledgerOfSheet';

const USAGE =
  'Usage: npm run -s inspect -- FILE [--today YYYY-MM-DD] [--locale TAG] [--currency CODE] [--column FIELD=HEADING]...';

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
    isBackup ? orRefuse(readBackup(text)).backup.ledger : ledgerOfSheet(await readTableFile(file), options),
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
