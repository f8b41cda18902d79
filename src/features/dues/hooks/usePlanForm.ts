import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { array, object, string, type ObjectSchema } from 'yup';
import {
  amountIn,
  amountRule,
  amountText,
  percentRule,
  ruledBy,
  type TextRule,
} from '@/components/form/fieldRules';
import { useFormats } from '@/components/ui/formats';
import { daysBetween, plusDays } from '@/domain/days/day';
import { INTERVALS, type Bundle, type Interval } from '@/domain/ledger/types';
import { WHOLE } from '@/domain/money/amount';
import type { MoneyFormat } from '@/domain/money/moneyFormat';
import { parseCount } from '@/domain/money/numerals';
import { parsePercent } from '@/domain/money/percent';
import { labelIsValid } from '@/domain/payments/dueRules';
import { countIsValid, type Plan } from '@/domain/payments/plans';
import { contractFigures } from '@/domain/projects/contract';

export const PLAN_KINDS = ['deposit', 'stages', 'instalments', 'retainer'] as const;
export type PlanKind = (typeof PLAN_KINDS)[number];

/** Each kind of plan has its own fields, so trying another kind loses nothing. */
export interface PlanValues {
  kind: PlanKind;
  amount: string;
  deposit: { percent: string; dueDate: string; restDate: string };
  stages: { label: string; percent: string; dueDate: string }[];
  repeat: { label: string; count: string; interval: Interval; firstDate: string };
}

function schemaFor(money: MoneyFormat, kind: PlanKind): ObjectSchema<PlanValues> {
  const any = string().defined();
  const onlyFor = (kinds: PlanKind[], rule: TextRule): TextRule => (kinds.includes(kind) ? rule : any);
  const repeats: PlanKind[] = ['instalments', 'retainer'];
  return object({
    kind: string().oneOf(PLAN_KINDS).defined(),
    amount: amountRule(money),
    deposit: object({ percent: onlyFor(['deposit'], percentRule()), dueDate: any, restDate: any }),
    stages: array(
      object({
        label: onlyFor(['stages'], ruledBy(labelIsValid)),
        percent: onlyFor(['stages'], percentRule()),
        dueDate: any,
      }),
    ).defined(),
    repeat: object({
      label: onlyFor(repeats, ruledBy(labelIsValid)),
      count: onlyFor(
        repeats,
        ruledBy((text) => countIsValid(parseCount(text))),
      ),
      interval: string().oneOf(INTERVALS).defined(),
      firstDate: any,
    }),
  });
}

export function usePlanForm(bundle: Bundle): UseFormReturn<PlanValues> {
  const { money, today } = useFormats();
  const { deadline } = bundle.project;
  const end = deadline && deadline > today ? deadline : plusDays(today, 30);
  return useForm<PlanValues>({
    resolver: (values, context, options) =>
      yupResolver(schemaFor(money, values.kind))(values, context, options),
    defaultValues: {
      kind: 'deposit',
      amount: amountText(contractFigures(bundle, today).noDueYet, money),
      deposit: { percent: '50', dueDate: today, restDate: end },
      stages: [
        { label: 'Start', percent: '30', dueDate: today },
        {
          label: 'Halfway',
          percent: '40',
          dueDate: plusDays(today, Math.floor(daysBetween(today, end) / 2)),
        },
        { label: 'Delivery', percent: '30', dueDate: end },
      ],
      repeat: { label: 'Instalment', count: '3', interval: 'month', firstDate: today },
    },
  });
}

export function planOf({ kind, deposit, stages, repeat, ...values }: PlanValues, money: MoneyFormat): Plan {
  const amount = amountIn(values.amount, money);
  if (kind === 'stages')
    return {
      kind,
      amount,
      stages: stages.map((stage) => ({ ...stage, percent: parsePercent(stage.percent) ?? 0 })),
    };
  if (kind !== 'deposit') return { kind, amount, ...repeat, count: parseCount(repeat.count) };

  const percent = parsePercent(deposit.percent) ?? 0;
  return {
    kind: 'stages',
    amount,
    stages: [
      { label: 'Deposit', percent, dueDate: deposit.dueDate },
      { label: 'Final payment', percent: WHOLE - percent, dueDate: deposit.restDate },
    ],
  };
}
