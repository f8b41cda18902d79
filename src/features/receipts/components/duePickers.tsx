import { useState, type ReactNode } from 'react';
import { FilterChip } from '@/components/FilterChip';
import { openSheet, type Close } from '@/components/sheets/sheetStack';
import { Group } from '@/components/ui/Card';
import { Chips } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Row';
import { findBundle } from '@/domain/ledger/bundles';
import type { Ledger, Project } from '@/domain/ledger/types';
import { accountsOf, type Account } from '@/domain/payments/account';
import { openFirst } from '@/domain/payments/dueList';
import { bundlesMatching } from '@/domain/payments/paymentFilter';
import { DueSheet } from '@/flows/pickers/pickDue';
import { pickProject } from '@/flows/pickers/pickProject';
import { GAP } from '@/theme/shape';

/** Resolves to the due that the money pays, or to the project that gets a new due for it. */
export function pickPaidDue(
  ledger: Ledger,
  projectId: string | undefined,
): Promise<Account | Project | undefined> {
  return openSheet((close) => (
    <PaidDueSheet ledger={ledger} start={findBundle(ledger, projectId)?.project} close={close} />
  ));
}

export function pickMoreDues(open: readonly Account[]): Promise<readonly Account[] | undefined> {
  return openSheet((close) => (
    <DueSheet
      title="What else does it pay?"
      accounts={open}
      onPick={(account) => close([account])}
      close={close}
      header={<Shortcut title={`All ${open.length} open dues`} onPress={() => close(open)} />}
    />
  ));
}

function Shortcut(row: { title: string; onPress(): void }): ReactNode {
  return (
    <Group style={{ marginBottom: GAP }}>
      <Row isSlim icon="add" tone="green" trailing={null} {...row} />
    </Group>
  );
}

function PaidDueSheet({
  ledger,
  start,
  close,
}: {
  ledger: Ledger;
  start?: Project;
  close: Close<Account | Project>;
}): ReactNode {
  const [project, setProject] = useState(start);
  const accounts = bundlesMatching(ledger, { projectId: project?.id })
    .flatMap((bundle) => accountsOf(bundle).all)
    .sort(openFirst);

  async function makeNew(): Promise<void> {
    const owner =
      project ?? (ledger.bundles.length === 1 ? ledger.bundles[0]?.project : await pickProject(ledger));
    if (owner) close(owner);
  }

  return (
    <DueSheet
      title="Which due does it pay?"
      accounts={accounts}
      onPick={close}
      close={close}
      controls={
        <Chips label="Filters">
          <FilterChip
            label="All projects"
            value={project?.name}
            onPick={() => pickProject(ledger).then(setProject)}
            onClear={() => setProject(undefined)}
          />
        </Chips>
      }
      header={<Shortcut title="New due for this payment" onPress={makeNew} />}
    />
  );
}
