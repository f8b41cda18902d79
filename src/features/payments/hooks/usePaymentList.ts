import type { Fact } from '@/components/FactList';
import { useFormats, type Formats } from '@/components/ui/formats';
import type { ListGroup } from '@/components/ui/List';
import type { Ledger } from '@/domain/ledger/types';
import { sumOf, type Minor } from '@/domain/money/amount';
import { largestFirst, type Account } from '@/domain/payments/account';
import { balanceOf, byAge, byMonth, selectDues, type DuesBySegment } from '@/domain/payments/dueList';
import type { PaymentFilter } from '@/domain/payments/paymentFilter';
import { selectReceipts, type CashRow } from '@/domain/payments/receiptList';
import type { PaymentSegment, PaymentsParams } from '@/navigation/routes';
import type { Tone } from '@/theme/palette';

export type ListName = PaymentSegment | NonNullable<PaymentsParams['only']>;

export interface Total {
  label: string;
  amount: Minor;
  tone?: Tone;
  /** The segment that lists what it adds up, if that is another one. */
  segment?: PaymentSegment;
}

export interface PaymentList {
  totals: Total[];
  /** Sums that stand apart from the totals. */
  apart: (Fact | false)[];
  groups: ListGroup<Account | CashRow>[];
}

export function usePaymentList(
  ledger: Ledger,
  name: ListName,
  filter: PaymentFilter,
): PaymentList & { outstanding: Minor; credit: Minor } {
  const formats = useFormats();
  const dues = selectDues(ledger, filter, formats.today);
  const list =
    name === 'receipts'
      ? receiptList(ledger, filter, formats)
      : name === 'paid' || name === 'credit'
        ? settledList(dues.paid, name, formats)
        : openList(dues, name, formats);
  return {
    ...list,
    outstanding: balanceOf(dues.due) + balanceOf(dues.overdue),
    credit: sumOf(dues.paid, ({ credit }) => credit),
  };
}

function apartFrom(sums: Record<string, Minor>, { money }: Formats): PaymentList['apart'] {
  return Object.entries(sums).map(
    ([label, amount]) => amount > 0 && ([label, money.format(amount)] as const),
  );
}

function monthly(
  accounts: readonly Account[],
  figure: 'balance' | 'received' | 'credit',
  { money, days }: Formats,
): PaymentList['groups'] {
  return byMonth(
    accounts,
    ({ due }) => due.dueDate,
    figure === 'balance' ? 'oldestFirst' : 'newestFirst',
  ).map(([month, items]) => ({
    title: days.month(month),
    aside: money.format(sumOf(items, (account) => account[figure])),
    items,
  }));
}

function openList({ due, overdue }: DuesBySegment, name: ListName, formats: Formats): PaymentList {
  const { money, today } = formats;
  const dueTotal: Total = { label: `Due · ${due.length}`, amount: balanceOf(due) };
  const overdueTotal: Total = {
    label: `Overdue · ${overdue.length}`,
    amount: balanceOf(overdue),
    tone: overdue.length > 0 ? 'red' : undefined,
  };
  const aged = (): PaymentList['groups'] =>
    byAge(overdue, today).map(([age, items]) => ({
      title: `${age} late`,
      aside: money.format(balanceOf(items)),
      items,
    }));

  if (name === 'due')
    return {
      totals: [dueTotal, { ...overdueTotal, segment: 'overdue' }],
      apart: [],
      groups: monthly(due, 'balance', formats),
    };
  if (name === 'overdue')
    return { totals: [{ ...dueTotal, segment: 'due' }, overdueTotal], apart: [], groups: aged() };
  return {
    totals: [
      {
        label: `Outstanding · ${due.length + overdue.length}`,
        amount: dueTotal.amount + overdueTotal.amount,
      },
    ],
    apart: [],
    groups:
      name === 'largest'
        ? [{ title: 'Largest first', items: due.concat(overdue).sort(largestFirst) }]
        : [...aged(), ...monthly(due, 'balance', formats)],
  };
}

function settledList(paid: readonly Account[], name: 'paid' | 'credit', formats: Formats): PaymentList {
  const sum = (figure: 'received' | 'credit' | 'writtenOff' | 'waived' | 'refunded'): Minor =>
    sumOf(paid, (account) => account[figure]);
  if (name === 'credit') {
    const holding = paid.filter(({ credit }) => credit > 0);
    return {
      totals: [{ label: `Credit · ${holding.length}`, amount: sum('credit'), tone: 'blue' }],
      apart: [],
      groups: monthly(holding, 'credit', formats),
    };
  }
  return {
    totals: [{ label: `Paid · ${paid.length}`, amount: sum('received'), tone: 'green' }],
    apart: apartFrom(
      { 'Written off': sum('writtenOff'), Waived: sum('waived'), Refunded: sum('refunded') },
      formats,
    ),
    groups: monthly(paid, 'received', formats),
  };
}

function receiptList(ledger: Ledger, filter: PaymentFilter, formats: Formats): PaymentList {
  const { rows, count, received, withheld, fees, refunded } = selectReceipts(ledger, filter);
  return {
    totals: [{ label: `Received · ${count}`, amount: received, tone: 'green' }],
    apart: apartFrom({ 'Tax withheld': withheld, Fees: fees, Refunded: refunded }, formats),
    groups: byMonth(rows, ({ day }) => day, 'newestFirst').map(([month, items]) => ({
      title: formats.days.month(month),
      aside: formats.money.format(sumOf(items, (row) => (row.kind === 'payment' ? row.amount : 0))),
      items,
    })),
  };
}
