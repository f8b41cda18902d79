import type { ReactNode } from 'react';
import { Sheet } from '@/components/sheets/Sheet';
import { openSheet } from '@/components/sheets/sheetStack';
import { Amount } from '@/components/ui/Amount';
import { Group } from '@/components/ui/Card';
import { useFormats, type Formats } from '@/components/ui/formats';
import { Row } from '@/components/ui/Row';
import { Tile } from '@/components/ui/Tile';
import { FLOWS, LISTED_FLOWS, type CashBar } from '@/domain/summary/cashFlow';
import { capitalise } from '@/domain/text/phrases';
import { useGo } from '@/flows/useGo';
import type { PaymentsParams } from '@/navigation/routes';
import { FLOW_LOOKS } from '../flowLooks';

export function describeBar(bar: CashBar, { money, days }: Formats): string {
  return `${days.period(bar.period)}: ${FLOWS.map((flow) => `${flow} ${money.format(bar[flow])}`).join(', ')}`;
}

interface FlowRowsProps {
  bar: CashBar;
  gathersOverdue: boolean;
  onOpen(params: PaymentsParams): void;
}

/** A bar's figures. Each opens the rows that add up to it. */
export function FlowRows({ bar, gathersOverdue, onOpen }: FlowRowsProps): ReactNode {
  const flows = bar.refunded > 0 ? LISTED_FLOWS : FLOWS;
  return (
    <Group>
      {flows.map((flow) => {
        const { icon, tone, segment } = FLOW_LOOKS[flow];
        const period = flow === 'overdue' && gathersOverdue ? undefined : bar.period;
        return (
          <Row
            key={flow}
            leading={<Tile icon={icon} tone={tone} />}
            title={capitalise(flow)}
            value={<Amount value={bar[flow]} share={0.36} tone={bar[flow] > 0 ? undefined : 'grey'} />}
            onPress={bar[flow] > 0 ? () => onOpen({ segment, ...period }) : undefined}
          />
        );
      })}
    </Group>
  );
}

export function useBarSheet(gathersOverdue: boolean): (bar: CashBar) => Promise<void> {
  const go = useGo();
  const { days } = useFormats();
  return async (bar) => {
    const params = await openSheet<PaymentsParams>((close) => (
      <Sheet title={days.period(bar.period)} close={close}>
        <FlowRows bar={bar} gathersOverdue={gathersOverdue} onOpen={close} />
      </Sheet>
    ));
    if (params) go.to('PaymentList', params);
  };
}
