import type { ReactNode } from 'react';
import { cancelledMark, RecordButton } from '@/components/DueRow';
import { Amount } from '@/components/ui/Amount';
import { Group } from '@/components/ui/Card';
import { useFormats } from '@/components/ui/formats';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Tile } from '@/components/ui/Tile';
import type { Account } from '@/domain/payments/account';
import { capitalise, facts } from '@/domain/text/phrases';
import { useGo } from '@/flows/useGo';

export function LargestDues({ accounts }: { accounts: readonly Account[] }): ReactNode {
  const go = useGo();
  const { days } = useFormats();
  const seeAll = {
    label: 'See all',
    name: 'See all largest dues',
    onPress: () => go.tab({ screen: 'Payments', params: { only: 'largest' } }),
  };

  return (
    <Section title="Largest dues" action={accounts.length > 0 ? seeAll : undefined}>
      <Group>
        {accounts.map((account) => {
          const { due, project, balance } = account;
          return (
            <Row
              key={due.id}
              title={due.label}
              detail={facts(
                capitalise(cancelledMark(account) || ''),
                project.client ?? project.name,
                days.short(due.dueDate),
              )}
              lines={2}
              value={<Amount value={balance} share={0.4} />}
              action={<RecordButton account={account} onRecord={go.dueActions.onRecord} />}
              onPress={() => go.dueActions.onOpen(due.id)}
            />
          );
        })}
        {accounts.length === 0 && (
          <Row
            leading={<Tile icon="wallet" tone="grey" />}
            title="No open dues"
            detail="The three largest balances show here."
          />
        )}
      </Group>
    </Section>
  );
}
