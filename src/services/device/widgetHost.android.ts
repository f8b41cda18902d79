import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetInfo,
  type WidgetRepresentation,
} from 'react-native-android-widget';
import { androidWidget } from '@/widgets/androidWidget';
import type { WidgetHost } from '../WidgetHost';
import { storedView, storeSnapshot } from './storedSnapshot';

const SMALL = 'PaidmarkSmall';
const MEDIUM = 'PaidmarkMedium';

export function createWidgetHost(space: string): WidgetHost {
  const draw = async (info: WidgetInfo): Promise<WidgetRepresentation> => {
    const size = info.widgetName === MEDIUM ? 'medium' : 'small';
    return androidWidget(await storedView(space, size), size, info);
  };
  // Android runs this without the app's screens: when a widget is added or resized, and every 30 minutes.
  registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) => renderWidget(await draw(widgetInfo)));

  return {
    async publish(snapshot) {
      await storeSnapshot(space, snapshot);
      await Promise.all(
        [SMALL, MEDIUM].map((widgetName) => requestWidgetUpdate({ widgetName, renderWidget: draw })),
      );
    },
  };
}
