import type { TFunction } from 'i18next';

import { BUILT_IN_LISTS, CATALOG_PEAKS, resolvePeaks } from '@/domain/catalog/catalog';
import type { PeaksById } from '@/domain/catalog/types';
import type { AscentIndex } from '@/domain/days/ascentIndex';
import type { PeakList } from '@/domain/lists/peakList';
import { createSkyline, type SkylineMountain } from '@/domain/lists/skyline';
import { calculateListProgress } from '@/domain/rounds/rounds';
import type { WidgetContent } from '@/domain/widgetSnapshot';
import type { Formatter } from '@/i18n/createFormatter';

const APP_NAME = 'Cairnbook';
const APP_URL = 'cairnbook://';

export interface WidgetSources {
  t: TFunction;
  formatter: Formatter;
  /** Null selects the total peak count. */
  list: PeakList | null;
  ascents: AscentIndex;
  peaksById: PeaksById;
}

/** The skyline of a widget that shows no list. */
function createDefaultSkyline(): SkylineMountain[] {
  const peakIds = new Set(BUILT_IN_LISTS.find((list) => list.id === 'alps-4000')?.peakIds);
  return createSkyline(CATALOG_PEAKS.filter((peak) => peakIds.has(peak.id)));
}

function createListContent(
  list: PeakList,
  { t, formatter, ascents, peaksById }: WidgetSources,
): WidgetContent {
  const { number, state, climbedCount, totalCount } = calculateListProgress(
    list,
    ascents,
  ).currentRound;
  const title = formatter.getListTitle(list);
  const caption = t('rounds.name', { number });
  const detail =
    state === 'complete'
      ? t('rounds.complete')
      : t('rounds.toGo', { count: totalCount - climbedCount });
  const spokenCount = t('rounds.count', { climbed: climbedCount, total: totalCount });
  return {
    caption,
    title,
    count: formatter.formatNumber(climbedCount),
    countSuffix: `/${formatter.formatNumber(totalCount)}`,
    detail,
    accessibilityLabel: formatter.joinList([title, caption, spokenCount, detail]),
    url: `${APP_URL}lists/${encodeURIComponent(list.id)}`,
    direction: formatter.direction,
    mountains: createSkyline(resolvePeaks(list.peakIds, peaksById)),
    filledFraction: climbedCount / totalCount,
  };
}

function createTotalContent({ t, formatter, ascents }: WidgetSources): WidgetContent {
  const peakCount = ascents.daysByPeakId.size;
  const title = t('widgets.peaksClimbed');
  const count = formatter.formatNumber(peakCount);
  const detail = t('common.dayCount', { count: ascents.days.length });
  return {
    caption: t('common.appName'),
    title,
    count,
    countSuffix: '',
    detail,
    accessibilityLabel: formatter.joinList([title, count, detail]),
    url: `${APP_URL}stats`,
    direction: formatter.direction,
    mountains: createDefaultSkyline(),
    filledFraction: peakCount > 0 ? 1 : 0,
  };
}

export function createProgressContent(sources: WidgetSources): WidgetContent {
  return sources.list ? createListContent(sources.list, sources) : createTotalContent(sources);
}

export function createLockedContent({
  t,
  formatter,
}: Pick<WidgetSources, 't' | 'formatter'>): WidgetContent {
  const caption = t('common.appName');
  const title = t('widgets.proNeeded');
  const detail = t('widgets.proHint');
  return {
    caption,
    title,
    count: '',
    countSuffix: '',
    detail,
    accessibilityLabel: formatter.joinList([caption, title, detail]),
    url: `${APP_URL}settings/widget`,
    direction: formatter.direction,
    mountains: createDefaultSkyline(),
    filledFraction: 0,
  };
}

/** For a widget that is added before the app has published, when no language is known. */
export function createInitialContent(): WidgetContent {
  return {
    caption: '',
    title: APP_NAME,
    count: '',
    countSuffix: '',
    detail: '',
    accessibilityLabel: APP_NAME,
    url: APP_URL,
    direction: 'ltr',
    mountains: createDefaultSkyline(),
    filledFraction: 0,
  };
}
