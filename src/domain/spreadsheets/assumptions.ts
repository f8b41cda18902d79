import { sumOf } from '../money/amount';
import { countOf, listOf, quote } from '../text/phrases';
import { DAY_ORDER_NAMES } from './dayCells';
import type { ImportPlan } from './importPlan';
import type { Reading, Surroundings } from './reading';
import type { Table } from './table';

const MOST_NAMED = 8;

function rowsNamed(numbers: readonly number[]): string {
  const named = numbers
    .slice()
    .sort((a, b) => a - b)
    .slice(0, MOST_NAMED)
    .map(String);
  const more = numbers.length - named.length;
  return `${numbers.length === 1 ? 'row' : 'rows'} ${listOf(more > 0 ? [...named, `${more} more`] : named)}`;
}

/** Everything that the import decided without asking, in sentences. */
export function assumptionsOf(
  table: Table,
  reading: Reading,
  plan: ImportPlan,
  { money }: Surroundings,
): string[] {
  const { received, balance, receivedOn, paid, project } = reading.columns;
  const undated = plan.rows.filter(
    ({ isMoneyDated, settlement }) => !isMoneyDated && settlement.received > 0,
  ).length;
  const creditFromOutside = sumOf(plan.rows, ({ settlement }) => settlement.movedIn - settlement.movedOut);

  const used = Object.values(reading.columns);
  const unused = table.headings.filter((heading, at) => heading && !used.includes(at)).map(quote);

  return [
    `Amounts are in ${money.currency}.`,
    ...[...new Set(Object.values(reading.marks))].map(
      (mark) => `Decimals follow a ${mark === '.' ? 'point' : 'comma'}.`,
    ),
    ...Object.entries(reading.orders).map(
      ([column, order]) =>
        `Dates under ${quote(table.headings[Number(column)] ?? '')} are ${DAY_ORDER_NAMES[order]}.`,
    ),
    unused.length > 0 && `Columns not used: ${listOf(unused)}.`,
    table.linesAbove > 0 && `Passed over: ${countOf(table.linesAbove, 'line')} above the headings.`,
    plan.totalsLines.length > 0 &&
      `Totals, titles or unfilled rows, not dues: ${rowsNamed(plan.totalsLines)}.`,
    project === undefined && 'Each client’s dues go into a project named after the client.',
    `Rows are one due only when project, label, amount and due date all match.${plan.merged.length > 0 ? ` Counted once: ${rowsNamed(plan.merged)}.` : ''}`,
    plan.known.length > 0 && `Already in Paidmark and left as they are: ${rowsNamed(plan.known)}.`,
    [received, balance, receivedOn, paid].every((column) => column === undefined) &&
      'No column says what was paid, so every due is unpaid.',
    undated > 0 &&
      `${countOf(undated, 'payment has', 'payments have')} no date, and will be dated at the due date or the end of last month, whichever is earlier.`,
    plan.credit > 0 && `${money.format(plan.credit)} was paid above the amounts due, and is kept as credit.`,
    creditFromOutside > 0 &&
      `${money.format(creditFromOutside)} of credit came from dues outside this file, and is recorded as waived.`,
    creditFromOutside < 0 &&
      `${money.format(-creditFromOutside)} of credit went to dues outside this file, and stays as credit.`,
  ].filter((sentence) => sentence !== false);
}
