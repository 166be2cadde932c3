import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { CLUSTER_DIAMETER, type ClusterMarker } from '@/domain/map/markers';
import { useFormatter } from '@/hooks/runtime';
import { usePalette } from '@/theme/colors';

const CENTER = CLUSTER_DIAMETER / 2;
const RING_WIDTH = 3.5;
const RING_RADIUS = CENTER - RING_WIDTH / 2 - 0.5;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
// The badge cannot grow with the text size; its label and the list of pins give the count too.
const COUNT_STYLE = { fontSize: 12, lineHeight: 14 };

/** A count of peaks inside a ring that fills as they are climbed. A finished group has a tick. */
export function ClusterBadge({ marker }: { marker: ClusterMarker }) {
  const palette = usePalette();
  const { localizeDigits } = useFormatter();
  const pinCount = marker.cluster.pins.length;
  const isComplete = marker.climbedCount === pinCount;
  return (
    <View
      className="items-center justify-center"
      style={{ width: CLUSTER_DIAMETER, height: CLUSTER_DIAMETER }}
    >
      <View className="absolute inset-0">
        <Svg width={CLUSTER_DIAMETER} height={CLUSTER_DIAMETER}>
          <Circle
            cx={CENTER}
            cy={CENTER}
            r={CENTER - 1}
            fill={isComplete ? palette.primary : palette.surface}
            stroke={palette.outline}
          />
          <Circle
            cx={CENTER}
            cy={CENTER}
            r={RING_RADIUS}
            fill="none"
            stroke={palette.primary}
            strokeWidth={RING_WIDTH}
            strokeDasharray={[(RING_LENGTH * marker.climbedCount) / pinCount, RING_LENGTH]}
            transform={`rotate(-90 ${CENTER} ${CENTER})`}
          />
        </Svg>
      </View>
      {isComplete && <Icon icon={Check} color="onPrimary" size={11} strokeWidth={3.5} />}
      <AppText
        variant="caption"
        color={isComplete ? 'onPrimary' : 'text'}
        allowFontScaling={false}
        selectable={false}
        style={COUNT_STYLE}
      >
        {localizeDigits(pinCount)}
      </AppText>
    </View>
  );
}
