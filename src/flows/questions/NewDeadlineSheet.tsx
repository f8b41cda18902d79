import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { DayField } from '@/components/form/DayField';
import { DayShortcuts } from '@/components/form/DayShortcuts';
import { Sheet } from '@/components/sheets/Sheet';
import type { Close } from '@/components/sheets/sheetStack';
import { useFormats } from '@/components/ui/formats';
import { plusDays, type Day } from '@/domain/days/day';
import type { Consent } from '@/domain/ledger/questions';
import type { Project } from '@/domain/ledger/types';

export function NewDeadlineSheet({
  project,
  missed,
  close,
}: {
  project: Project;
  missed: Day;
  close: Close<Consent>;
}): ReactNode {
  const { days, today } = useFormats();
  const { control, setValue } = useForm({ defaultValues: { deadline: plusDays(today, 14) } });
  const deadline = useWatch({ control, name: 'deadline' });
  return (
    <Sheet
      title="Set a new deadline?"
      detail={`The deadline of ${project.name} was ${days.short(missed)}, which has passed.`}
      close={close}
      action={{ label: 'Set deadline', onPress: () => close({ deadline }) }}
      otherAction={{ label: 'Keep the old one', onPress: () => close({ deadline: missed }) }}
    >
      <DayField control={control} name="deadline" label="New deadline" earliest={today} />
      <DayShortcuts value={deadline} onChange={(day) => setValue('deadline', day)} />
    </Sheet>
  );
}
