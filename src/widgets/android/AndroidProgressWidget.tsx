'use no memo';

import {
  FlexWidget,
  type HexColor,
  SvgWidget,
  TextWidget,
  type WidgetInfo,
  type WidgetRepresentation,
} from 'react-native-android-widget';

import type { WidgetContent } from '@/domain/widgetSnapshot';
import { type ColorToken, type Palette, PALETTES } from '@/theme/colors';
import { getFontStyle, type TextVariant, TYPOGRAPHY } from '@/theme/fonts';

import { createSkylineSvg } from '../skylineSvg';
import { calculateSkylineHeight, WIDGET_CORNER_RADIUS, WIDGET_PADDING } from '../widgetMetrics';

/** Both widgets can be resized, so the width in dp selects the layout. */
const MIN_MEDIUM_WIDTH = 250;

// The library calls these components as plain functions: they cannot use hooks or fragments, or
// return null. It draws outside any window, always left to right, so they mirror themselves.
interface SectionProps {
  content: WidgetContent;
  palette: Palette;
}

interface LabelProps extends SectionProps {
  text: string;
  variant: TextVariant;
  color: ColorToken;
  maxLines?: number;
  allowFontScaling?: boolean;
}

function Label({
  content,
  palette,
  text,
  variant,
  color,
  maxLines = 1,
  allowFontScaling,
}: LabelProps) {
  const { fontFamily, fontWeight, textTransform } = getFontStyle(variant, text);
  return (
    <TextWidget
      text={textTransform === 'uppercase' ? text.toUpperCase() : text}
      maxLines={maxLines}
      allowFontScaling={allowFontScaling}
      truncate="END"
      style={{
        color: palette[color] as HexColor,
        fontFamily,
        fontWeight: fontWeight === '600' ? '600' : 'normal',
        fontSize: TYPOGRAPHY[variant].size,
        textAlign: content.direction === 'rtl' ? 'right' : 'left',
      }}
    />
  );
}

const getStartAlignment = ({ direction }: WidgetContent) =>
  direction === 'rtl' ? 'flex-end' : 'flex-start';

function Count(props: SectionProps) {
  const { count, countSuffix } = props.content;
  // The count keeps its size, because a scaled one would be truncated on the small widget.
  return (
    <FlexWidget style={{ flexDirection: 'row' }}>
      <Label {...props} text={count} variant="number" color="primary" allowFontScaling={false} />
      <Label
        {...props}
        text={countSuffix}
        variant="data"
        color="textMuted"
        allowFontScaling={false}
      />
    </FlexWidget>
  );
}

function SmallSummary(props: SectionProps) {
  const { content } = props;
  const hasCount = content.count !== '';
  return (
    <FlexWidget style={{ width: 'match_parent', alignItems: getStartAlignment(content) }}>
      {hasCount && <Count {...props} />}
      <Label {...props} text={content.title} variant="control" color="text" maxLines={2} />
      {!hasCount && (
        <Label {...props} text={content.detail} variant="small" color="textMuted" maxLines={2} />
      )}
    </FlexWidget>
  );
}

function MediumSummary(props: SectionProps) {
  const { content } = props;
  const hasCount = content.count !== '';
  const isRtl = content.direction === 'rtl';
  const detail = <Label {...props} text={content.detail} variant="small" color="textMuted" />;
  const titleColumn = (
    <FlexWidget style={{ width: 0, flex: 1, alignItems: getStartAlignment(content) }}>
      <Label {...props} text={content.caption} variant="label" color="textMuted" />
      <Label {...props} text={content.title} variant="title" color="text" maxLines={2} />
      {!hasCount && detail}
    </FlexWidget>
  );
  const countColumn = hasCount && (
    <FlexWidget style={{ alignItems: isRtl ? 'flex-start' : 'flex-end' }}>
      <Count {...props} />
      {detail}
    </FlexWidget>
  );
  return (
    <FlexWidget style={{ width: 'match_parent', flexDirection: 'row', flexGap: WIDGET_PADDING }}>
      {isRtl ? countColumn : titleColumn}
      {isRtl ? titleColumn : countColumn}
    </FlexWidget>
  );
}

function AndroidProgressWidget({ info, ...props }: SectionProps & { info: WidgetInfo }) {
  const { content, palette } = props;
  const size = info.width >= MIN_MEDIUM_WIDTH ? 'medium' : 'small';
  const skylineSize = { width: info.width, height: calculateSkylineHeight(size, info.height) };
  return (
    <FlexWidget
      accessibilityLabel={content.accessibilityLabel}
      clickAction="OPEN_URI"
      clickActionData={{ uri: content.url }}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        justifyContent: 'space-between',
        backgroundColor: palette.surface as HexColor,
        borderRadius: WIDGET_CORNER_RADIUS,
        overflow: 'hidden',
      }}
    >
      <FlexWidget
        style={{
          width: 'match_parent',
          paddingTop: WIDGET_PADDING,
          paddingHorizontal: WIDGET_PADDING,
        }}
      >
        {size === 'small' ? <SmallSummary {...props} /> : <MediumSummary {...props} />}
      </FlexWidget>
      <SvgWidget svg={createSkylineSvg(content, palette, skylineSize)} style={skylineSize} />
    </FlexWidget>
  );
}

export function renderAndroidWidget(
  content: WidgetContent,
  info: WidgetInfo,
): WidgetRepresentation {
  return {
    light: <AndroidProgressWidget content={content} info={info} palette={PALETTES.light} />,
    dark: <AndroidProgressWidget content={content} info={info} palette={PALETTES.dark} />,
  };
}
