import { useMemo, useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { MapInsets, Size } from '@/domain/map/camera';

import { useIsLargeText } from '../device';

/** For a bar of two rows. A bar that wraps to more is measured. */
const MIN_FILTER_BAR_CLEARANCE = { regular: 126, large: 200 };
const FILTER_BAR_MARGIN = 18;
const PEAK_CARD_CLEARANCE = { regular: 170, large: 340 };
const CONTROLS_CLEARANCE = 90;
const EDGE_CLEARANCE = 32;

/** The size of the map, and the margins that its controls cover with and without the peak card. */
export function useMapFrame() {
  const windowSize = useWindowDimensions();
  const safeAreaTop = useSafeAreaInsets().top;
  const textSize = useIsLargeText() ? 'large' : 'regular';
  // The window's size stands in until the first layout, so that the first frame has a map.
  const [size, setSize] = useState<Size>({ width: windowSize.width, height: windowSize.height });
  const [filterBarBottom, setFilterBarBottom] = useState(0);
  const top = Math.max(
    safeAreaTop + MIN_FILTER_BAR_CLEARANCE[textSize],
    filterBarBottom + FILTER_BAR_MARGIN,
  );

  const [insets, cardInsets] = useMemo((): [MapInsets, MapInsets] => {
    const createInsets = (bottom: number) => ({
      top,
      bottom: Math.min(bottom, size.height - top),
      horizontal: EDGE_CLEARANCE,
    });
    return [
      createInsets(CONTROLS_CLEARANCE),
      createInsets(CONTROLS_CLEARANCE + PEAK_CARD_CLEARANCE[textSize]),
    ];
  }, [top, textSize, size.height]);

  function onLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    const isHidden = width === 0 || height === 0;
    if (!isHidden && (width !== size.width || height !== size.height)) setSize({ width, height });
  }

  function onFilterBarLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const isHidden = layout.width === 0;
    if (!isHidden) setFilterBarBottom(layout.y + layout.height);
  }

  return { size, insets, cardInsets, onLayout, onFilterBarLayout };
}
