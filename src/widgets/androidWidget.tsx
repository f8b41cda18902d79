// The library calls these functions outside React, where the compiler's hooks would crash.
'use no memo';

import type { ReactElement } from 'react';
import {
  FlexWidget,
  SvgWidget,
  TextWidget,
  type FlexWidgetStyle,
  type WidgetInfo,
  type WidgetRepresentation,
} from 'react-native-android-widget';
import { describeView, type WidgetRow, type WidgetSize, type WidgetView } from '@/domain/widget/widgetView';
import { sizeToFit } from '@/theme/sizeToFit';
import { androidIcon, type AndroidIcon } from './androidIcon';
import { WIDGET_COLOURS, type WidgetColours } from './widgetColours';

interface Scene {
  view: WidgetView;
  colours: WidgetColours;
  isSmall: boolean;
  /** Of a line of text. */
  width: number;
  /** Below 1 where the launcher's cell is too short for the text at its full size. */
  scale: number;
}

type Colour = WidgetColours['text'];

const PADDING = 24;
const ACROSS: FlexWidgetStyle = { flexDirection: 'row', alignItems: 'center' };
const spring = <FlexWidget style={{ flex: 1 }} />;

export function androidWidget(
  view: WidgetView,
  size: WidgetSize,
  { width, height }: Pick<WidgetInfo, 'width' | 'height'>,
): WidgetRepresentation {
  const scale = Math.min(Math.max((height - PADDING) / (view.notice ? 146 : 130), 0.7), 1);
  const draw = (colours: WidgetColours): ReactElement =>
    (view.symbol ? message : figures)({
      view,
      colours,
      isSmall: size === 'small',
      width: Math.max((size === 'small' ? width : width / 2 - 8) - PADDING, 80),
      scale,
    });
  return { light: draw(WIDGET_COLOURS.light), dark: draw(WIDGET_COLOURS.dark) };
}

function frame({ view }: Scene, style: FlexWidgetStyle, children: ReactElement[]): ReactElement {
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: view.url }}
      accessibilityLabel={describeView(view)}
      style={{ width: 'match_parent', height: 'match_parent', borderRadius: 24, ...style }}
    >
      {children}
    </FlexWidget>
  );
}

function line(text: string, color: Colour, scale: number): ReactElement {
  return (
    <TextWidget
      text={text}
      maxLines={1}
      truncate="END"
      allowFontScaling={false}
      style={{ fontSize: Math.floor(12 * scale), fontFamily: 'PlusJakartaSans_500Medium', color }}
    />
  );
}

function icon(name: AndroidIcon, colour: Colour, size: number, marginRight: number): ReactElement {
  return <SvgWidget svg={androidIcon(name, colour)} style={{ width: size, height: size, marginRight }} />;
}

function message(scene: Scene): ReactElement {
  const { view, colours, isSmall, scale } = scene;
  const tile = (
    <FlexWidget
      style={{
        width: 44,
        height: 44,
        borderRadius: 22,
        marginRight: 12,
        backgroundColor: colours.brand,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      {icon(view.symbol || 'refresh', colours.onBrand, 22, 0)}
    </FlexWidget>
  );
  const words = (
    <FlexWidget>
      <TextWidget
        text={view.headline}
        allowFontScaling={false}
        style={{ fontSize: 15, fontFamily: 'PlusJakartaSans_700Bold', color: colours.text }}
      />
      {view.caption ? line(view.caption, colours.grey, scale) : null}
    </FlexWidget>
  );
  return isSmall
    ? frame(scene, { padding: 14, backgroundColor: colours.card }, [tile, spring, words])
    : frame(scene, { ...ACROSS, padding: 20, backgroundColor: colours.card }, [tile, words]);
}

function figures(scene: Scene): ReactElement {
  const { view, colours, isSmall, scale } = scene;
  const notice = view.notice ? [line(view.notice, isSmall ? colours.onLead : colours.grey, scale)] : [];
  if (isSmall)
    return frame(scene, { padding: 12, backgroundColor: colours.lead }, [
      ...lead(scene),
      ...pill(scene),
      spring,
      ...rows(scene, [...view.rows, ...view.foot]),
      ...notice,
    ]);

  const half = (style: FlexWidgetStyle, children: ReactElement[]): ReactElement => (
    <FlexWidget style={{ flex: 1, width: 0, height: 'match_parent', ...style }}>{children}</FlexWidget>
  );
  return frame(scene, { flexDirection: 'row', padding: 8, backgroundColor: colours.card }, [
    half({ padding: 12, borderRadius: 16, backgroundColor: colours.lead }, [
      ...lead(scene),
      spring,
      ...pill(scene),
    ]),
    half({ paddingVertical: 6, paddingLeft: 12, paddingRight: 8 }, [
      ...rows(scene, view.rows),
      spring,
      ...rows(scene, view.foot),
      ...notice,
    ]),
  ]);
}

function lead({ view, colours, isSmall, width, scale }: Scene): ReactElement[] {
  const fontSize = view.isAmount
    ? Math.floor(sizeToFit(view.headline, 23 * scale, width))
    : Math.floor(17 * scale);
  const headline = (
    <TextWidget
      text={view.headline}
      maxLines={view.isAmount || isSmall ? 1 : 2}
      truncate="END"
      allowFontScaling={false}
      style={{ fontSize, fontFamily: 'MuseoModerno_700Bold', color: colours.onLead }}
    />
  );
  return [line(view.caption, colours.onLead, scale), headline];
}

function pill({ view, colours, scale }: Scene): ReactElement[] {
  if (!view.pill) return [];
  return [
    <FlexWidget
      key="pill"
      style={{
        ...ACROSS,
        paddingHorizontal: 8,
        paddingVertical: 2,
        borderRadius: 12,
        backgroundColor: colours.onBrand,
      }}
    >
      {icon(view.isAlarm ? 'alarm' : 'calm', colours.onBar, 13, 4)}
      {line(view.pill, colours.onBar, scale)}
    </FlexWidget>,
  ];
}

function rows({ colours, isSmall, width, scale }: Scene, items: readonly WidgetRow[]): ReactElement[] {
  const ink = isSmall ? colours.onLead : colours.text;
  const marks = { none: ink, key: ink, soon: colours.amber, late: colours.red };
  return items.map(({ text, detail, mark }, at) => (
    <FlexWidget key={at} style={{ ...ACROSS, width: 'match_parent' }}>
      {mark === 'key' ? icon('key', isSmall ? ink : colours.star, 12, 5) : null}
      <FlexWidget style={{ flex: 1, width: 0, marginRight: 6 }}>{line(text, ink, scale)}</FlexWidget>
      {line(detail, isSmall ? ink : marks[mark], sizeToFit(detail, 12 * scale, width * 0.7) / 12)}
    </FlexWidget>
  ));
}
