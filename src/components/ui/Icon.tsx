import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { View } from 'react-native';

import { useFormatter } from '@/hooks/runtime';
import { type ColorToken, usePalette } from '@/theme/colors';

// The defaults of a View, which a browser's svg element lacks.
const GLYPH_STYLE = { position: 'relative', flexShrink: 0 } as const;
const MIRRORED_STYLE = { transform: [{ scaleX: -1 }] };

interface IconProps {
  icon: LucideIcon;
  color?: ColorToken;
  size?: number;
  strokeWidth?: number;
  /** Mirrors an arrow or chevron in a right-to-left layout. */
  isDirectional?: boolean;
}

/** A decorative icon. The control or text beside it carries the accessible name. */
export const Icon = memo(function Icon({
  icon: Glyph,
  color = 'text',
  size = 20,
  strokeWidth = 1.9,
  isDirectional = false,
}: IconProps) {
  const palette = usePalette();
  const { direction } = useFormatter();
  const glyph = (
    <Glyph color={palette[color]} size={size} strokeWidth={strokeWidth} style={GLYPH_STYLE} />
  );
  return isDirectional && direction === 'rtl' ? <View style={MIRRORED_STYLE}>{glyph}</View> : glyph;
});
