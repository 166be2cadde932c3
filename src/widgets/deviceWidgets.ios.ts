import { createWidget } from 'expo-widgets';

import { createWidgetTimeline } from '@/domain/widgetSnapshot';
import type { WidgetPublisher } from '@/services/widgetPublisher';

import { IosProgressWidget } from './ios/IosProgressWidget';
import { createIosWidgetProps } from './ios/iosWidgetProps';

/** The name that plugins/withProgressWidgets.ts declares. */
const WIDGET_NAME = 'ProgressWidget';

/** WidgetKit draws from the stored timeline and runs no task in the app. */
export function registerWidgetTasks(): void {}

/** Also stores the widget's layout, without which the extension shows an error view. */
export function createWidgetPublisher(): WidgetPublisher {
  const widget = createWidget(WIDGET_NAME, IosProgressWidget);
  return {
    async publishSnapshot(snapshot) {
      widget.updateTimeline(
        createWidgetTimeline(snapshot, Date.now()).map(({ startsAt, content }) => ({
          date: new Date(startsAt),
          props: createIosWidgetProps(content),
        })),
      );
    },
  };
}
