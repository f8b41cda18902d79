import { useState, type ReactNode } from 'react';
import { Group } from '@/components/ui/Card';
import { ChipChoice } from '@/components/ui/Chip';
import { useFormats } from '@/components/ui/formats';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Caption } from '@/components/ui/Text';
import { Figures } from '@/components/ui/TwoSides';
import { activeYears, cashFlow, flowsIn, monthsView, weeksView, yearView } from '@/domain/summary/cashFlow';
import { useGo } from '@/flows/useGo';
import { useShownLedger } from '@/flows/useShownLedger';
import { FlowRows, useBarSheet } from '../components/BarSheet';
import { CashChart } from '../components/CashChart';
import { FLOW_LOOKS } from '../flowLooks';

type Span = 'weeks' | 'months' | number;

export function CashFlowScreen(): ReactNode {
  const go = useGo();
  const ledger = useShownLedger();
  const { money, days, today } = useFormats();
  const [span, setSpan] = useState<Span>('weeks');
  const view =
    span === 'weeks' ? weeksView(today, 12) : span === 'months' ? monthsView(today, 0, 12) : yearView(span);
  const { bars, total } = cashFlow(ledger, view, today);
  const withMoney = bars.filter((bar) => flowsIn(bar).length > 0);
  const showBar = useBarSheet(view.gathersOverdue);
  const spans = [
    { value: 'weeks' as Span, label: '12 weeks' },
    { value: 'months' as Span, label: '12 months' },
    ...activeYears(ledger, today).map((year) => ({ value: year, label: String(year) })),
  ];

  return (
    <Screen title="Cash flow" onBack={go.back}>
      <ChipChoice scrolls label="Time span" choices={spans} value={span} onChange={setSpan} />
      <CashChart bars={bars} gathersOverdue={view.gathersOverdue} />
      <Section title="Totals" aside={<Caption>{days.period(total.period)}</Caption>}>
        <FlowRows
          bar={total}
          gathersOverdue={view.gathersOverdue}
          onOpen={(params) => go.to('PaymentList', params)}
        />
      </Section>
      {withMoney.length > 0 && (
        <Section title={span === 'weeks' ? 'Week by week' : 'Month by month'}>
          <Group>
            {withMoney.map((bar) => (
              <Row
                key={bar.period.from}
                title={days.period(bar.period)}
                value={
                  <Figures>
                    {flowsIn(bar).map((flow) => (
                      <Caption
                        key={flow}
                        tone={FLOW_LOOKS[flow].tone}
                      >{`${money.format(bar[flow])} ${flow}`}</Caption>
                    ))}
                  </Figures>
                }
                trailing={null}
                onPress={() => showBar(bar)}
              />
            ))}
          </Group>
        </Section>
      )}
    </Screen>
  );
}
