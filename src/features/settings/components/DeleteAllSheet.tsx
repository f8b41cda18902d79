import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { object } from 'yup';
import { textRule } from '@/components/form/fieldRules';
import { TextField } from '@/components/form/TextField';
import { Sheet } from '@/components/sheets/Sheet';
import { openSheet } from '@/components/sheets/sheetStack';
import { showFailure, showToast } from '@/components/ui/toasts';
import { countOf } from '@/domain/text/phrases';
import { wasSaved } from '@/flows/runCommand';
import { useStore, useStored } from '@/store/hooks';

const WORD = 'DELETE';
const schema = object({
  word: textRule((text) => (text.trim().toUpperCase() === WORD ? undefined : `That is not the word ${WORD}`)),
});

export function deleteAllData(): Promise<void> {
  return openSheet<void>((close) => <DeleteAllSheet close={close} />);
}

function DeleteAllSheet({ close }: { close(): void }): ReactNode {
  const { safekeeping } = useStore();
  const projects = useStored(({ ledger }) => ledger.bundles.length);
  const { control, handleSubmit } = useForm({ resolver: yupResolver(schema), defaultValues: { word: '' } });

  const submit = handleSubmit(async () => {
    const result = await safekeeping
      .deleteEverything()
      .catch(() => showFailure('Not everything could be deleted. Try again.'));
    if (!result || !wasSaved(result)) return;
    close();
    showToast({ text: 'All data deleted' });
  });

  return (
    <Sheet
      title="Delete all data?"
      detail={`This removes ${countOf(projects, 'project')} with every due, receipt and photo, and the safety copy. It can’t be undone. Pro stays yours.`}
      close={close}
      action={{ label: 'Delete everything', look: 'danger', onPress: submit }}
    >
      <TextField
        control={control}
        name="word"
        label={`Type ${WORD} to confirm`}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </Sheet>
  );
}
