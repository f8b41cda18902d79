import { clientKey, clientKeyOf } from '../clients/clientKey';
import type { Bundle, Ledger, PaymentDue, ProjectStatus } from '../ledger/types';
import { groupBy } from '../lists';
import { memoiseByKey } from '../memoise';
import { sumOf, totalOf, type Minor } from '../money/amount';
import { netAfter } from '../payments/account';
import { readDueRows, type DueRow, type LeftOutRow } from './dueRows';
import type { Reading, Surroundings } from './reading';
import type { Table } from './table';

export interface PlannedProject {
  key: string;
  name: string;
  client?: string;
  /** Set if the rows go to a project that the ledger already has. */
  existingId?: string;
  proposedStatus: ProjectStatus;
  rows: DueRow[];
}

/** What an import would do. Every row of the file is in exactly one of `rows`, `merged`, `known`, `totalsLines` and `leftOut`. */
export interface ImportPlan {
  projects: PlannedProject[];
  rows: DueRow[];
  merged: number[];
  known: number[];
  totalsLines: number[];
  leftOut: LeftOutRow[];
  total: Minor;
  received: Minor;
  outstanding: Minor;
  credit: Minor;
}

export function planImport(
  ledger: Ledger,
  table: Table,
  reading: Reading,
  surroundings: Surroundings,
): ImportPlan {
  const { rows: read, leftOut, totalsLines } = readDueRows(table, reading, surroundings);
  const fold = memoiseByKey((name: string) => clientKey(name));
  const dueKey = ({ label, amount, dueDate }: Pick<PaymentDue, 'label' | 'amount' | 'dueDate'>): string =>
    `${dueDate} ${amount} ${fold(label)}`;
  const byName = groupBy(ledger.bundles, ({ project }) => fold(project.name));
  const merged: number[] = [];
  const known: number[] = [];

  const withoutTwins = (rows: readonly DueRow[]): DueRow[] =>
    [...groupBy(rows, (row) => `${dueKey(row)} ${row.identity}`).values()].map(([first, ...twins]) => {
      for (const { number, settlement } of twins) {
        if (JSON.stringify(settlement) === JSON.stringify(first?.settlement)) merged.push(number);
        else
          leftOut.push({
            number,
            cause: `It is the same due as row ${first?.number}, but says something else about what was paid`,
          });
      }
      return first as DueRow;
    });

  const withoutKnown = (rows: readonly DueRow[], bundles: readonly Bundle[]): DueRow[] => {
    const dues = groupBy(
      bundles.flatMap((bundle) => bundle.dues),
      dueKey,
    );
    return rows.filter((row) => !(dues.get(dueKey(row))?.pop() && known.push(row.number)));
  };

  const projects = [...groupBy(read, (row) => `${fold(row.client ?? '')}\n${fold(row.project)}`)].flatMap(
    ([key, ofProject]): PlannedProject[] => {
      const { project: name, client } = ofProject[0] as DueRow;
      const existing = matchingProjects(byName.get(fold(name)) ?? [], fold(client ?? ''));
      const rows = withoutKnown(withoutTwins(ofProject), existing);
      const isPaid = rows.every(({ amount, settlement }) => netAfter(amount, settlement) <= 0);
      return rows.length === 0
        ? []
        : [
            {
              key,
              name,
              client,
              existingId: existing.at(-1)?.project.id,
              proposedStatus: isPaid ? 'completed' : 'awarded',
              rows,
            },
          ];
    },
  );

  const rows = projects.flatMap((project) => project.rows);
  const nets = rows.map(({ amount, settlement }) => netAfter(amount, settlement));
  return {
    projects,
    rows,
    merged,
    known,
    totalsLines,
    leftOut: leftOut.sort((a, b) => a.number - b.number),
    total: totalOf(rows),
    received: sumOf(rows, ({ settlement }) => settlement.received),
    outstanding: sumOf(nets, (net) => Math.max(net, 0)),
    credit: sumOf(nets, (net) => Math.max(-net, 0)),
  };
}

/** Of the projects with the right name, that client's. A row with no client also matches the only one. */
function matchingProjects(namesakes: readonly Bundle[], client: string): readonly Bundle[] {
  return client === '' && namesakes.length === 1
    ? namesakes
    : namesakes.filter(({ project }) => clientKeyOf(project) === client);
}
