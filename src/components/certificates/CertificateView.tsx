import type { Ref } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { useFormatter } from '@/hooks/runtime';

import {
  type CertificateLine,
  type CertificatePage,
  LINE_HEIGHT_RATIO,
  PAGE_PALETTE,
  PAGE_SIZE,
  TEXT_AREA,
} from './certificatePage';

/** One line of text, or a rule where the text is still missing. */
function CertificateText({ line, scale }: { line: CertificateLine; scale: number }) {
  const fontSize = line.fontSize * scale;
  const lineHeight = fontSize * LINE_HEIGHT_RATIO;
  if (line.text === '') {
    return (
      <View
        className="mb-2 w-3/4 self-center border-b"
        style={{ height: lineHeight, borderColor: PAGE_PALETTE.outline }}
      />
    );
  }
  return (
    <AppText
      variant={line.variant}
      align="center"
      allowFontScaling={false}
      style={{
        fontSize,
        lineHeight,
        marginTop: line.marginTop * scale,
        color: PAGE_PALETTE[line.color],
      }}
    >
      {line.text}
    </AppText>
  );
}

interface CertificateViewProps {
  page: CertificatePage;
  width: number;
  /** The view to capture as an image. */
  ref?: Ref<View>;
}

/** Draws `page` the same in any colour scheme and at any text size. */
export function CertificateView({ page, width, ref }: CertificateViewProps) {
  const { joinList } = useFormatter();
  const scale = width / PAGE_SIZE.width;
  const height = PAGE_SIZE.height * scale;
  return (
    <View
      ref={ref}
      collapsable={false}
      accessible
      role="img"
      aria-label={joinList(page.lines.map((line) => line.text))}
      className="items-center overflow-hidden"
      style={{ width, height, backgroundColor: PAGE_PALETTE.surface }}
    >
      <SvgXml xml={page.artworkSvg} width={width} height={height} />
      <View
        className="absolute justify-center"
        style={{
          top: TEXT_AREA.top * scale,
          width: TEXT_AREA.width * scale,
          height: TEXT_AREA.height * scale,
        }}
      >
        {page.lines.map((line) => (
          <CertificateText key={line.key} line={line} scale={scale} />
        ))}
      </View>
    </View>
  );
}
