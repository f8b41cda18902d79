import type { ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { DayField } from '@/components/form/DayField';
import { MethodChoice } from '@/components/form/MethodChoice';
import { Group } from '@/components/ui/Card';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { useFormats } from '@/components/ui/formats';
import { Tile } from '@/components/ui/Tile';
import { findBundle } from '@/domain/ledger/bundles';
import type { Ledger } from '@/domain/ledger/types';
import { clientCredit } from '@/domain/payments/credit';
import type { DueValues } from '../hooks/useDueForm';

const EDITED = { shouldDirty: true };

export function NewDueOptions({
  form: { control, setValue },
  ledger,
}: {
  form: UseFormReturn<DueValues>;
  ledger: Ledger;
}): ReactNode {
  const { money, today } = useFormats();
  const [projectId, useCredit, isReceived, method, dueDate] = useWatch({
    control,
    name: ['projectId', 'useCredit', 'isReceived', 'method', 'dueDate'],
  });
  const project = findBundle(ledger, projectId)?.project;
  const credit = project ? clientCredit(ledger, project) : 0;

  function toggleReceived(): void {
    setValue('isReceived', !isReceived, EDITED);
    setValue('receivedOn', dueDate < today ? dueDate : today);
  }

  return (
    <>
      <Group>
        {credit > 0 && (
          <ChoiceRow
            role="switch"
            leading={<Tile icon="credit" tone="blue" />}
            title={`Use ${money.format(credit)} of credit`}
            detail="From an earlier overpayment"
            isOn={useCredit}
            onPress={() => setValue('useCredit', !useCredit, EDITED)}
          />
        )}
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
          <DayField control={control} name="receivedOn" label="Date received" latest={today} />
          <MethodChoice value={method} onChange={(picked) => setValue('method', picked, EDITED)} />
        </>
      )}
    </>
  );
}
