// Android. On iOS, deviceWidgets.ios.ts replaces this file, so neither loads the other's library.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerWidgetTaskHandler } from 'react-native-android-widget';

import type { WidgetPublisher } from '@/services/widgetPublisher';

import { createAndroidWidgetPublisher, createWidgetTaskHandler } from './android/androidWidgets';

/** An entry file calls this synchronously, because a headless start renders no component. */
export function registerWidgetTasks(): void {
  registerWidgetTaskHandler(createWidgetTaskHandler(AsyncStorage));
}

export function createWidgetPublisher(): WidgetPublisher {
  return createAndroidWidgetPublisher(AsyncStorage);
}
