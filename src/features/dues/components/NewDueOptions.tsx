import type { ReactNode } from 'react';
import { useFormState, useWatch, type UseFormReturn } from 'react-hook-form';
import { DayField } from '@/components/form/DayField';
import { MethodChoice } from '@/components/form/MethodChoice';
import { Group } from '@/components/ui/Card';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { useFormats } from '@/components/ui/formats';
import { Tile } from '@/components/ui/Tile';
import { findBundle } from '@/domain/ledger/bundles';
import type { Ledger } from '@/domain/ledger/types';
import type { DueValues } from '../hooks/useDueForm';
import { CreditSwitch } from './CreditSwitch';

const EDITED = { shouldDirty: true };

export function NewDueOptions({
  form: { control, setValue },
  ledger,
}: {
  form: UseFormReturn<DueValues>;
  ledger: Ledger;
}): ReactNode {
  const { today } = useFormats();
  const [projectId, useCredit, isReceived, method, dueDate] = useWatch({
    control,
    name: ['projectId', 'useCredit', 'isReceived', 'method', 'dueDate'],
  });
  const project = findBundle(ledger, projectId)?.project;
  const { dirtyFields } = useFormState({ control });

  function toggleReceived(): void {
    setValue('isReceived', !isReceived, EDITED);
    setValue('receivedOn', dueDate < today ? dueDate : today);
  }

  return (
    <>
      <CreditSwitch
        ledger={ledger}
        project={project}
        isOn={useCredit}
        onChange={(isOn) => setValue('useCredit', isOn, EDITED)}
      />
      <Group>
        <ChoiceRow
          role="switch"
          leading={<Tile icon="moneyIn" tone="green" />}
          title="Already received on…"
          detail="For a job that is under way"
          isOn={isReceived}
          onPress={toggleReceived}
        />
      </Group>
      {isReceived && (
        <>
          <DayField
            control={control}
            name="receivedOn"
            label="Date received"
            latest={today}
            onPick={(day) => dirtyFields.dueDate || setValue('dueDate', day)}
          />
          <MethodChoice value={method} onChange={(picked) => setValue('method', picked, EDITED)} />
        </>
      )}
    </>
  );
}
