import { HStack, Image, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  background,
  clipShape,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  layoutPriority,
  lineLimit,
  minimumScaleFactor,
  padding,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';
import type { WidgetRow, WidgetView } from '@/domain/widget/widgetView';
import type { WidgetColours } from './widgetColours';

/** The gallery draws the widget with no props at all. */
interface IosWidgetProps {
  small?: WidgetView;
  medium?: WidgetView;
  colours?: Record<'light' | 'dark', WidgetColours>;
}

/** Compiled to a string and run in the widget's own runtime, so it can use nothing from outside its body. */
export function iosWidget(props: IosWidgetProps, environment: WidgetEnvironment): ReactElement {
  'widget';
  const isSmall = environment.widgetFamily !== 'systemMedium';
  const view = isSmall ? props.small : props.medium;
  const colours = props.colours && props.colours[environment.colorScheme === 'dark' ? 'dark' : 'light'];
  if (!view || !colours) {
    return (
      <Text
        modifiers={[
          padding({ all: 14 }),
          containerBackground('clear', 'widget'),
          widgetURL('paidmark://dashboard'),
        ]}
      >
        Open app to refresh
      </Text>
    );
  }

  // A tinted home screen paints every opaque view in one colour, so there the grounds must be faint.
  const isTinted =
    environment.widgetRenderingMode === 'accented' || environment.widgetRenderingMode === 'vibrant';
  const groundOf = (colour: string, alpha: string): ReturnType<typeof padding> =>
    background(isTinted ? colour + alpha : colour);
  const fill = frame({ maxWidth: 1000, maxHeight: 1000, alignment: 'leading' });
  const root = (ground: string, inset: number): ReturnType<typeof padding>[] => [
    padding({ all: inset }),
    fill,
    groundOf(ground, '00'),
    containerBackground(ground, 'widget'),
    widgetURL(view.url),
  ];
  const line = (text: string, colour: string, priority: number): ReactElement => (
    <Text
      modifiers={[
        font({ size: 12, weight: 'medium' }),
        foregroundStyle(colour),
        lineLimit(1),
        layoutPriority(priority),
        minimumScaleFactor(priority > 0 ? 0.5 : 1),
      ]}
    >
      {text}
    </Text>
  );

  if (view.symbol) {
    const symbol = ({ add: 'plus', pro: 'crown', refresh: 'arrow.clockwise' } as const)[view.symbol];
    const tile = (
      <Image
        systemName={symbol}
        size={17}
        color={colours.onBrand}
        modifiers={[frame({ width: 44, height: 44 }), groundOf(colours.brand, '26'), clipShape('circle')]}
      />
    );
    const words = (
      <VStack alignment="leading" spacing={2}>
        <Text modifiers={[font({ size: 15, weight: 'bold' }), foregroundStyle(colours.text)]}>
          {view.headline}
        </Text>
        {view.caption ? [line(view.caption, colours.grey, 1)] : []}
      </VStack>
    );
    return isSmall ? (
      <VStack alignment="leading" modifiers={root(colours.card, 14)}>
        {tile}
        <Spacer />
        {words}
      </VStack>
    ) : (
      <HStack spacing={12} modifiers={root(colours.card, 20)}>
        {tile}
        {words}
      </HStack>
    );
  }

  const ink = isSmall ? colours.onLead : colours.text;
  const detailInk = (row: WidgetRow): string =>
    isSmall ? ink : row.mark === 'soon' ? colours.amber : row.mark === 'late' ? colours.red : ink;
  const drawRow = (row: WidgetRow, at: number): ReactElement => (
    <HStack key={at} spacing={5}>
      {row.mark === 'key'
        ? [<Image key="star" systemName="star.fill" size={10} color={isSmall ? ink : colours.star} />]
        : []}
      {line(row.text, ink, 0)}
      <Spacer minLength={0} />
      {line(row.detail, detailInk(row), 1)}
    </HStack>
  );
  const rows = view.rows.map(drawRow);
  const foot = view.foot.map((row, at) => drawRow(row, rows.length + at));
  const notice = view.notice ? [line(view.notice, isSmall ? ink : colours.grey, 1)] : [];
  const lead = [
    line(view.caption, colours.onLead, 1),
    <Text
      key="headline"
      modifiers={[
        font({ size: view.isAmount ? 23 : 17, weight: 'bold', design: 'rounded' }),
        foregroundStyle(colours.onLead),
        lineLimit(view.isAmount || isSmall ? 1 : 3),
        minimumScaleFactor(view.isAmount ? 0.3 : 0.85),
      ]}
    >
      {view.headline}
    </Text>,
  ];
  const pill = (view.pill ? [view.pill] : []).map((text) => (
    <HStack
      key="pill"
      spacing={4}
      modifiers={[
        padding({ horizontal: 8, vertical: 3 }),
        groundOf(colours.onBrand, '26'),
        clipShape('capsule'),
      ]}
    >
      <Image
        systemName={view.isAlarm ? 'exclamationmark.triangle' : 'checkmark'}
        size={10}
        color={colours.onBar}
      />
      {line(text, colours.onBar, 1)}
    </HStack>
  ));

  return isSmall ? (
    <VStack alignment="leading" spacing={1} modifiers={root(colours.lead, 12)}>
      {lead}
      {pill}
      <Spacer minLength={0} />
      {rows}
      {foot}
      {notice}
    </VStack>
  ) : (
    <HStack spacing={12} modifiers={root(colours.card, 8)}>
      <VStack
        alignment="leading"
        spacing={1}
        modifiers={[
          padding({ all: 12 }),
          fill,
          groundOf(colours.lead, '26'),
          clipShape('roundedRectangle', 16),
        ]}
      >
        {lead}
        <Spacer minLength={0} />
        {pill}
      </VStack>
      <VStack alignment="leading" spacing={3} modifiers={[padding({ vertical: 6, trailing: 8 }), fill]}>
        {rows}
        <Spacer minLength={0} />
        {foot}
        {notice}
      </VStack>
    </HStack>
  );
}
