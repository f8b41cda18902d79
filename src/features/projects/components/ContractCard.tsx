import type { ReactNode } from 'react';
import { Key } from '@/components/Key';
import { Amount } from '@/components/ui/Amount';
import { Link } from '@/components/ui/Button';
import { Card, Rule } from '@/components/ui/Card';
import { useFormats } from '@/components/ui/formats';
import { Inline, Stack } from '@/components/ui/layout';
import { Meter } from '@/components/ui/Meter';
import { Caption } from '@/components/ui/Text';
import type { Bundle } from '@/domain/ledger/types';
import { contractFigures } from '@/domain/projects/contract';
import { usePalette } from '@/theme/usePalette';

export function ContractCard({ bundle, onPlan }: { bundle: Bundle; onPlan(): void }): ReactNode {
  const palette = usePalette();
  const { money, today } = useFormats();
  const figures = contractFigures(bundle, today);
  const { contractValue } = bundle.project;
  const parts = [
    {
      label: figures.refunded > 0 ? 'Received, less refunds' : 'Received',
      size: figures.received - figures.refunded,
      color: palette.brand,
    },
    { label: 'Overdue', size: figures.overdue, color: palette.red },
    { label: 'To come', size: figures.toCome, color: palette.grey },
  ];
  const remarks = [
    { label: 'Credit', amount: figures.credit, tone: 'blue' as const },
    { label: 'Refunded', amount: figures.refunded },
    { label: 'Tax, fees and amounts let go', amount: figures.deducted },
    { label: 'Over contract', amount: figures.overContract },
    { label: 'No due yet', amount: figures.noDueYet },
  ].filter(({ amount }) => amount > 0);

  return (
    <Card isLead role="group" aria-label="Money">
      <Stack gap={0}>
        <Caption>Balance</Caption>
        <Inline spread wrap>
          <Amount type="large" value={figures.balance} share={0.95} />
          {contractValue ? <Caption>of a {money.format(contractValue)} contract</Caption> : null}
        </Inline>
      </Stack>
      <Meter height={12} parts={parts} rest={figures.noDueYet} />
      <Inline wrap style={{ rowGap: 8 }}>
        {parts.map(({ label, size, color }) => (
          <Stack key={label} gap={0} style={{ flexGrow: 1, minWidth: '30%' }}>
            <Key label={label} style={{ backgroundColor: color }} />
            <Amount value={size} share={0.47} />
          </Stack>
        ))}
      </Inline>
      {remarks.length > 0 && (
        <>
          <Rule />
          <Inline spread wrap style={figures.noDueYet > 0 && remarks.length === 1 && { marginVertical: -8 }}>
            <Stack gap={2} style={{ flexShrink: 1 }}>
              {remarks.map(({ label, amount, tone }) => (
                <Caption key={label} tone={tone}>{`${label}: ${money.format(amount)}`}</Caption>
              ))}
            </Stack>
            {figures.noDueYet > 0 && <Link label="Plan it" onPress={onPlan} />}
          </Inline>
        </>
      )}
    </Card>
  );
}
