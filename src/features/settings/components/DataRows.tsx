import type { ReactNode } from 'react';
import { PRO_LOOK } from '@/components/looks';
import { explain } from '@/components/sheets/confirm';
import { withProgress } from '@/components/sheets/withProgress';
import { Badge } from '@/components/ui/Badge';
import { Group } from '@/components/ui/Card';
import { useFormats } from '@/components/ui/formats';
import { Row } from '@/components/ui/Row';
import { showFailure, showToast } from '@/components/ui/toasts';
import { dayAt } from '@/domain/days/day';
import { importBackup } from '@/flows/importBackup';
import { requirePro } from '@/flows/pro/requirePro';
import { useGo } from '@/flows/useGo';
import { useIsPro, useStore, useStored } from '@/store/hooks';
import { Steps } from './Steps';

const MOVING_STEPS = [
  'Export a backup here, and send it to yourself or to a drive.',
  'Install Paidmark on the new phone, and choose “Import a backup”.',
  'Tap “Restore purchase” in Settings to bring Pro along.',
];

export function DataRows(): ReactNode {
  const go = useGo();
  const store = useStore();
  const isPro = useIsPro();
  const { days } = useFormats();
  const lastBackupAt = useStored(({ device }) => device.lastBackupAt);

  async function exportBackup(): Promise<void> {
    if (!(await requirePro(store, 'backup'))) return;
    await withProgress('Making the backup', store.backups.export).then(
      // The share sheet does not say whether the file was saved.
      () => showToast({ text: 'Backup made. Check that it reached a safe place.' }),
      () => showFailure('Couldn’t make the backup. Free up some space and try again.'),
    );
  }

  const explainMoving = (): Promise<void> =>
    explain({
      title: 'Moving to a new phone',
      detail:
        'Paidmark stays out of your phone’s cloud backup. Without Pro, the dues spreadsheet carries your balances over.',
      children: <Steps steps={MOVING_STEPS} />,
    });

  return (
    <Group>
      <Row
        icon="upload"
        title="Export backup"
        value={
          !isPro ? (
            <Badge {...PRO_LOOK} />
          ) : lastBackupAt ? (
            `Last ${days.short(dayAt(lastBackupAt))}`
          ) : (
            'Never'
          )
        }
        onPress={exportBackup}
      />
      <Row icon="download" title="Import backup" onPress={() => importBackup(store)} />
      <Row icon="sheet" title="Spreadsheets" onPress={() => go.to('Spreadsheets')} />
      <Row icon="phone" title="Moving to a new phone" onPress={explainMoving} />
    </Group>
  );
}
