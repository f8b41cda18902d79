import type { ReactNode } from 'react';
import { Figure } from '@/components/Figure';
import { Amount } from '@/components/ui/Amount';
import { Banner } from '@/components/ui/Banner';
import { Card, Group } from '@/components/ui/Card';
import { useFormats } from '@/components/ui/formats';
import { Columns } from '@/components/ui/layout';
import { Row } from '@/components/ui/Row';
import { Caption, Text } from '@/components/ui/Text';
import { Tile } from '@/components/ui/Tile';
import { Touch } from '@/components/ui/Touch';
import { daysBetween } from '@/domain/days/day';
import { monthAround, next30Days } from '@/domain/days/period';
import type { Dashboard } from '@/domain/summary/dashboard';
import { countOf, facts } from '@/domain/text/phrases';
import { useGo } from '@/flows/useGo';
import type { PaymentsParams } from '@/navigation/routes';
import { usePalette } from '@/theme/usePalette';

export function OutstandingCard({ dashboard }: { dashboard: Dashboard }): ReactNode {
  const go = useGo();
  const palette = usePalette();
  const { money, today } = useFormats();
  const { pipeline, cancelled } = dashboard.outstandingByStatus;
  const open = (params: PaymentsParams) => () => go.tab({ screen: 'Payments', params });

  return (
    <Card isLead gap={14} ground={palette.lead}>
      <Touch onPress={open({ only: 'open' })}>
        <Text type="strong" color={palette.onLead}>
          Outstanding
        </Text>
        <Amount type="hero" value={dashboard.outstanding} color={palette.onLead} share={0.97} />
        <Caption color={palette.onLead}>
          {facts(
            countOf(dashboard.openCount, 'open due'),
            pipeline > 0 && `${money.format(pipeline)} in the pipeline`,
            cancelled > 0 && `${money.format(cancelled)} on cancelled projects`,
          )}
        </Caption>
      </Touch>
      <Columns>
        <Figure
          isOnLead
          label="Received this month"
          amount={dashboard.receivedThisMonth}
          onPress={open({ segment: 'receipts', ...monthAround(today) })}
        />
        <Figure
          isOnLead
          label="Next 30 days"
          amount={dashboard.expectedInflow}
          onPress={open({ segment: 'due', ...next30Days(today) })}
        />
      </Columns>
      {dashboard.refundedThisMonth > 0 && (
        <Caption color={palette.onLead}>
          {money.format(dashboard.refundedThisMonth)} refunded this month
        </Caption>
      )}
    </Card>
  );
}

export function OverdueCard({
  dashboard: { overdue, overdueCount, overdueSince },
}: {
  dashboard: Dashboard;
}): ReactNode {
  const go = useGo();
  const { today } = useFormats();
  const open = (): void => go.tab({ screen: 'Payments', params: { segment: 'overdue' } });

  if (overdueCount === 0)
    return (
      <Group>
        <Row
          leading={<Tile icon="tick" tone="green" />}
          title="Nothing overdue"
          detail="No payment is late"
          onPress={open}
        />
      </Group>
    );
  const age = countOf(daysBetween(overdueSince, today), 'day');
  return (
    <Banner
      icon="alarm"
      tone="red"
      title="Overdue"
      detail={overdueCount > 1 ? `${overdueCount} dues, oldest ${age}` : `1 due, ${age} late`}
      value={<Amount type="figure" tone="red" value={overdue} share={0.42} />}
      onPress={open}
    />
  );
}
