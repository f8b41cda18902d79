import type { Day } from '../days/day';
import type { DayFormat } from '../days/dayFormat';
import type { MoneyFormat } from '../money/moneyFormat';
import { oldestFirst, type Account } from '../payments/account';
import { balanceOf } from '../payments/dueList';

/** A polite message that says what is open, since when, and what has arrived. */
export function paymentRequest(
  open: readonly Account[],
  { money, days, today }: { money: MoneyFormat; days: DayFormat; today: Day },
): string {
  const client = open[0]?.project.client;
  const lines = open
    .slice()
    .sort(oldestFirst)
    .map(({ due, project, balance, received, refunded }) => {
      const when = `${due.dueDate < today ? 'due since' : 'due on'} ${days.styled(due.dueDate, 'full')}`;
      const arrived =
        received > refunded
          ? ` Thank you for the ${money.format(received - refunded)} of ${money.format(due.amount)} that has arrived.`
          : '';
      return `• ${due.label} (${project.name}): ${money.format(balance)} open, ${when}.${arrived}`;
    });

  return [
    client ? `Hello ${client},` : 'Hello,',
    `A friendly reminder about ${open.length === 1 ? 'this payment' : 'these payments'}:`,
    lines.join('\n'),
    ...(open.length > 1 ? [`That is ${money.format(balanceOf(open))} in all.`] : []),
    'If it is already on its way, please ignore this. Otherwise, could you tell me when to expect it?',
    'Thank you!',
  ].join('\n\n');
}
