import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { MapInsets, Viewport } from '@/domain/map/camera';
import { placeLabels } from '@/domain/map/labels';
import type { Marker } from '@/domain/map/markers';
import { useFontScale } from '@/hooks/device';
import { useFormatter } from '@/hooks/runtime';
import { TYPOGRAPHY } from '@/theme/fonts';

const ALIGNMENT_CLASSES = {
  right: 'items-start',
  left: 'items-end',
  above: 'items-center',
  below: 'items-center',
};

interface PinNamesProps {
  markers: readonly Marker[];
  viewport: Viewport;
  insets: MapInsets;
}

/** The names beside the pins. Screen readers skip them, because each pin announces its own. */
export function PinNames({ markers, viewport, insets }: PinNamesProps) {
  const { getName } = useFormatter();
  const fontScale = Math.min(useFontScale(), TYPOGRAPHY.tab.maxScale);
  return placeLabels(markers, viewport, { getName, fontScale, insets }).map(
    ({ key, text, side, box }) => (
      <View
        key={key}
        aria-hidden
        className={`pointer-events-none absolute ${ALIGNMENT_CLASSES[side]}`}
        style={{ left: box.minX, top: box.minY, width: box.maxX - box.minX }}
      >
        <AppText variant="tab" numberOfLines={1} selectable={false} className="max-w-full">
          {text}
        </AppText>
      </View>
    ),
  );
}
