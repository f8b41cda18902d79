import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { object } from 'yup';
import { ruledBy } from '@/components/form/fieldRules';
import { TextField } from '@/components/form/TextField';
import { Sheet } from '@/components/sheets/Sheet';
import { openSheet } from '@/components/sheets/sheetStack';
import { clientNameIsValid, renameClient } from '@/domain/clients/clients';
import { useSaver } from '@/flows/useRun';

const schema = object({ name: ruledBy(clientNameIsValid) });

export function rename(current: string): Promise<void> {
  return openSheet<void>((close) => <RenameSheet current={current} close={close} />);
}

function RenameSheet({ current, close }: { current: string; close(): void }): ReactNode {
  const { save } = useSaver();
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(schema),
    defaultValues: { name: current },
  });
  const submit = handleSubmit(({ name }) => save(renameClient(current, name), 'Client renamed', close));
  return (
    <Sheet
      title="Rename client"
      detail="The name changes on every project. Enter another client’s name to merge the two."
      close={close}
      action={{ label: 'Rename', onPress: submit }}
    >
      <TextField
        control={control}
        name="name"
        label="Name"
        autoCapitalize="words"
        autoFocus
        selectTextOnFocus
      />
    </Sheet>
  );
}
