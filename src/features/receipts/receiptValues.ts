import { array, boolean, mixed, number, object, string, type ObjectSchema } from 'yup';
import { amountRule, amountText, lineRule, pastDayRule, ruledBy } from '@/components/form/fieldRules';
import type { Formats } from '@/components/ui/formats';
import { METHODS, type Ledger, type Method } from '@/domain/ledger/types';
import type { Minor } from '@/domain/money/amount';
import type { Account } from '@/domain/payments/account';
import { labelIsValid } from '@/domain/payments/dueRules';
import { lastMethod, type Payment } from '@/domain/payments/payment';

export interface ReceiptValues {
  /** Oldest first. For a due that this payment creates, the id that it will get. */
  dueIds: string[];
  newDueProjectId: string;
  newDueLabel: string;
  amount: string;
  /** Until the owner sets it, the amount is whatever settles the chosen dues. */
  isAmountSet: boolean;
  /** The cash for each due, once the owner has adjusted any. Until then it is spread oldest first. */
  shares: string[] | null;
  withheld: Minor;
  fee: Minor;
  method: Method;
  receivedOn: string;
  reference: string;
  photoUri: string;
}

export function receiptSchema({ money, today }: Formats): ObjectSchema<ReceiptValues> {
  return object({
    dueIds: mixed<string[]>()
      .defined()
      .test('chosen', 'Choose the due that this pays', (ids) => ids.length > 0),
    newDueProjectId: string().defined(),
    newDueLabel: string()
      .defined()
      .when('newDueProjectId', { is: Boolean, then: () => ruledBy(labelIsValid) }),
    amount: amountRule(money),
    isAmountSet: boolean().defined(),
    shares: array(amountRule(money, { isOptional: true, mayBeZero: true }))
      .nullable()
      .defined(),
    withheld: number().defined(),
    fee: number().defined(),
    method: string().oneOf(METHODS).defined(),
    receivedOn: pastDayRule(today),
    reference: lineRule,
    photoUri: string().defined(),
  });
}

export function valuesForNew(
  ledger: Ledger,
  account: Account | undefined,
  { money, today }: Formats,
): ReceiptValues {
  return {
    dueIds: account ? [account.due.id] : [],
    newDueProjectId: '',
    newDueLabel: '',
    amount: amountText(account?.balance, money),
    isAmountSet: false,
    shares: null,
    withheld: 0,
    fee: 0,
    method: lastMethod(ledger),
    receivedOn: today,
    reference: '',
    photoUri: '',
  };
}

export function valuesOf(
  { lead, shares, amount, withheld, fee }: Payment,
  { money }: Formats,
): ReceiptValues {
  const { method, receivedOn, reference = '', photoUri = '' } = lead;
  return {
    dueIds: shares.map(({ account }) => account.due.id),
    newDueProjectId: '',
    newDueLabel: '',
    amount: money.format(amount),
    isAmountSet: true,
    shares: shares.length > 1 ? shares.map(({ receipt }) => money.format(receipt.amount)) : null,
    withheld,
    fee,
    method,
    receivedOn,
    reference,
    photoUri,
  };
}
