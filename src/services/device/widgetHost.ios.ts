import { createWidget } from 'expo-widgets';
import { viewChanges, widgetView } from '@/domain/widget/widgetView';
import { iosWidget } from '@/widgets/iosWidget';
import { WIDGET_COLOURS } from '@/widgets/widgetColours';
import type { WidgetHost } from '../WidgetHost';

export function createWidgetHost(): WidgetHost {
  const widget = createWidget('PaidmarkWidget', iosWidget);
  return {
    // The widget cannot run the app's code, so it gets a finished view for each moment that one changes.
    publish: async (snapshot) =>
      widget.updateTimeline(
        viewChanges(snapshot).map((date) => ({
          date,
          props: {
            small: widgetView(snapshot, 'small', date),
            medium: widgetView(snapshot, 'medium', date),
            colours: WIDGET_COLOURS,
          },
        })),
      ),
  };
}
