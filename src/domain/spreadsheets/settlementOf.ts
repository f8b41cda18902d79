import type { Minor } from '../money/amount';
import { netAfter, type Settlement } from '../payments/account';
import { quote } from '../text/phrases';
import { NON_CASH_FIELDS } from './headings';
import type { RowCells } from './rowCells';

/** What was paid can be an amount, a balance, a word or a date. Where a row gives several, they must agree. */
export function settlementOf(cells: RowCells, amount: Minor, hasPaidDay: boolean): Settlement | string {
  const settlement = { received: 0 } as Settlement;
  for (const field of NON_CASH_FIELDS) settlement[field] = cells.amount(field) ?? 0;
  const [received, balance, meaning] = [
    cells.amount('received'),
    cells.amount('balance'),
    cells.mark()?.meaning,
  ];

  const owed = netAfter(amount, settlement);
  const isPaid =
    meaning === 'paid' || (hasPaidDay && !meaning && (!cells.has('paid') || cells.raw('paid') !== ''));
  settlement.received = received ?? (balance === undefined ? (isPaid ? owed : 0) : owed - balance);
  if (meaning === 'writtenOff' || meaning === 'waived') {
    settlement.received = received ?? 0;
    settlement[meaning] += Math.max(netAfter(amount, settlement), 0);
  }

  const net = netAfter(amount, settlement);
  const word = quote(cells.mark()?.word ?? '');
  if (cells.has('balance') && !cells.has('received') && balance === undefined && !meaning && !hasPaidDay)
    return 'Its balance is empty, so it is unclear what was paid';
  if (settlement.received < 0) return 'Its balance or deductions are more than its amount';
  if (balance !== undefined && Math.max(net, 0) !== balance && net !== balance)
    return 'Its amount less what was paid is not its balance';
  if (meaning === 'paid' && net > 0) return `It is marked ${word}, but part of it is still open`;
  if (meaning === 'unpaid' && net <= 0) return `It is marked ${word}, but nothing of it is open`;
  if (meaning === 'partial' && net === amount)
    return `It is marked ${word}, but does not say how much was paid`;
  if (hasPaidDay && settlement.received === 0) return 'It has a date of payment, but nothing paid';
  if (settlement.refunded > settlement.received) return 'It has more refunded than received';
  if (settlement.withheld + settlement.fees > amount) return 'Its tax and fees are more than its amount';
  return settlement;
}
