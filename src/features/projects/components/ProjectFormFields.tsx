import type { ReactNode } from 'react';
import { Controller, useWatch, type UseFormReturn } from 'react-hook-form';
import { DayField } from '@/components/form/DayField';
import { AS_EDIT } from '@/components/form/fieldRules';
import { OffsetChips } from '@/components/form/OffsetChips';
import { AmountField, TextField } from '@/components/form/TextField';
import { Group } from '@/components/ui/Card';
import { Chip, ChipChoice, Chips } from '@/components/ui/Chip';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { Columns } from '@/components/ui/layout';
import { ProgressSlider } from '@/components/ui/ProgressSlider';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { Tile } from '@/components/ui/Tile';
import { findClientNames } from '@/domain/clients/clientKey';
import { PROJECT_STATUSES, type Ledger } from '@/domain/ledger/types';
import { STATUS_NAMES } from '@/domain/ledger/words';
import type { ProjectValues } from '../hooks/useProjectForm';

const STATUS_CHOICES = PROJECT_STATUSES.map((value) => ({ value, label: STATUS_NAMES[value] }));
const MOST_SUGGESTIONS = 5;

interface ProjectFormFieldsProps {
  form: UseFormReturn<ProjectValues>;
  ledger: Ledger;
  isBlank: boolean;
  onStartPicked(day: string): void;
}

export function ProjectFormFields({
  form,
  ledger,
  isBlank,
  onStartPicked,
}: ProjectFormFieldsProps): ReactNode {
  const { control } = form;
  return (
    <>
      <TextField control={control} name="name" label="Name" autoFocus={isBlank} />
      <Columns>
        <TextField control={control} name="client" label="Client" autoCapitalize="words" />
        <AmountField control={control} name="contractValue" label="Contract value" />
      </Columns>
      <ClientSuggestions form={form} ledger={ledger} />
      <Columns>
        <DayField isOptional control={control} name="startDate" label="Start date" onPick={onStartPicked} />
        <DayField
          isOptional
          control={control}
          name="deadline"
          label="Deadline"
          onPick={() => form.trigger('deadline')}
        />
      </Columns>
      <Section title="Status">
        <Controller
          control={control}
          name="status"
          render={({ field }) => (
            <ChipChoice
              label="Status"
              choices={STATUS_CHOICES}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </Section>
      <Controller
        control={control}
        name="progress"
        render={({ field }) => (
          <Section title="Progress" aside={<Text type="amount">{field.value}%</Text>}>
            <ProgressSlider value={field.value} onChange={field.onChange} />
          </Section>
        )}
      />
      <Section title="Remind me before the deadline">
        <Controller
          control={control}
          name="reminderOffsetsDays"
          render={({ field }) => <OffsetChips value={field.value} onChange={field.onChange} />}
        />
      </Section>
      <Controller
        control={control}
        name="isKey"
        render={({ field }) => (
          <Group>
            <ChoiceRow
              role="switch"
              leading={<Tile icon="star" tone="amber" />}
              title="Key project"
              detail="Named on your widget"
              isOn={field.value}
              onPress={() => field.onChange(!field.value)}
            />
          </Group>
        )}
      />
      <TextField control={control} name="notes" label="Notes" multiline />
    </>
  );
}

function ClientSuggestions({ form, ledger }: Pick<ProjectFormFieldsProps, 'form' | 'ledger'>): ReactNode {
  const typed = useWatch({ control: form.control, name: 'client' });
  const names = findClientNames(ledger, typed).slice(0, MOST_SUGGESTIONS);
  if (names.length === 0 || names.includes(typed)) return null;
  return (
    <Chips scrolls label="Known clients">
      {names.map((name) => (
        <Chip key={name} label={name} onPress={() => form.setValue('client', name, AS_EDIT)} />
      ))}
    </Chips>
  );
}
