import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import type { WidgetContent } from '@/domain/widgetSnapshot';
import { useFloatingShadow, usePalette } from '@/theme/colors';
import { type TextVariant, TYPOGRAPHY } from '@/theme/fonts';
import { createSkylineSvg } from '@/widgets/skylineSvg';
import {
  calculateSkylineHeight,
  NOMINAL_DIMENSIONS,
  WIDGET_CORNER_RADIUS,
  WIDGET_PADDING,
  type WidgetSize,
} from '@/widgets/widgetMetrics';

/** The preview is a picture of fixed size, so its text does not scale. */
function PreviewText(props: ComponentProps<typeof AppText> & { variant: TextVariant }) {
  const { size, lineHeight } = TYPOGRAPHY[props.variant];
  return (
    <AppText
      allowFontScaling={false}
      numberOfLines={1}
      style={{ fontSize: size, lineHeight }}
      {...props}
    />
  );
}

function Count({ content }: { content: WidgetContent }) {
  return (
    <PreviewText variant="data" color="textMuted">
      <PreviewText variant="number" color="primary">
        {content.count}
      </PreviewText>
      {content.countSuffix}
    </PreviewText>
  );
}

function SmallSummary({ content }: { content: WidgetContent }) {
  return (
    <View className="gap-0.5">
      <Count content={content} />
      <PreviewText variant="control" numberOfLines={2}>
        {content.title}
      </PreviewText>
    </View>
  );
}

function MediumSummary({ content }: { content: WidgetContent }) {
  return (
    <View className="flex-row gap-3">
      <View className="flex-1 gap-0.5">
        <PreviewText variant="label" color="textMuted">
          {content.caption}
        </PreviewText>
        <PreviewText variant="title" numberOfLines={2}>
          {content.title}
        </PreviewText>
      </View>
      <View className="max-w-[50%] items-end gap-0.5">
        <Count content={content} />
        <PreviewText variant="small" color="textMuted">
          {content.detail}
        </PreviewText>
      </View>
    </View>
  );
}

/** A home screen widget, drawn with the app's own views. */
export function WidgetPreview({ content, size }: { content: WidgetContent; size: WidgetSize }) {
  const palette = usePalette();
  const shadow = useFloatingShadow();
  const { width, height } = NOMINAL_DIMENSIONS[size];
  const skylineSize = { width, height: calculateSkylineHeight(size, height) };
  return (
    <View
      className="w-full justify-between overflow-hidden bg-surface"
      style={{ maxWidth: width, height, borderRadius: WIDGET_CORNER_RADIUS, ...shadow }}
    >
      <View style={{ paddingTop: WIDGET_PADDING, paddingHorizontal: WIDGET_PADDING }}>
        {size === 'small' ? (
          <SmallSummary content={content} />
        ) : (
          <MediumSummary content={content} />
        )}
      </View>
      <SvgXml
        xml={createSkylineSvg(content, palette, skylineSize)}
        width="100%"
        height={skylineSize.height}
      />
    </View>
  );
}
