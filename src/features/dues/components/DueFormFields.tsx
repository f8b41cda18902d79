import type { ReactNode } from 'react';
import { useController, useWatch, type UseFormReturn } from 'react-hook-form';
import { View } from 'react-native';
import { BalanceAfter } from '@/components/BalanceAfter';
import { DayField } from '@/components/form/DayField';
import { DayShortcuts } from '@/components/form/DayShortcuts';
import { FieldError } from '@/components/form/FieldFrame';
import { AS_EDIT } from '@/components/form/fieldRules';
import { AmountField, TextField } from '@/components/form/TextField';
import { useRevealedField } from '@/components/form/useRevealedField';
import { Card, Group } from '@/components/ui/Card';
import { useFormats } from '@/components/ui/formats';
import { Columns } from '@/components/ui/layout';
import { Row } from '@/components/ui/Row';
import { findBundle } from '@/domain/ledger/bundles';
import type { Ledger } from '@/domain/ledger/types';
import { findAccount, type Account } from '@/domain/payments/account';
import { nextLabel } from '@/domain/payments/dueRules';
import { saveDue } from '@/domain/payments/dues';
import { pickProject } from '@/flows/pickers/pickProject';
import { tryOut } from '@/flows/tryOut';
import { dueInputOf, type DueValues } from '../hooks/useDueForm';

interface DueFormFieldsProps {
  form: UseFormReturn<DueValues>;
  ledger: Ledger;
  dueId: string;
  /** As it is saved. A new due has none. */
  account?: Account;
}

export function DueFormFields({
  form: { control, setValue, getFieldState },
  ledger,
  dueId,
  account,
}: DueFormFieldsProps): ReactNode {
  const { money, today } = useFormats();
  const values = useWatch({ control }) as DueValues;
  const {
    field: { ref, onChange },
    fieldState: { error },
  } = useController({ control, name: 'projectId' });
  const projectRow = useRevealedField(ref);
  const project = findBundle(ledger, values.projectId)?.project;

  const input = dueInputOf(dueId, values, money);
  const isAsSaved = input.amount === account?.due.amount && input.dueDate === account.due.dueDate;
  const preview = isAsSaved ? undefined : tryOut(saveDue(input), ledger, today);
  const after = preview && findAccount(preview, dueId);

  async function chooseProject(): Promise<void> {
    const bundle = findBundle(ledger, (await pickProject(ledger))?.id);
    if (!bundle) return;
    onChange(bundle.project.id);
    if (!account && !getFieldState('label').isDirty) setValue('label', nextLabel(bundle));
  }

  return (
    <>
      <View ref={projectRow} collapsable={false}>
        <Group>
          <Row icon="project" title="Project" value={project?.name ?? 'Choose'} onPress={chooseProject} />
        </Group>
        <FieldError error={error?.message} />
      </View>
      <TextField control={control} name="label" label="Label" selectTextOnFocus={!account} />
      <Columns>
        <AmountField
          control={control}
          name="amount"
          label="Amount"
          autoFocus={!account && project !== undefined}
        />
        <DayField control={control} name="dueDate" label="Due date" />
      </Columns>
      <DayShortcuts
        value={values.dueDate}
        deadline={project?.deadline}
        onChange={(day) => setValue('dueDate', day, AS_EDIT)}
      />
      <TextField control={control} name="notes" label="Notes" multiline />
      {after && (
        <Card>
          <BalanceAfter label="Balance once saved" account={after} />
        </Card>
      )}
    </>
  );
}
