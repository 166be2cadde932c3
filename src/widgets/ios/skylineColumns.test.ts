import { buildWidgetContent } from '../testing/widgetBuilders';
import { createSkylineColumns } from './skylineColumns';

const createColumns = (filledFraction: number) =>
  createSkylineColumns(buildWidgetContent({ filledFraction }), { width: 180, height: 45 });

const listLayers = (filledFraction: number) =>
  createColumns(filledFraction).flatMap((column) => column.layers);

test('orders the columns west to east with the tallest at the back', () => {
  expect(createColumns(0).map(({ zIndex }) => zIndex)).toEqual([2, 0, 1]);
});

test('scales the tallest mountain to the height', () => {
  expect(createColumns(0)[1]?.height).toBe(45);
});

test('fills nothing at filledFraction 0', () => {
  expect(listLayers(0).some((layer) => layer.isFilled)).toBe(false);
});

test('fills everything at filledFraction 1', () => {
  expect(listLayers(1).every((layer) => layer.isFilled)).toBe(true);
});

test('ends the fill at filledFraction of the width', () => {
  // The middle summit is at x 90, and the fill ends at x 108.
  expect(createColumns(0.6)[1]?.layers.slice(2)).toMatchObject([
    { color: 'chartFilledShade', endX: 18 },
    { color: 'chartFilled', endX: 0 },
  ]);
});
