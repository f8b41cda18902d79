import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeView, type WidgetRow, type WidgetSize, type WidgetView } from '@/domain/widget/widgetView';
import { RADIUS } from '@/theme/shape';
import { sizeToFit } from '@/theme/sizeToFit';
import { usePalette } from '@/theme/usePalette';
import { useRoom } from '@/theme/useRoom';
import { Icon } from './ui/Icon';
import { Inline, Stack } from './ui/layout';
import { Text, type TextProps } from './ui/Text';

const SIDE = 170;
const MEDIUM = { least: 326, most: 358 };
const SYMBOLS = { add: 'add', pro: 'crown', refresh: 'refresh' } as const;

interface PartProps {
  view: WidgetView;
  isSmall: boolean;
  width: number;
}

/** The home-screen widget as the app draws it, from the same view that the real ones get. */
export function WidgetPreview({ view, size }: { view: WidgetView; size: WidgetSize }): ReactNode {
  const palette = usePalette();
  const { inner } = useRoom();
  const isSmall = size === 'small';
  // On a narrow screen the picture shrinks, so that it cuts no more words than a real widget does.
  const scale = Math.min(inner / MEDIUM.least, 1);
  const width = isSmall ? SIDE : Math.min(inner / scale, MEDIUM.most);
  const part = { view, isSmall };

  return (
    <View
      accessible
      role="img"
      aria-label={`${isSmall ? 'Small' : 'Medium'} widget: ${describeView(view)}`}
      style={[
        styles.widget,
        { transform: [{ scale }], marginRight: width * (scale - 1), marginBottom: SIDE * (scale - 1) },
        { width, backgroundColor: isSmall && !view.symbol ? palette.lead : palette.card },
      ]}
    >
      {view.symbol ? (
        <View style={isSmall ? styles.smallMessage : styles.mediumMessage}>
          <View style={[styles.symbol, { backgroundColor: palette.brand }]}>
            <Icon name={SYMBOLS[view.symbol]} color={palette.onBrand} />
          </View>
          <Stack gap={2} fill={!isSmall}>
            <Words type="heading" size={15} lines={2}>
              {view.headline}
            </Words>
            {view.caption ? <Words tone="grey">{view.caption}</Words> : null}
          </Stack>
        </View>
      ) : isSmall ? (
        <Stack fill gap={0} style={styles.padded}>
          <Lead {...part} width={width - 24} />
          <Rows {...part} width={width - 24} />
        </Stack>
      ) : (
        <Inline fill gap={12} style={styles.halves}>
          <Stack fill gap={0} style={[styles.padded, styles.leadHalf, { backgroundColor: palette.lead }]}>
            <Lead {...part} width={width / 2 - 34} />
          </Stack>
          <Stack fill gap={2} style={styles.rowsHalf}>
            <Rows {...part} width={width / 2 - 34} />
          </Stack>
        </Inline>
      )}
    </View>
  );
}

/** A widget's text has a fixed size. */
function Words({ size = 12, ...text }: TextProps & { size?: number }): ReactNode {
  return (
    <Text
      lines={1}
      allowFontScaling={false}
      {...text}
      style={[{ fontSize: size, lineHeight: size * 1.35 }, text.style]}
    />
  );
}

function Lead({ view, isSmall, width }: PartProps): ReactNode {
  const palette = usePalette();
  return (
    <Stack fill gap={2} align="flex-start">
      <Stack fill={!isSmall} gap={0} style={styles.stretch}>
        <Words color={palette.onLead}>{view.caption}</Words>
        <Words
          type="title"
          color={palette.onLead}
          lines={isSmall ? 1 : 2}
          size={view.isAmount ? sizeToFit(view.headline, 23, width) : 17}
        >
          {view.headline}
        </Words>
      </Stack>
      {view.pill ? (
        <Inline gap={4} style={[styles.pill, { backgroundColor: palette.onBrand }]}>
          <Icon name={view.isAlarm ? 'alarm' : 'tick'} size={13} color={palette.onBar} />
          <Words type="badge" color={palette.onBar}>
            {view.pill}
          </Words>
        </Inline>
      ) : null}
    </Stack>
  );
}

function Rows({ view, isSmall, width }: PartProps): ReactNode {
  const palette = usePalette();
  const color = isSmall ? palette.onLead : undefined;
  const drawRow = ({ text, detail, mark }: WidgetRow, at: number): ReactNode => (
    <Inline key={at} gap={5}>
      {mark === 'key' && <Icon name="star" size={12} isFilled color={color ?? palette.star} />}
      <Words fill color={color}>
        {text}
      </Words>
      <Words
        color={color}
        tone={mark === 'soon' ? 'amber' : mark === 'late' ? 'red' : undefined}
        size={sizeToFit(detail, 12, width * 0.7)}
        style={styles.whole}
      >
        {detail}
      </Words>
    </Inline>
  );
  return (
    <>
      {view.rows.map(drawRow)}
      {!isSmall && <View style={styles.spring} />}
      {view.foot.map(drawRow)}
      {view.notice ? (
        <Words tone="grey" color={color}>
          {view.notice}
        </Words>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  widget: { height: SIDE, borderRadius: RADIUS.lead, overflow: 'hidden', transformOrigin: 'top left' },
  padded: { padding: 12 },
  halves: { padding: 8, alignItems: 'stretch' },
  leadHalf: { borderRadius: RADIUS.tile },
  rowsHalf: { paddingVertical: 6, paddingRight: 8 },
  smallMessage: { flex: 1, padding: 14, justifyContent: 'space-between' },
  mediumMessage: { flex: 1, padding: 20, gap: 12, flexDirection: 'row', alignItems: 'center' },
  symbol: { width: 44, height: 44, borderRadius: 22, alignItems: 'center', justifyContent: 'center' },
  pill: { paddingHorizontal: 8, paddingVertical: 3, borderRadius: RADIUS.pill },
  spring: { flex: 1 },
  stretch: { alignSelf: 'stretch' },
  whole: { flexShrink: 0 },
});
