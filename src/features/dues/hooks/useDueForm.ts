import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { boolean, object, string, type ObjectSchema } from 'yup';
import {
  amountIn,
  amountRule,
  amountText,
  notesRule,
  pastDayRule,
  ruledBy,
} from '@/components/form/fieldRules';
import { useFormats, type Formats } from '@/components/ui/formats';
import { plusDays } from '@/domain/days/day';
import { METHODS, type Bundle, type Ledger, type Method, type PaymentDue } from '@/domain/ledger/types';
import type { MoneyFormat } from '@/domain/money/moneyFormat';
import { labelIsValid, nextLabel } from '@/domain/payments/dueRules';
import type { DueInput } from '@/domain/payments/dues';
import { lastMethod } from '@/domain/payments/payment';
import { contractFigures } from '@/domain/projects/contract';

export interface DueValues {
  projectId: string;
  label: string;
  amount: string;
  dueDate: string;
  notes: string;
  useCredit: boolean;
  isReceived: boolean;
  receivedOn: string;
  method: Method;
}

const USUAL_TERMS_DAYS = 14;

function schemaFor({ money, today }: Formats): ObjectSchema<DueValues> {
  return object({
    projectId: string().required('Choose a project'),
    label: ruledBy(labelIsValid),
    amount: amountRule(money),
    dueDate: string().defined(),
    notes: notesRule,
    useCredit: boolean().defined(),
    isReceived: boolean().defined(),
    receivedOn: string()
      .defined()
      .when('isReceived', { is: true, then: () => pastDayRule(today) }),
    method: string().oneOf(METHODS).defined(),
  });
}

/** Without a due it is the form for a new one, filled with what is likely for `bundle`. */
export function useDueForm(
  ledger: Ledger,
  due: PaymentDue | undefined,
  bundle: Bundle | undefined,
): UseFormReturn<DueValues> {
  const formats = useFormats();
  const { money, today } = formats;
  const start: DueValues = {
    projectId: due?.projectId ?? bundle?.project.id ?? '',
    label: due?.label ?? nextLabel(bundle),
    amount: amountText(due?.amount ?? (bundle && contractFigures(bundle, today).noDueYet), money),
    dueDate: due?.dueDate ?? plusDays(today, USUAL_TERMS_DAYS),
    notes: due?.notes ?? '',
    useCredit: false,
    isReceived: false,
    receivedOn: today,
    method: lastMethod(ledger),
  };
  // A receipt recorded from this screen can raise the due, so untouched fields follow the ledger.
  return useForm<DueValues>({
    resolver: yupResolver(schemaFor(formats)),
    defaultValues: start,
    values: due && start,
    resetOptions: { keepDirtyValues: true },
  });
}

export function dueInputOf(
  id: string,
  { amount, isReceived, receivedOn, method, ...rest }: DueValues,
  money: MoneyFormat,
): DueInput {
  return {
    id,
    ...rest,
    amount: amountIn(amount, money),
    alreadyReceived: isReceived ? { on: receivedOn, method } : undefined,
  };
}
