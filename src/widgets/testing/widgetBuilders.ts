import { createSkyline } from '@/domain/lists/skyline';
import type { WidgetContent } from '@/domain/widgetSnapshot';

/** Its skyline has three mountains, of which the middle one is the tallest. */
export function buildWidgetContent(overrides: Partial<WidgetContent> = {}): WidgetContent {
  return {
    caption: 'Round 1',
    title: 'Munros',
    count: '141',
    countSuffix: '/282',
    detail: '141 to go',
    accessibilityLabel: 'Munros, Round 1, 141 of 282 climbed, 141 to go',
    url: 'cairnbook://lists/munros',
    direction: 'ltr',
    mountains: createSkyline([900, 1300, 1000].map((heightM, lon) => ({ heightM, lon }))),
    filledFraction: 0.5,
    ...overrides,
  };
}

export function buildLockedContent(): WidgetContent {
  return buildWidgetContent({
    caption: 'Cairnbook',
    title: 'Pro needed',
    count: '',
    countSuffix: '',
    detail: 'Tap to find out more',
    filledFraction: 0,
  });
}
