import type { WidgetContent } from '@/domain/widgetSnapshot';
import { type ColorScheme, type Palette, PALETTES } from '@/theme/colors';
import { TYPOGRAPHY } from '@/theme/fonts';

import {
  calculateSkylineHeight,
  NOMINAL_DIMENSIONS,
  WIDGET_PADDING,
  type WidgetSize,
} from '../widgetMetrics';
import { createSkylineColumns, type SkylineColumn } from './skylineColumns';

/** Stored in UserDefaults, so no value may be null or undefined. */
export interface IosWidgetProps {
  text: Omit<WidgetContent, 'mountains' | 'filledFraction' | 'direction'>;
  skylines: Record<WidgetSize, { height: number; columns: SkylineColumn[] }>;
  palettes: Record<ColorScheme, Palette>;
  typography: typeof TYPOGRAPHY;
  inset: number;
}

function createSizedSkyline(content: WidgetContent, size: WidgetSize) {
  const dimensions = NOMINAL_DIMENSIONS[size];
  const height = calculateSkylineHeight(size, dimensions.height);
  return { height, columns: createSkylineColumns(content, { width: dimensions.width, height }) };
}

export function createIosWidgetProps(content: WidgetContent): IosWidgetProps {
  const { caption, title, count, countSuffix, detail, accessibilityLabel, url } = content;
  return {
    text: { caption, title, count, countSuffix, detail, accessibilityLabel, url },
    skylines: {
      small: createSizedSkyline(content, 'small'),
      medium: createSizedSkyline(content, 'medium'),
    },
    palettes: PALETTES,
    typography: TYPOGRAPHY,
    inset: WIDGET_PADDING,
  };
}
