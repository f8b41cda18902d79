import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { MethodChoice } from '@/components/form/MethodChoice';
import { Button } from '@/components/ui/Button';
import { useFormats } from '@/components/ui/formats';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import type { Ledger } from '@/domain/ledger/types';
import { sumOf } from '@/domain/money/amount';
import { findAccount } from '@/domain/payments/account';
import { balanceOf, likelyDue } from '@/domain/payments/dueList';
import { findPayment, type Payment } from '@/domain/payments/payment';
import { deletePayment, savePayment } from '@/domain/payments/receipts';
import { Missing } from '@/flows/Missing';
import { NoProjects } from '@/flows/NoProjects';
import type { Report } from '@/flows/runCommand';
import { tryOut } from '@/flows/tryOut';
import { useEditor } from '@/flows/useEditor';
import { useGo } from '@/flows/useGo';
import { useShownLedger } from '@/flows/useShownLedger';
import type { ScreenProps } from '@/navigation/routes';
import { AmountCard } from '../components/AmountCard';
import { CreditOffer } from '../components/CreditOffer';
import { PaidDues } from '../components/PaidDues';
import { ReceiptDetails } from '../components/ReceiptDetails';
import { LeftToPlace } from '../components/Shares';
import { useReceiptForm } from '../hooks/useReceiptForm';

export function ReceiptEditorScreen({ route: { params = {} } }: ScreenProps<'ReceiptEditor'>): ReactNode {
  const go = useGo();
  const ledger = useShownLedger();
  const payment = findPayment(ledger, params.receiptId);

  if (params.receiptId && !payment) return <Missing noun="receipt" />;
  if (ledger.bundles.length === 0)
    return (
      <Screen title="Record receipt" onBack={go.back}>
        <NoProjects detail="A receipt belongs to a project, so add that first." />
      </Screen>
    );
  return (
    <ReceiptEditor
      key={params.receiptId ?? params.dueId}
      ledger={ledger}
      payment={payment}
      dueId={params.dueId}
      projectId={params.projectId}
    />
  );
}

interface ReceiptEditorProps {
  ledger: Ledger;
  payment?: Payment;
  dueId?: string;
  projectId?: string;
}

function ReceiptEditor({ ledger, payment, dueId, projectId }: ReceiptEditorProps): ReactNode {
  const go = useGo();
  const { money, today } = useFormats();
  const receipt = useReceiptForm(ledger, payment, findAccount(ledger, dueId) ?? likelyDue(ledger, projectId));
  const { form, values, input, cash, unplaced } = receipt;
  const { isDirty } = useFormState({ control: form.control });
  const save = useEditor(isDirty);
  const preview = unplaced === 0 ? tryOut(savePayment(input), ledger, today) : undefined;

  function report(saved: Ledger): Report {
    const paid = input.shares.flatMap((share) => findAccount(saved, share.dueId) ?? []);
    const [left, credit] = [balanceOf(paid), sumOf(paid, (account) => account.credit)];
    const outcome =
      left > 0
        ? `${money.format(left)} left`
        : credit > 0
          ? `${money.format(credit)} is credit`
          : paid.length > 1
            ? `${paid.length} dues are paid`
            : `${paid[0]?.due.label} is paid`;
    return {
      text: `${payment ? 'Saved' : 'Recorded'} ${money.format(cash)}. ${outcome}.`,
      isSettled: left === 0,
    };
  }

  const submit = form.handleSubmit(() => unplaced === 0 && save(savePayment(input), report, go.back));

  return (
    <Screen
      title={payment ? 'Edit receipt' : 'Record receipt'}
      onBack={go.back}
      actions={
        payment && (
          <IconButton
            icon="delete"
            label="Delete receipt"
            onPress={() => save(deletePayment(payment.lead.id), 'Receipt deleted', go.back)}
          />
        )
      }
      footer={
        <>
          {values.dueIds.length > 1 && <LeftToPlace receipt={receipt} />}
          <Button label={cash > 0 ? `Save ${money.format(cash)}` : 'Save receipt'} onPress={submit} />
        </>
      }
    >
      <PaidDues receipt={receipt} preview={preview} projectId={projectId} />
      {!payment && <CreditOffer receipt={receipt} save={save} />}
      <AmountCard receipt={receipt} preview={preview} takesFocus={!payment && values.dueIds.length > 0} />
      <Section title="Method">
        <MethodChoice
          value={values.method}
          onChange={(method) => form.setValue('method', method, { shouldDirty: true })}
        />
      </Section>
      <ReceiptDetails receipt={receipt} />
    </Screen>
  );
}
