import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { object, string } from 'yup';
import { DayField } from '@/components/form/DayField';
import { ruledBy } from '@/components/form/fieldRules';
import { TextField } from '@/components/form/TextField';
import { Sheet } from '@/components/sheets/Sheet';
import { openSheet } from '@/components/sheets/sheetStack';
import { Group } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import type { Bundle, Milestone } from '@/domain/ledger/types';
import { accountsOf } from '@/domain/payments/account';
import { duesOfProject } from '@/domain/payments/dueList';
import { saveMilestone, titleIsValid } from '@/domain/projects/milestones';
import { pickDue } from '@/flows/pickers/pickDue';
import { useSaver } from '@/flows/useRun';
import { useStore } from '@/store/hooks';

const schema = object({ title: ruledBy(titleIsValid), date: string().defined(), dueId: string().defined() });

/** Without a milestone, it adds one. */
export function editMilestone(bundle: Bundle, milestone?: Milestone): Promise<void> {
  return openSheet<void>((close) => <MilestoneSheet bundle={bundle} milestone={milestone} close={close} />);
}

function MilestoneSheet({
  bundle,
  milestone,
  close,
}: {
  bundle: Bundle;
  milestone?: Milestone;
  close(): void;
}): ReactNode {
  const { newId } = useStore().services;
  const { save } = useSaver();
  const { control, handleSubmit, setValue } = useForm({
    resolver: yupResolver(schema),
    defaultValues: {
      title: milestone?.title ?? '',
      date: milestone?.date ?? '',
      dueId: milestone?.paymentDueId ?? '',
    },
  });
  const due = accountsOf(bundle).byId.get(useWatch({ control, name: 'dueId' }))?.due;

  const submit = handleSubmit(({ title, date }) =>
    save(
      saveMilestone({
        id: milestone?.id ?? newId(),
        projectId: bundle.project.id,
        title,
        date: date || undefined,
        paymentDueId: due?.id,
      }),
      'Milestone saved',
      close,
    ),
  );

  async function link(): Promise<void> {
    const picked = await pickDue('Which due does it earn?', duesOfProject(bundle));
    if (picked) setValue('dueId', picked.due.id);
  }

  return (
    <Sheet
      title={milestone ? 'Edit milestone' : 'New milestone'}
      close={close}
      action={{ label: 'Save milestone', onPress: submit }}
    >
      <TextField control={control} name="title" label="Title" autoFocus={!milestone} />
      <DayField isOptional control={control} name="date" label="Date" />
      {bundle.dues.length > 0 && (
        <Group>
          <Row
            icon="due"
            title="Due"
            value={due?.label ?? 'None'}
            onPress={link}
            action={
              due && (
                <IconButton isBare icon="close" label="Clear due" onPress={() => setValue('dueId', '')} />
              )
            }
          />
        </Group>
      )}
    </Sheet>
  );
}
