import { useState, type ReactNode } from 'react';
import { Footnote } from '@/components/form/FieldFrame';
import { Group } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Tile } from '@/components/ui/Tile';
import { readTableFile, type Table } from '@/domain/spreadsheets/table';
import { chooseFile } from '@/flows/chooseFile';
import { useGo } from '@/flows/useGo';
import { useShownLedger } from '@/flows/useShownLedger';
import { useStore } from '@/store/hooks';
import { ExportForm } from '../components/ExportForm';
import { ImportPreview } from '../components/ImportPreview';

export function SpreadsheetsScreen(): ReactNode {
  const go = useGo();
  const store = useStore();
  const ledger = useShownLedger();
  const [file, setFile] = useState<{ name: string; table: Table }>();
  if (file)
    return (
      <ImportPreview ledger={ledger} name={file.name} table={file.table} onBack={() => setFile(undefined)} />
    );

  return (
    <Screen title="Spreadsheets" onBack={go.back}>
      <Section title="Import">
        <Group>
          <Row
            leading={<Tile icon="download" tone="blue" />}
            title="Import dues from a CSV file"
            detail="You see a preview before anything is added"
            onPress={() => chooseFile(store, readTableFile).then(setFile)}
          />
        </Group>
        <Footnote>Each row needs a client or a project, an amount and a due date.</Footnote>
      </Section>
      <Section title="Export for your accountant">
        <ExportForm ledger={ledger} />
      </Section>
    </Screen>
  );
}
