import { estimateLongestWordWidth } from '@/components/ui/estimateWordWidth';

/** The content width of a card on the narrowest phone. */
const NARROWEST_CONTENT_WIDTH = 254;

/** Returns the minimum width of a card's title, so that the view beside it wraps before a word does. */
export function getTitleMinWidth(title: string): number {
  return Math.min(estimateLongestWordWidth(title, 'title'), NARROWEST_CONTENT_WIDTH);
}
