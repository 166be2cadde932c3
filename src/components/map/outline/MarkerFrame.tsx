import type { Ref } from 'react';
import { View, type ViewProps } from 'react-native';

import type { ScreenPoint } from '@/domain/map/camera';

const TARGET_SIZE = 44;

interface MarkerFrameProps extends ViewProps {
  center: ScreenPoint;
  ref?: Ref<View>;
}

/** Centres a marker in a full-size target, so that exploring by touch finds even a small pin. */
export function MarkerFrame({ center, ...viewProps }: MarkerFrameProps) {
  return (
    <View
      {...viewProps}
      style={{
        position: 'absolute',
        left: center.x - TARGET_SIZE / 2,
        top: center.y - TARGET_SIZE / 2,
        width: TARGET_SIZE,
        height: TARGET_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    />
  );
}
