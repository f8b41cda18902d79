import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line, Polyline } from 'react-native-svg';
import { Key } from '@/components/Key';
import { Card } from '@/components/ui/Card';
import { useFormats } from '@/components/ui/formats';
import { Inline } from '@/components/ui/layout';
import { Caption, Text } from '@/components/ui/Text';
import type { Bundle } from '@/domain/ledger/types';
import { progressCurve, type CurvePoint } from '@/domain/projects/progressCurve';
import { usePalette } from '@/theme/usePalette';
import { useRoom } from '@/theme/useRoom';

const HEIGHT = 150;
const AXIS = 38;
const EDGE = 8;
const LEVELS = [100, 50, 0];

export function ProgressPlot({ bundle }: { bundle: Bundle }): ReactNode {
  const palette = usePalette();
  const { days, today } = useFormats();
  const width = useRoom().inner - AXIS;
  const { first, last, actual, planned } = progressCurve(bundle, today);
  const x = (time: number): number => EDGE + time * (width - 2 * EDGE);
  const y = (progress: number): number => EDGE + (1 - progress / 100) * (HEIGHT - 2 * EDGE);
  const pointsOf = (curve: CurvePoint[]): string =>
    curve.map(({ time, progress }) => `${x(time)},${y(progress)}`).join(' ');
  const steps = bundle.progressChanges.map(({ day, to }) => `${to}% on ${days.short(day)}`).join(', ');

  return (
    <Card>
      <Inline wrap gap={14}>
        <Key label="Progress" style={{ backgroundColor: palette.brand }} />
        {planned.length > 0 && (
          <Key label="Even pace to the deadline" style={{ height: 2, backgroundColor: palette.grey }} />
        )}
      </Inline>
      <Inline
        gap={0}
        accessible
        role="img"
        aria-label={`Progress over time: ${steps || `${bundle.project.progress}% throughout`}`}
      >
        <View style={{ width: AXIS, height: HEIGHT, justifyContent: 'space-between' }}>
          {LEVELS.map((level) => (
            <Text key={level} type="axis" tone="grey" allowFontScaling={false}>
              {level}%
            </Text>
          ))}
        </View>
        <Svg width={width} height={HEIGHT}>
          {LEVELS.map((level) => (
            <Line key={level} x1={0} x2={width} y1={y(level)} y2={y(level)} stroke={palette.inset} />
          ))}
          {planned.length > 0 && (
            <Polyline
              points={pointsOf(planned)}
              fill="none"
              stroke={palette.grey}
              strokeWidth={1.5}
              strokeDasharray="4 5"
            />
          )}
          <Polyline
            points={pointsOf(actual)}
            fill="none"
            stroke={palette.brand}
            strokeWidth={3}
            strokeLinejoin="round"
            strokeLinecap="round"
          />
          {actual.slice(1).map(({ time, progress }, at) => (
            <Circle
              key={at}
              cx={x(time)}
              cy={y(progress)}
              r={4}
              fill={palette.card}
              stroke={palette.brand}
              strokeWidth={2.5}
            />
          ))}
        </Svg>
      </Inline>
      <Inline spread wrap style={{ paddingLeft: AXIS }}>
        <Caption>{days.short(first)}</Caption>
        <Caption>{days.short(last)}</Caption>
      </Inline>
    </Card>
  );
}
