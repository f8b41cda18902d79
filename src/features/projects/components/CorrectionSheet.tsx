import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { object } from 'yup';
import { DayField } from '@/components/form/DayField';
import { notesRule, ruledBy } from '@/components/form/fieldRules';
import { TextField } from '@/components/form/TextField';
import { Sheet } from '@/components/sheets/Sheet';
import { openSheet } from '@/components/sheets/sheetStack';
import { useFormats } from '@/components/ui/formats';
import { dayAt } from '@/domain/days/day';
import type { Bundle, StatusChange } from '@/domain/ledger/types';
import { correctableDays, correctStatusChange, dayFitsHistory } from '@/domain/projects/history';
import { useSaver } from '@/flows/useRun';

interface CorrectionSheetProps {
  bundle: Bundle;
  change: StatusChange;
  title: string;
  close(): void;
}

export function correctChange(bundle: Bundle, change: StatusChange, title: string): Promise<void> {
  return openSheet<void>((close) => (
    <CorrectionSheet bundle={bundle} change={change} title={title} close={close} />
  ));
}

function CorrectionSheet({ bundle, change, title, close }: CorrectionSheetProps): ReactNode {
  const { today } = useFormats();
  const { save } = useSaver();
  const { from, to } = correctableDays(bundle, change.id, today);
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(
      object({ day: ruledBy((day) => dayFitsHistory(bundle, change, day, today)), note: notesRule }),
    ),
    defaultValues: { day: dayAt(change.at), note: change.note ?? '' },
  });
  const submit = handleSubmit((values) =>
    save(correctStatusChange(change.projectId, change.id, values), 'History corrected', close),
  );

  return (
    <Sheet
      title={title}
      detail="Correct when this happened, or say why."
      close={close}
      action={{ label: 'Save change', onPress: submit }}
    >
      <DayField control={control} name="day" label="Date" earliest={from} latest={to} />
      <TextField control={control} name="note" label="Note" />
    </Sheet>
  );
}
