import type { LucideIcon } from 'lucide-react-native';
import { useMemo } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import type { SkylineMountain } from '@/domain/lists/skyline';

import { createArtworkSvg } from './certificateArtwork';
import { PAGE_PALETTE, PAGE_SIZE } from './certificatePage';

const ICON_WIDTH_FRACTION = 0.34;

interface CertificateThumbnailProps {
  mountains: readonly SkylineMountain[];
  /** Drawn in place of the text. */
  icon: LucideIcon;
  width: number;
}

export function CertificateThumbnail({ mountains, icon: Glyph, width }: CertificateThumbnailProps) {
  const artworkSvg = useMemo(() => createArtworkSvg(mountains), [mountains]);
  return (
    <View aria-hidden className="overflow-hidden rounded border border-border">
      <SvgXml
        xml={artworkSvg}
        width={width}
        height={(width * PAGE_SIZE.height) / PAGE_SIZE.width}
      />
      <View className="absolute inset-0 items-center justify-center pb-2">
        <Glyph color={PAGE_PALETTE.accent} size={width * ICON_WIDTH_FRACTION} strokeWidth={1.4} />
      </View>
    </View>
  );
}
