import { useState, type ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { useFormats } from '@/components/ui/formats';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { findBundle } from '@/domain/ledger/bundles';
import type { Bundle, Ledger } from '@/domain/ledger/types';
import { findAccount, type Account } from '@/domain/payments/account';
import { deleteDue, saveDue } from '@/domain/payments/dues';
import { Missing } from '@/flows/Missing';
import { NoProjects } from '@/flows/NoProjects';
import { useEditor } from '@/flows/useEditor';
import { useGo } from '@/flows/useGo';
import { useShownLedger } from '@/flows/useShownLedger';
import type { ScreenProps } from '@/navigation/routes';
import { useStore } from '@/store/hooks';
import { DueFormFields } from '../components/DueFormFields';
import { NewDueOptions } from '../components/NewDueOptions';
import { StandingCard } from '../components/StandingCard';
import { Statement } from '../components/Statement';
import { dueInputOf, useDueForm } from '../hooks/useDueForm';

export function DueEditorScreen({ route: { params = {} } }: ScreenProps<'DueEditor'>): ReactNode {
  const go = useGo();
  const ledger = useShownLedger();
  const account = findAccount(ledger, params.dueId);
  const [first, second] = ledger.bundles;

  if (params.dueId && !account) return <Missing noun="due" />;
  if (!first)
    return (
      <Screen title="New due" onBack={go.back}>
        <NoProjects detail="A due belongs to a project, so add that first." />
      </Screen>
    );
  return (
    <DueEditor
      key={params.dueId}
      ledger={ledger}
      account={account}
      bundle={second ? findBundle(ledger, params.projectId) : first}
    />
  );
}

function DueEditor({
  ledger,
  account,
  bundle,
}: {
  ledger: Ledger;
  account?: Account;
  bundle?: Bundle;
}): ReactNode {
  const go = useGo();
  const { money } = useFormats();
  const [newId] = useState(useStore().services.newId);
  const id = account?.due.id ?? newId;
  const form = useDueForm(ledger, account?.due, bundle);
  const { isDirty } = useFormState({ control: form.control });
  const save = useEditor(isDirty);
  const submit = form.handleSubmit((values) =>
    save(saveDue(dueInputOf(id, values, money)), account ? 'Due saved' : 'Due added', go.back),
  );

  return (
    <Screen
      title={account ? 'Edit due' : 'New due'}
      onBack={go.back}
      actions={
        account && (
          <IconButton
            icon="delete"
            label="Delete due"
            onPress={() => save(deleteDue(id), 'Due deleted', go.back)}
          />
        )
      }
      footer={<Button label="Save due" onPress={submit} />}
    >
      {account && <StandingCard ledger={ledger} account={account} />}
      <DueFormFields form={form} ledger={ledger} dueId={id} account={account} />
      {account ? (
        <Statement ledger={ledger} account={account} />
      ) : (
        <NewDueOptions form={form} ledger={ledger} />
      )}
    </Screen>
  );
}
