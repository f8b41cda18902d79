import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import { Key } from '@/components/Key';
import { Card } from '@/components/ui/Card';
import { Dormant } from '@/components/ui/Dormant';
import { useFormats } from '@/components/ui/formats';
import { Inline } from '@/components/ui/layout';
import { Caption, Text } from '@/components/ui/Text';
import { Touch } from '@/components/ui/Touch';
import { daysBetween } from '@/domain/days/day';
import { isWithin } from '@/domain/days/period';
import { FLOWS, type CashBar, type Flow } from '@/domain/summary/cashFlow';
import { capitalise } from '@/domain/text/phrases';
import { TARGET } from '@/theme/shape';
import { FONTS } from '@/theme/type';
import { usePalette } from '@/theme/usePalette';
import { useRoom } from '@/theme/useRoom';
import { chartScale } from '../chartScale';
import { describeBar, useBarSheet } from './BarSheet';

const HEIGHT = 120;
const AXIS = 36;
const LABEL = 16;
/** Of the chart's height, so that a small sum beside a huge one can still be seen. */
const LEAST_SHARE = 0.04;

export function CashChart({
  bars,
  gathersOverdue,
}: {
  bars: readonly CashBar[];
  gathersOverdue: boolean;
}): ReactNode {
  const palette = usePalette();
  const formats = useFormats();
  const showBar = useBarSheet(gathersOverdue);
  const { money, days, today } = formats;
  const width = useRoom().inner - AXIS;
  const column = width / bars.length;
  const barWidth = Math.min(column * 0.62, 34);

  const highest = Math.max(...bars.map(({ received, overdue, expected }) => received + overdue + expected));
  const { top, labels } = chartScale(highest, money);
  const looks: Record<Flow, ViewStyle> = {
    received: { backgroundColor: palette.brand },
    overdue: { backgroundColor: palette.red },
    expected: {
      backgroundColor: palette.wash.green,
      borderColor: palette.green,
      borderWidth: 1,
      borderStyle: 'dashed',
    },
  };
  const stackData = bars.map((bar) => ({
    stacks: FLOWS.map((flow) => ({
      value: bar[flow] > 0 ? Math.max(bar[flow] / top, LEAST_SHARE) * 100 : 0,
      color: 'transparent',
      innerBarComponent: () =>
        bar[flow] > 0 && <View style={[styles.segment, { borderRadius: barWidth / 4 }, looks[flow]]} />,
    })),
  }));

  const isWeekly = bars.some(({ period }) => daysBetween(period.from, period.to) < 7);
  const labelEvery = Math.ceil((isWeekly ? 54 : 34) / column);

  return (
    <Card gap={14}>
      <Inline wrap gap={14}>
        {FLOWS.map((flow) => (
          <Key key={flow} label={capitalise(flow)} style={looks[flow]} />
        ))}
      </Inline>
      <View style={styles.plot}>
        <View aria-hidden style={styles.levels}>
          {labels.map((label) => (
            <Inline key={label} gap={0}>
              <Text type="axis" tone="grey" allowFontScaling={false} style={{ width: AXIS }}>
                {highest > 0 ? label : ' '}
              </Text>
              <View style={[styles.rule, { backgroundColor: palette.inset }]} />
            </Inline>
          ))}
        </View>
        <View style={[styles.bars, { width, paddingLeft: (column - barWidth) / 2 }]}>
          <Dormant when>
            <BarChart
              stackData={stackData}
              width={width}
              height={HEIGHT}
              maxValue={100}
              noOfSections={2}
              barWidth={barWidth}
              spacing={column - barWidth}
              initialSpacing={0}
              endSpacing={0}
              yAxisLabelWidth={0}
              yAxisThickness={0}
              xAxisThickness={0}
              yAxisExtraHeight={LABEL / 2}
              hideAxesAndRules
              disableScroll
              disablePress
            />
          </Dormant>
        </View>
        {highest === 0 && (
          <Caption align="center" style={styles.nothing}>
            No money in this period
          </Caption>
        )}
        <View style={styles.columns}>
          {bars.map((bar, at) => {
            const isNow = isWithin(today, bar.period);
            return (
              <Touch
                key={bar.period.from}
                aria-label={describeBar(bar, formats)}
                onPress={() => showBar(bar)}
                style={[styles.column, { width: column, minWidth: Math.min(column, TARGET) }]}
              >
                {at % labelEvery === 0 && (
                  <Text
                    type="axis"
                    align="center"
                    tone={isNow ? undefined : 'grey'}
                    allowFontScaling={false}
                    style={[styles.label, isNow && { fontFamily: FONTS.bold }]}
                  >
                    {days.styled(bar.period.from, isWeekly ? 'dayAndMonth' : 'shortMonth')}
                  </Text>
                )}
              </Touch>
            );
          })}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  plot: { height: HEIGHT + LABEL + 18 },
  levels: { height: HEIGHT + LABEL, justifyContent: 'space-between' },
  rule: { flex: 1, height: 1 },
  bars: { position: 'absolute', left: AXIS, top: 0, height: HEIGHT + LABEL, overflow: 'hidden' },
  segment: { flex: 1, marginTop: 1.5 },
  nothing: { position: 'absolute', top: HEIGHT / 4, left: AXIS, right: 0 },
  columns: { position: 'absolute', left: AXIS, top: 0, bottom: 0, flexDirection: 'row' },
  column: { justifyContent: 'flex-end', alignItems: 'center' },
  label: { width: 64, maxWidth: 64, flexShrink: 0, pointerEvents: 'none' },
});
