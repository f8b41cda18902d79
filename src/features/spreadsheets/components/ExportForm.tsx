import { useState, type ReactNode } from 'react';
import { FilterChip } from '@/components/FilterChip';
import { Button } from '@/components/ui/Button';
import { Group } from '@/components/ui/Card';
import { Chips } from '@/components/ui/Chip';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { useFormats } from '@/components/ui/formats';
import { showFailure, showToast } from '@/components/ui/toasts';
import type { Ledger } from '@/domain/ledger/types';
import {
  exportSheet,
  SHEET_KINDS,
  type SheetKind,
  type SheetRequest,
} from '@/domain/spreadsheets/exportSheets';
import { countOf } from '@/domain/text/phrases';
import { pickClient } from '@/flows/pickers/pickClient';
import { pickPeriod } from '@/flows/pickers/pickPeriod';
import { useStore } from '@/store/hooks';

const SHEETS: Record<SheetKind, { title: string; detail: string }> = {
  money: { title: 'Money by date', detail: 'Receipts, tax withheld, fees, write-offs and refunds' },
  dues: { title: 'Dues', detail: 'Each with its balance. Paidmark can import this file.' },
  projects: { title: 'Projects', detail: 'Status, dates, contract value and totals' },
};

export function ExportForm({ ledger }: { ledger: Ledger }): ReactNode {
  const { files } = useStore().services;
  const { money, days, today } = useFormats();
  const [request, setRequest] = useState<SheetRequest>({ kind: 'money' });
  const { kind, period, client } = request;
  const change = (part: Partial<SheetRequest>): void => setRequest({ ...request, ...part });

  async function share(): Promise<void> {
    const { text, rowCount } = exportSheet(ledger, request, money, today);
    if (rowCount === 0) return showToast({ text: 'There is nothing to export for that choice' });
    const file = await files.startExport(
      `paidmark-${kind}-${period ? `${period.from}-to-${period.to}` : today}.csv`,
      'csv',
    );
    await file.append(text);
    await file.share();
    showToast({ text: `Made a spreadsheet of ${countOf(rowCount, 'row')}` });
  }

  return (
    <>
      <Group role="radiogroup" aria-label="What to export">
        {SHEET_KINDS.map((value) => (
          <ChoiceRow
            key={value}
            role="radio"
            {...SHEETS[value]}
            isOn={value === kind}
            onPress={() => change({ kind: value })}
          />
        ))}
      </Group>
      <Chips label="Filters">
        <FilterChip
          label="All time"
          value={period && days.period(period)}
          onPick={() => pickPeriod(period).then((picked) => change({ period: picked }))}
          onClear={() => change({ period: undefined })}
        />
        <FilterChip
          label="All clients"
          value={client}
          onPick={() => pickClient(ledger).then((picked) => change({ client: picked }))}
          onClear={() => change({ client: undefined })}
        />
      </Chips>
      <Button
        icon="upload"
        label="Export CSV"
        onPress={() =>
          share().catch(() => showFailure('Couldn’t make the file. Free up some space and try again.'))
        }
      />
    </>
  );
}
