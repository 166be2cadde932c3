import { buildList } from '@/testing/builders';
import { buildLockedContent, buildWidgetContent } from '@/widgets/testing/widgetBuilders';

import { type Entitlement, FREE_ENTITLEMENT } from './entitlement';
import { createWidgetSnapshot, createWidgetTimeline, findWidgetList } from './widgetSnapshot';

const NOW = 1_000;
const progressContent = buildWidgetContent();
const lockedContent = buildLockedContent();

function createTimeline(overrides: Partial<Entitlement>) {
  const entitlement = { ...FREE_ENTITLEMENT, ...overrides };
  const snapshot = createWidgetSnapshot(entitlement, progressContent, lockedContent);
  return createWidgetTimeline(snapshot, NOW);
}

describe('the widget timeline', () => {
  test('is locked without Pro', () => {
    expect(createTimeline({ pro: false })).toEqual([{ startsAt: NOW, content: lockedContent }]);
  });

  test.each([true, null])('stays unlocked past expiresAt when willRenew is %s', (willRenew) => {
    expect(createTimeline({ pro: true, willRenew, expiresAt: NOW - 1 })).toEqual([
      { startsAt: NOW, content: progressContent },
    ]);
  });

  test('locks at expiresAt when renewal is off', () => {
    expect(createTimeline({ pro: true, willRenew: false, expiresAt: NOW + 1 })).toEqual([
      { startsAt: NOW, content: progressContent },
      { startsAt: NOW + 1, content: lockedContent },
    ]);
  });

  test('is locked once the scheduled end has passed', () => {
    expect(createTimeline({ pro: true, willRenew: false, expiresAt: NOW })).toEqual([
      { startsAt: NOW, content: lockedContent },
    ]);
  });

  test('schedules nothing when the store gives no expiresAt', () => {
    expect(createTimeline({ pro: true, willRenew: false, expiresAt: null })).toHaveLength(1);
  });
});

describe('findWidgetList', () => {
  test('returns the chosen active list', () => {
    const list = buildList({ activatedAt: NOW });
    expect(findWidgetList([list], list.id)).toBe(list);
  });

  test('returns null for an inactive list', () => {
    const list = buildList({ activatedAt: null });
    expect(findWidgetList([list], list.id)).toBeNull();
  });

  test('returns null for a deleted list', () => {
    expect(findWidgetList([buildList()], 'deleted-list')).toBeNull();
  });
});
