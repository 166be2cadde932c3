import { requestWidgetUpdate, type WidgetTaskHandler } from 'react-native-android-widget';
import { z } from 'zod';

import type { WidgetContent } from '@/domain/widgetSnapshot';
import type { KeyValueStorage } from '@/services/keyValueStorage';
import type { WidgetPublisher } from '@/services/widgetPublisher';

import { createInitialContent } from '../widgetContent';
import { renderAndroidWidget } from './AndroidProgressWidget';

/** The names that plugins/withProgressWidgets.ts declares. */
const WIDGET_NAMES = ['SmallProgressWidget', 'MediumProgressWidget'];
export const WIDGET_STORAGE_KEY = 'widgetContent';

/** After an app update, a widget can be drawn from what the previous version stored. */
const storedContentSchema = z.object({
  caption: z.string(),
  title: z.string(),
  count: z.string(),
  countSuffix: z.string(),
  detail: z.string(),
  accessibilityLabel: z.string(),
  url: z.string(),
  direction: z.enum(['ltr', 'rtl']),
  mountains: z.array(
    z.object({
      bodyPath: z.string(),
      shadePath: z.string(),
      summitX: z.number(),
      height: z.number(),
      halfWidth: z.number(),
    }),
  ),
  filledFraction: z.number(),
});

async function readStoredContent(storage: KeyValueStorage): Promise<WidgetContent> {
  try {
    const storedJson = await storage.getItem(WIDGET_STORAGE_KEY);
    return storedContentSchema.parse(JSON.parse(storedJson ?? 'null'));
  } catch {
    return createInitialContent();
  }
}

/** Ignores `scheduledEntry`, which is null on Android because Play reports no expiry time. */
export function createAndroidWidgetPublisher(storage: KeyValueStorage): WidgetPublisher {
  return {
    async publishSnapshot({ content }) {
      await storage.setItem(WIDGET_STORAGE_KEY, JSON.stringify(content));
      for (const widgetName of WIDGET_NAMES) {
        await requestWidgetUpdate({
          widgetName,
          renderWidget: (info) => renderAndroidWidget(content, info),
        });
      }
    },
  };
}

/** The handler runs as headless JavaScript when the launcher adds, resizes or restores a widget. */
export function createWidgetTaskHandler(storage: KeyValueStorage): WidgetTaskHandler {
  return async ({ widgetInfo, renderWidget }) =>
    renderWidget(renderAndroidWidget(await readStoredContent(storage), widgetInfo));
}
