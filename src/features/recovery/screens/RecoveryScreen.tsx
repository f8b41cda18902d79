import { useEffect, useState, type ReactNode } from 'react';
import { Footnote } from '@/components/form/FieldFrame';
import { confirm } from '@/components/sheets/confirm';
import { Group } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { useFormats } from '@/components/ui/formats';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Tile } from '@/components/ui/Tile';
import { showFailure } from '@/components/ui/toasts';
import type { Backup } from '@/domain/backup/readBackup';
import { dayAt } from '@/domain/days/day';
import { countOf, facts } from '@/domain/text/phrases';
import { importBackup } from '@/flows/importBackup';
import { wasSaved } from '@/flows/runCommand';
import { useStore } from '@/store/hooks';
import type { Trouble } from '@/store/state';

const TROUBLES: Record<Trouble, { title: string; detail: string }> = {
  unreadable: {
    title: 'Your data can’t be read',
    detail: 'Nothing has been changed or erased. Trying again, or restarting the phone, often helps.',
  },
  gone: {
    title: 'Your data is missing',
    detail: 'The phone’s storage no longer holds your records. Paidmark won’t start empty in their place.',
  },
  newer: {
    title: 'Paidmark needs an update',
    detail: 'Your data was saved by a later version. Update the app, and it will open as you left it.',
  },
};

export function RecoveryScreen({ trouble }: { trouble: Trouble }): ReactNode {
  const store = useStore();
  const { days } = useFormats();
  const [copy, setCopy] = useState<Backup>();
  useEffect(() => void store.safetyCopy.read().then(setCopy, () => undefined), [store]);
  const aboutCopy =
    copy &&
    facts(
      copy.exportedAt && `From ${days.styled(dayAt(copy.exportedAt), 'full')}`,
      countOf(copy.ledger.bundles.length, 'project'),
    );

  async function tryAgain(): Promise<void> {
    await store.open();
    if (store.state.getState().phase !== 'ready') showFailure('That didn’t help. Nothing was changed.');
  }

  async function restore({ ledger }: Backup): Promise<void> {
    const detail = `${aboutCopy}. Anything that you entered after it was made is not in it.`;
    if (await confirm({ title: 'Restore the safety copy?', detail, yes: 'Restore' }))
      wasSaved(await store.replace(ledger));
  }

  return (
    <Screen title="Paidmark">
      <EmptyState
        icon="alarm"
        tone="amber"
        {...TROUBLES[trouble]}
        action={{ label: 'Try again', icon: 'refresh', onPress: tryAgain }}
      />
      <Group>
        {copy && (
          <Row
            leading={<Tile icon="shield" tone="green" />}
            title="Restore the safety copy"
            detail={aboutCopy}
            onPress={() => restore(copy)}
          />
        )}
        <Row
          leading={<Tile icon="download" tone="blue" />}
          title="Import a backup"
          detail="A file that you exported earlier"
          onPress={() => importBackup(store)}
        />
      </Group>
      <Footnote>Whichever you choose, what could not be read is kept aside on this phone.</Footnote>
    </Screen>
  );
}
