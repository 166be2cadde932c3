import { type Entitlement, getScheduledEndTime } from './entitlement';
import type { PeakList } from './lists/peakList';
import type { SkylineMountain } from './lists/skyline';

/** One state of a widget. All text is translated, and an empty string is not drawn. */
export interface WidgetContent {
  caption: string;
  title: string;
  count: string;
  /** Follows `count`, for example "/282". */
  countSuffix: string;
  detail: string;
  accessibilityLabel: string;
  /** The link that a tap opens. */
  url: string;
  direction: 'ltr' | 'rtl';
  mountains: readonly SkylineMountain[];
  /** From 0 to 1. */
  filledFraction: number;
}

interface WidgetTimelineEntry {
  /** Epoch milliseconds. */
  startsAt: number;
  content: WidgetContent;
}

/** Everything that the widgets of both platforms draw while the app is closed. */
export interface WidgetSnapshot {
  content: WidgetContent;
  /** Replaces `content` when a subscription that will not renew ends. */
  scheduledEntry: WidgetTimelineEntry | null;
}

/** Returns null, which selects the total peak count, when `widgetListId` is deleted or inactive. */
export function findWidgetList(
  lists: readonly PeakList[],
  widgetListId: string | null,
): PeakList | null {
  return lists.find((list) => list.id === widgetListId && list.activatedAt !== null) ?? null;
}

/** A renewal does not run the app, so only an end that is certain schedules `lockedContent`. */
export function createWidgetSnapshot(
  entitlement: Entitlement,
  progressContent: WidgetContent,
  lockedContent: WidgetContent,
): WidgetSnapshot {
  if (!entitlement.pro) return { content: lockedContent, scheduledEntry: null };
  const endTime = getScheduledEndTime(entitlement);
  return {
    content: progressContent,
    scheduledEntry: endTime === null ? null : { startsAt: endTime, content: lockedContent },
  };
}

/** Returns the entries from `now` onwards, in chronological order. */
export function createWidgetTimeline(
  { content, scheduledEntry }: WidgetSnapshot,
  now: number,
): WidgetTimelineEntry[] {
  if (scheduledEntry === null) return [{ startsAt: now, content }];
  if (scheduledEntry.startsAt <= now) return [{ startsAt: now, content: scheduledEntry.content }];
  return [{ startsAt: now, content }, scheduledEntry];
}
