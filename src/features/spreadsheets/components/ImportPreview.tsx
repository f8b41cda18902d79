import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { useFormats } from '@/components/ui/formats';
import { Screen } from '@/components/ui/Screen';
import type { Ledger, ProjectStatus } from '@/domain/ledger/types';
import { assumptionsOf } from '@/domain/spreadsheets/assumptions';
import { importDues } from '@/domain/spreadsheets/importDues';
import { planImport } from '@/domain/spreadsheets/importPlan';
import { decideReading, NO_ANSWERS } from '@/domain/spreadsheets/reading';
import type { Table } from '@/domain/spreadsheets/table';
import { countOf } from '@/domain/text/phrases';
import { useEditor } from '@/flows/useEditor';
import { useGo } from '@/flows/useGo';
import { ColumnMatches } from './ColumnMatches';
import { Doubts } from './Doubts';
import { NewProjects, PlanSummary } from './PlanSummary';

interface ImportPreviewProps {
  ledger: Ledger;
  name: string;
  table: Table;
  onBack(): void;
}

export function ImportPreview({ ledger, name, table, onBack }: ImportPreviewProps): ReactNode {
  const go = useGo();
  const formats = useFormats();
  const [answers, setAnswers] = useState(NO_ANSWERS);
  const [statuses, setStatuses] = useState<ReadonlyMap<string, ProjectStatus>>(new Map());
  const save = useEditor(answers !== NO_ANSWERS || statuses.size > 0);

  const reading = decideReading(table, answers, formats);
  const plan = reading.doubts.every(({ isAnswered }) => isAnswered)
    ? planImport(ledger, table, reading, formats)
    : undefined;
  const dues = countOf(plan?.rows.length ?? 0, 'due');
  const leavesOut = plan?.leftOut.length ? `, leave out ${plan.leftOut.length}` : '';

  return (
    <Screen
      title="Import preview"
      caption={name}
      onBack={onBack}
      footer={
        plan &&
        plan.rows.length > 0 && (
          <Button
            label={`Import ${dues}${leavesOut}`}
            onPress={() =>
              save(importDues(plan, statuses), `Imported ${dues}`, () => go.tab({ screen: 'Dashboard' }))
            }
          />
        )
      }
    >
      <Doubts table={table} doubts={reading.doubts} answers={answers} onChange={setAnswers} />
      {plan && <PlanSummary plan={plan} assumptions={assumptionsOf(table, reading, plan, formats)} />}
      <ColumnMatches table={table} columns={reading.columns} answers={answers} onChange={setAnswers} />
      {plan && <NewProjects plan={plan} statuses={statuses} onChange={setStatuses} />}
    </Screen>
  );
}
