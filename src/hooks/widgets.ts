import { useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import type { PeakList } from '@/domain/lists/peakList';
import { createWidgetSnapshot, findWidgetList } from '@/domain/widgetSnapshot';
import {
  createLockedContent,
  createProgressContent,
  type WidgetSources,
} from '@/widgets/widgetContent';

import { useAscentIndex } from './ascents';
import { useEntitlement } from './entitlement';
import { useLists } from './lists';
import { usePeaksById } from './peaks';
import { useFormatter, useServices } from './runtime';
import { useSetting } from './settings';

/** Outlasts the screen transition that follows a save, and merges a burst of changes. */
export const WIDGET_PUBLISH_DELAY_MS = 1000;

/** The list that the widgets show, or null for the total peak count. */
export function useWidgetList(): PeakList | null {
  return findWidgetList(useLists(), useSetting('widgetListId'));
}

export function useWidgetSources(): WidgetSources {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const list = useWidgetList();
  const ascents = useAscentIndex();
  const peaksById = usePeaksById();
  return useMemo(
    () => ({ t, formatter, list, ascents, peaksById }),
    [t, formatter, list, ascents, peaksById],
  );
}

/** Publishes a snapshot after launch, and again after each change that alters it. */
export function useWidgetPublishing(): void {
  const { widgetPublisher } = useServices();
  const sources = useWidgetSources();
  const entitlement = useEntitlement();
  const publishedJson = useRef<string | null>(null);

  useEffect(() => {
    function publishChangedSnapshot(): void {
      const snapshot = createWidgetSnapshot(
        entitlement,
        createProgressContent(sources),
        createLockedContent(sources),
      );
      const snapshotJson = JSON.stringify(snapshot);
      if (snapshotJson === publishedJson.current) return;
      publishedJson.current = snapshotJson;
      widgetPublisher.publishSnapshot(snapshot).catch(() => {
        publishedJson.current = null;
      });
    }

    const timeoutId = setTimeout(publishChangedSnapshot, WIDGET_PUBLISH_DELAY_MS);
    // Timers stop in the background, so leaving the app publishes at once. It also retries a failure.
    const subscription = AppState.addEventListener('change', publishChangedSnapshot);
    return () => {
      clearTimeout(timeoutId);
      subscription.remove();
    };
  }, [entitlement, sources, widgetPublisher]);
}
