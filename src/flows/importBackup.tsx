import type { ReactNode } from 'react';
import { confirm } from '@/components/sheets/confirm';
import { withProgress } from '@/components/sheets/withProgress';
import { Card, Rule } from '@/components/ui/Card';
import { useFormats } from '@/components/ui/formats';
import { Columns, Stack } from '@/components/ui/layout';
import { Caption, Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/toasts';
import { photoNames } from '@/domain/backup/photos';
import { readBackupFile, type Backup } from '@/domain/backup/readBackup';
import { dayAt } from '@/domain/days/day';
import type { Ledger } from '@/domain/ledger/types';
import { sumOf } from '@/domain/money/amount';
import { countOf } from '@/domain/text/phrases';
import type { Store } from '@/store/store';
import { chooseFile } from './chooseFile';
import { announce, wasSaved } from './runCommand';

/** Lets the owner pick a backup, shows it beside what it would replace, and replaces on their word. */
export async function importBackup(store: Store): Promise<boolean> {
  const backup = (await chooseFile(store, readBackupFile))?.backup;
  if (!backup) return false;

  const { ledger, phase, device } = store.state.getState();
  const current = ledger.bundles.length > 0 ? ledger : undefined;
  const isConfirmed = await confirm({
    title: current ? 'Replace all your data?' : 'Import this backup?',
    detail: current
      ? 'Everything on this phone will be replaced by what the backup holds.'
      : 'Its projects, payments and settings will be put on this phone.',
    yes: current ? 'Replace all data' : 'Import',
    isDestructive: current !== undefined,
    children: <Comparison backup={backup} current={phase === 'ready' ? ledger : undefined} />,
  });
  if (!isConfirmed) return false;

  const result = await withProgress('Importing the backup', (report) =>
    store.backups.restore(backup, report),
  );
  if (!wasSaved(result)) return false;
  const text = `Imported ${countOf(backup.ledger.bundles.length, 'project')}`;
  if (phase === 'ready' && device.onboardingDone) announce(store, result, text);
  else showToast({ text });
  return true;
}

function Comparison({ backup, current }: { backup: Backup; current?: Ledger }): ReactNode {
  const { days } = useFormats();
  return (
    <Columns>
      <Contents
        title="In the backup"
        when={backup.exportedAt ? days.styled(dayAt(backup.exportedAt), 'full') : 'No date'}
        ledger={backup.ledger}
        photos={backup.photos.size}
      />
      {current && (
        <Contents title="On this phone" when="Now" ledger={current} photos={photoNames(current).size} />
      )}
    </Columns>
  );
}

function Contents({
  title,
  when,
  ledger: { bundles, settings },
  photos,
}: {
  title: string;
  when: string;
  ledger: Ledger;
  photos: number;
}): ReactNode {
  return (
    <Card role="group" aria-label={title}>
      <Stack gap={0}>
        <Text type="strong">{title}</Text>
        <Caption>{when}</Caption>
      </Stack>
      <Rule />
      <Stack gap={2}>
        <Text>{countOf(bundles.length, 'project')}</Text>
        <Text>
          {countOf(
            sumOf(bundles, ({ dues }) => dues.length),
            'due',
          )}
        </Text>
        <Text>
          {countOf(
            sumOf(bundles, ({ receipts }) => receipts.length),
            'receipt',
          )}
        </Text>
        <Text>{countOf(photos, 'photo')}</Text>
        <Text>In {settings.currency}</Text>
      </Stack>
    </Card>
  );
}
