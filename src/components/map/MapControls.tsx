import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Minus from 'lucide-react-native/icons/minus';
import Move from 'lucide-react-native/icons/move';
import Plus from 'lucide-react-native/icons/plus';
import Scan from 'lucide-react-native/icons/scan';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { MAX_ZOOM, MIN_ZOOM } from '@/domain/map/camera';
import type { MapViewControls } from '@/hooks/map/useMapViewControls';
import { useFloatingShadow } from '@/theme/colors';

import { GEOGRAPHIC_DIRECTION } from './geographicDirection';
import { MapScaleBar } from './MapScaleBar';
import { PassThroughView } from './PassThroughView';

const BUTTON_BAR_CLASSES = 'flex-row rounded-full border border-border bg-surface px-1';
const PAN_BUTTONS = [
  { direction: 'west', icon: ArrowLeft, stepX: -1, stepY: 0 },
  { direction: 'north', icon: ArrowUp, stepX: 0, stepY: -1 },
  { direction: 'south', icon: ArrowDown, stepX: 0, stepY: 1 },
  { direction: 'east', icon: ArrowRight, stepX: 1, stepY: 0 },
] as const;

/** The scale bar, and a button for every gesture. */
export function MapControls({ viewControls }: { viewControls: MapViewControls }) {
  const { t } = useTranslation();
  const { viewport, panBy, zoomBy, fitPins } = viewControls;
  const shadow = useFloatingShadow();
  const { zoom } = viewport.camera;
  const [arePanButtonsShown, setArePanButtonsShown] = useState(false);

  return (
    <PassThroughView className="flex-row items-end justify-between px-4">
      <MapScaleBar camera={viewport.camera} />
      <PassThroughView className="gap-1.5">
        {arePanButtonsShown && (
          <View className={BUTTON_BAR_CLASSES} style={[shadow, GEOGRAPHIC_DIRECTION]}>
            {PAN_BUTTONS.map(({ direction, icon, stepX, stepY }) => (
              <IconButton
                variant="plain"
                key={direction}
                icon={icon}
                label={t(`map.pan.${direction}`)}
                onPress={() => panBy(stepX, stepY)}
              />
            ))}
          </View>
        )}
        <View className={BUTTON_BAR_CLASSES} style={shadow}>
          <IconButton
            variant="plain"
            icon={arePanButtonsShown ? X : Move}
            label={arePanButtonsShown ? t('map.pan.hide') : t('map.pan.show')}
            onPress={() => setArePanButtonsShown(!arePanButtonsShown)}
          />
          <IconButton variant="plain" icon={Scan} label={t('map.fit')} onPress={fitPins} />
          <IconButton
            variant="plain"
            icon={Minus}
            label={t('map.zoomOut')}
            isDisabled={zoom <= MIN_ZOOM}
            onPress={() => zoomBy(-1)}
          />
          <IconButton
            variant="plain"
            icon={Plus}
            label={t('map.zoomIn')}
            isDisabled={zoom >= MAX_ZOOM}
            onPress={() => zoomBy(1)}
          />
        </View>
      </PassThroughView>
    </PassThroughView>
  );
}
