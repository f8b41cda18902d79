import type { ReactNode } from 'react';
import { Group } from '@/components/ui/Card';
import { useFormats } from '@/components/ui/formats';
import { Row } from '@/components/ui/Row';
import { Tile } from '@/components/ui/Tile';
import type { KnockOn } from '@/domain/ledger/questions';

export function KnockOns({ knockOns }: { knockOns: readonly KnockOn[] }): ReactNode {
  const { money } = useFormats();
  if (knockOns.length === 0) return null;
  return (
    <Group>
      {knockOns.map(({ before, after }) => {
        const figure = before.balance === after.balance ? 'credit' : 'balance';
        const detail = `${after.project.name} · its ${figure} goes from ${money.format(before[figure])} to ${money.format(after[figure])}`;
        return (
          <Row
            key={after.due.id}
            leading={<Tile icon="transfer" tone="blue" />}
            title={after.due.label}
            detail={detail}
          />
        );
      })}
    </Group>
  );
}
