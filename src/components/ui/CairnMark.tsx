import logoJson from '@assets/artwork/logo.json';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { usePalette } from '@/theme/colors';

/** The app's logo. `color` defaults to the scheme's primary colour. */
export function CairnMark({ size, color }: { size: number; color?: string }) {
  const palette = usePalette();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={logoJson.viewBox}>
        <Path d={logoJson.path} fill={color ?? palette.primary} />
      </Svg>
    </View>
  );
}
