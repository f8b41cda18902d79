import type { ReactNode } from 'react';
import { Controller, useFieldArray, type Control } from 'react-hook-form';
import { DayField } from '@/components/form/DayField';
import { TextField } from '@/components/form/TextField';
import { Button } from '@/components/ui/Button';
import { ChipChoice } from '@/components/ui/Chip';
import { useFormats } from '@/components/ui/formats';
import { Columns } from '@/components/ui/layout';
import { Section } from '@/components/ui/Section';
import type { PlanKind, PlanValues } from '../hooks/usePlanForm';

const INTERVAL_CHOICES = [
  { value: 'week', label: 'Weekly' },
  { value: 'month', label: 'Monthly' },
];

export function PlanFields({ kind, control }: { kind: PlanKind; control: Control<PlanValues> }): ReactNode {
  if (kind === 'stages') return <StageFields control={control} />;
  if (kind === 'deposit') return <DepositFields control={control} />;
  return (
    <>
      <TextField control={control} name="repeat.label" label="Label" />
      <Columns>
        <TextField
          control={control}
          name="repeat.count"
          label="How many"
          inputMode="numeric"
          selectTextOnFocus
        />
        <DayField control={control} name="repeat.firstDate" label="First due" />
      </Columns>
      <Controller
        control={control}
        name="repeat.interval"
        render={({ field }) => (
          <ChipChoice
            label="How often"
            choices={INTERVAL_CHOICES}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
    </>
  );
}

function DepositFields({ control }: { control: Control<PlanValues> }): ReactNode {
  return (
    <>
      <TextField
        control={control}
        name="deposit.percent"
        label="Deposit (%)"
        inputMode="decimal"
        selectTextOnFocus
      />
      <Columns>
        <DayField control={control} name="deposit.dueDate" label="Deposit due" />
        <DayField control={control} name="deposit.restDate" label="The rest due" />
      </Columns>
    </>
  );
}

function StageFields({ control }: { control: Control<PlanValues> }): ReactNode {
  const { today } = useFormats();
  const { fields, append, remove } = useFieldArray({ control, name: 'stages' });
  return (
    <>
      {fields.map(({ id }, at) => (
        <Section
          key={id}
          title={`Stage ${at + 1}`}
          action={
            fields.length > 2
              ? { label: 'Remove', name: `Remove stage ${at + 1}`, onPress: () => remove(at) }
              : undefined
          }
        >
          <TextField control={control} name={`stages.${at}.label`} label="Label" />
          <Columns>
            <TextField
              control={control}
              name={`stages.${at}.percent`}
              label="Share (%)"
              inputMode="decimal"
              selectTextOnFocus
            />
            <DayField control={control} name={`stages.${at}.dueDate`} label="Due date" />
          </Columns>
        </Section>
      ))}
      <Button
        isSmall
        look="card"
        icon="add"
        label="Add a stage"
        onPress={() =>
          append({
            label: `Stage ${fields.length + 1}`,
            percent: '',
            dueDate: fields.at(-1)?.dueDate ?? today,
          })
        }
      />
    </>
  );
}
