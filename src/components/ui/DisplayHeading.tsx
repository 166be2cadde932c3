import { useWindowDimensions } from 'react-native';

import { GUTTER } from '@/theme/sizes';

import { AppText } from './AppText';
import { estimateLongestWordWidth } from './estimateWordWidth';

/** The gutters of the screen plus the padding of a card. */
const HORIZONTAL_INSET = 4 * GUTTER;

interface DisplayHeadingProps {
  children: string;
  align?: 'start' | 'center';
  className?: string;
}

/** The largest heading of a screen. It uses the title size when a word would not fit on a line. */
export function DisplayHeading(props: DisplayHeadingProps) {
  const availableWidth = useWindowDimensions().width - HORIZONTAL_INSET;
  const isTooWide = estimateLongestWordWidth(props.children, 'display') > availableWidth;
  return <AppText role="heading" variant={isTooWide ? 'title' : 'display'} {...props} />;
}
