import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { amountIn, amountText } from '@/components/form/fieldRules';
import { useFormats } from '@/components/ui/formats';
import type { Ledger } from '@/domain/ledger/types';
import { sumOf, type Minor } from '@/domain/money/amount';
import { findAccount, type Account } from '@/domain/payments/account';
import { balanceOf } from '@/domain/payments/dueList';
import { spreadCash } from '@/domain/payments/lumpSum';
import type { Payment } from '@/domain/payments/payment';
import type { PaymentInput } from '@/domain/payments/receiptRules';
import { ledgerWithout } from '@/domain/payments/receipts';
import { receiptSchema, valuesForNew, valuesOf, type ReceiptValues } from '../receiptValues';

type Terms = Pick<ReceiptValues, 'dueIds' | 'newDueProjectId' | 'newDueLabel' | 'withheld' | 'fee'>;

export interface ReceiptForm {
  form: UseFormReturn<ReceiptValues>;
  values: ReceiptValues;
  /** The ledger and the chosen dues, as if the payment being edited had not been entered. */
  base: Ledger;
  accounts: Account[];
  cash: Minor;
  /** The cash that would settle the chosen dues. */
  full: Minor;
  shares: Minor[];
  /** Below 0, the shares add up to more than arrived. */
  unplaced: Minor;
  input: PaymentInput;
  /** Changes the dues or the deductions. Shares that the owner has set stay as they are. */
  changeTerms(change: Partial<Terms>): void;
}

export function useReceiptForm(
  ledger: Ledger,
  payment: Payment | undefined,
  likely: Account | undefined,
): ReceiptForm {
  const formats = useFormats();
  const { money } = formats;
  const form = useForm<ReceiptValues>({
    resolver: yupResolver(receiptSchema(formats)),
    defaultValues: payment ? valuesOf(payment, formats) : valuesForNew(ledger, likely, formats),
  });
  const values = useWatch({ control: form.control }) as ReceiptValues;
  const { dueIds, withheld, fee, receivedOn, method, reference } = values;

  const base = payment ? ledgerWithout(ledger, payment.lead.id) : ledger;
  const accounts = dueIds.flatMap((id) => findAccount(base, id) ?? []);
  const cash = amountIn(values.amount, money);
  const full = Math.max(balanceOf(accounts) - withheld - fee, 0);
  const shares =
    dueIds.length < 2
      ? [cash]
      : (values.shares?.map((text) => amountIn(text, money)) ??
        spreadCash(
          { cash, withheld, fee },
          accounts.map(({ balance }) => balance),
        ));

  const following = values.isAmountSet || values.shares ? undefined : amountText(full, money);
  useEffect(() => {
    if (following !== undefined) form.resetField('amount', { defaultValue: following });
  }, [following, form]);

  function changeTerms(change: Partial<Terms>): void {
    const next = { ...values, ...change };
    const kept =
      values.shares && next.dueIds.length > 1
        ? next.dueIds.map((id) => values.shares?.[dueIds.indexOf(id)] ?? '')
        : null;
    form.reset({ ...next, shares: kept }, { keepDefaultValues: true, keepIsSubmitted: true });
  }

  const input: PaymentInput = {
    receiptId: payment?.lead.id,
    shares: dueIds
      .map((dueId, at) => ({ dueId, amount: shares[at] ?? 0 }))
      .filter(({ amount }) => amount > 0),
    newDue: values.newDueProjectId
      ? { id: dueIds[0] ?? '', projectId: values.newDueProjectId, label: values.newDueLabel }
      : undefined,
    photoUri: values.photoUri || undefined,
    withheld,
    fee,
    receivedOn,
    method,
    reference,
  };
  return {
    form,
    values,
    base,
    accounts,
    cash,
    full,
    shares,
    unplaced: cash - sumOf(shares, (share) => share),
    input,
    changeTerms,
  };
}
