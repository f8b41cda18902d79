import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { array, boolean, number, object, string, type ObjectSchema } from 'yup';
import { amountIn, amountRule, amountText, lineRule, notesRule, ruledBy } from '@/components/form/fieldRules';
import { useFormats } from '@/components/ui/formats';
import { REFUSALS } from '@/domain/ledger/refusals';
import { PROJECT_STATUSES, type ProjectStatus } from '@/domain/ledger/types';
import type { MoneyFormat } from '@/domain/money/moneyFormat';
import { deadlineFollowsStart, nameIsValid, type ProjectFields } from '@/domain/projects/projectRules';

export interface ProjectValues {
  name: string;
  client: string;
  contractValue: string;
  startDate: string;
  deadline: string;
  status: ProjectStatus;
  progress: number;
  reminderOffsetsDays: number[];
  isKey: boolean;
  notes: string;
}

function schemaFor(money: MoneyFormat): ObjectSchema<ProjectValues> {
  return object({
    name: ruledBy(nameIsValid),
    client: lineRule,
    contractValue: amountRule(money, { isOptional: true }),
    startDate: string().defined(),
    deadline: string()
      .defined()
      .test('order', REFUSALS.deadlineBeforeStart, (_, { parent }) => !deadlineFollowsStart(parent)),
    status: string().oneOf(PROJECT_STATUSES).defined(),
    progress: number().defined(),
    reminderOffsetsDays: array(number().defined()).defined(),
    isKey: boolean().defined(),
    notes: notesRule,
  });
}

export function useProjectForm(start: Partial<ProjectFields>): UseFormReturn<ProjectValues> {
  const { money } = useFormats();
  const {
    name = '',
    client = '',
    startDate = '',
    deadline = '',
    status = 'awarded',
    progress = 0,
    isKey = false,
    notes = '',
  } = start;
  return useForm<ProjectValues>({
    resolver: yupResolver(schemaFor(money)),
    defaultValues: {
      name,
      client,
      startDate,
      deadline,
      status,
      progress,
      isKey,
      notes,
      contractValue: amountText(start.contractValue, money),
      reminderOffsetsDays: [...(start.reminderOffsetsDays ?? [])],
    },
  });
}

export function projectFieldsOf(values: ProjectValues, money: MoneyFormat): ProjectFields {
  return {
    ...values,
    contractValue: amountIn(values.contractValue, money) || undefined,
    startDate: values.startDate || undefined,
    deadline: values.deadline || undefined,
  };
}
