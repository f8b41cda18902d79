import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { ClientTile } from '@/components/ClientTile';
import { cancelledMark } from '@/components/DueRow';
import { FieldError } from '@/components/form/FieldFrame';
import { TextField } from '@/components/form/TextField';
import { useRevealedField } from '@/components/form/useRevealedField';
import { Group } from '@/components/ui/Card';
import { useFormats } from '@/components/ui/formats';
import { Row } from '@/components/ui/Row';
import { Tile } from '@/components/ui/Tile';
import { findBundle } from '@/domain/ledger/bundles';
import type { Ledger } from '@/domain/ledger/types';
import { oldestFirst } from '@/domain/payments/account';
import { nextLabel } from '@/domain/payments/dueRules';
import { openDuesOfClient } from '@/domain/payments/overpayment';
import { facts } from '@/domain/text/phrases';
import { useStore } from '@/store/hooks';
import type { ReceiptForm } from '../hooks/useReceiptForm';
import { pickMoreDues, pickPaidDue } from './duePickers';
import { Shares } from './Shares';

interface PaidDuesProps {
  receipt: ReceiptForm;
  preview?: Ledger;
  /** The project that the picker starts on. */
  projectId?: string;
}

/** What the money pays: one due, several, or one that is made for it. */
export function PaidDues({ receipt, preview, projectId }: PaidDuesProps): ReactNode {
  const { form, values, base, accounts, changeTerms } = receipt;
  const { newId } = useStore().services;
  const { money } = useFormats();
  const {
    field: { ref },
    fieldState: { error },
  } = useController({ control: form.control, name: 'dueIds' });
  const frame = useRevealedField(ref);
  const [first] = accounts;
  const others = first
    ? openDuesOfClient(base, first.project).filter(({ due }) => !values.dueIds.includes(due.id))
    : [];
  const newDueProject = findBundle(base, values.newDueProjectId)?.project;

  async function choose(): Promise<void> {
    const picked = await pickPaidDue(base, first?.project.id ?? newDueProject?.id ?? projectId);
    if (!picked) return;
    if ('due' in picked) changeTerms({ dueIds: [picked.due.id], newDueProjectId: '' });
    else
      changeTerms({
        dueIds: [newId()],
        newDueProjectId: picked.id,
        newDueLabel: nextLabel(findBundle(base, picked.id)),
      });
  }

  async function addMore(): Promise<void> {
    const more = others.length === 1 ? others : await pickMoreDues(others);
    if (more) changeTerms({ dueIds: [...accounts, ...more].sort(oldestFirst).map(({ due }) => due.id) });
  }

  const askIfUnknown = useEffectEvent(() => values.dueIds.length === 0 && choose());
  useEffect(() => void askIfUnknown(), []);

  return (
    <>
      <View ref={frame} collapsable={false}>
        <Group>
          {accounts.length > 1 ? (
            <Shares receipt={receipt} preview={preview} />
          ) : first ? (
            <Row
              leading={<ClientTile name={first.project.client ?? first.project.name} />}
              title={first.due.label}
              detail={facts(`${money.format(first.balance)} left`, cancelledMark(first), first.project.name)}
              lines={2}
              onPress={choose}
            />
          ) : (
            <Row
              leading={<Tile icon="due" tone="green" />}
              title={newDueProject ? 'New due for this payment' : 'Choose a due'}
              detail={newDueProject?.name ?? 'What does this money pay?'}
              lines={2}
              onPress={choose}
            />
          )}
          {others.length > 0 && (
            <Row
              icon="add"
              tone="green"
              title="Also pays another due"
              trailing={null}
              isSlim
              onPress={addMore}
            />
          )}
        </Group>
        <FieldError error={error?.message} />
      </View>
      {newDueProject && (
        <TextField control={form.control} name="newDueLabel" label="Label of the new due" selectTextOnFocus />
      )}
    </>
  );
}
