export type WidgetSize = 'small' | 'medium';

/** The sizes on a typical phone, in points. The home screen decides the real ones. */
export const NOMINAL_DIMENSIONS: Record<WidgetSize, { width: number; height: number }> = {
  small: { width: 158, height: 158 },
  medium: { width: 338, height: 158 },
};

export const WIDGET_PADDING = 14;
export const WIDGET_CORNER_RADIUS = 22;

const SKYLINE_HEIGHT_FRACTIONS: Record<WidgetSize, number> = { small: 0.34, medium: 0.42 };

export function calculateSkylineHeight(size: WidgetSize, widgetHeight: number): number {
  return Math.round(widgetHeight * SKYLINE_HEIGHT_FRACTIONS[size]);
}
