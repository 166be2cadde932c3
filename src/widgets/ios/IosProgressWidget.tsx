import { HStack, Image, Rectangle, Spacer, Text, VStack, ZStack } from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityLabel,
  background,
  clipped,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  layoutPriority,
  lineLimit,
  minimumScaleFactor,
  offset,
  opacity,
  padding,
  rotationEffect,
  scaleEffect,
  widgetURL,
  zIndex,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';

import type { ColorToken } from '@/theme/colors';
import type { TextVariant } from '@/theme/fonts';

import type { IosWidgetProps } from './iosWidgetProps';
import type { MountainLayer, SkylineColumn } from './skylineColumns';

/**
 * Babel turns this function into a string, which the extension evaluates with only the @expo/ui
 * exports in scope. It must not refer to anything else in this module, or use syntax that compiles
 * to a helper call, such as spread. `props` is empty for the system's placeholder.
 */
export function IosProgressWidget(
  props: IosWidgetProps | Record<string, undefined>,
  environment: WidgetEnvironment,
) {
  'widget';
  if (!props.text || !props.skylines || !props.palettes || !props.typography) {
    return (
      <ZStack
        modifiers={[containerBackground({ type: 'material', material: 'regular' }, 'widget')]}
      >
        <Image systemName="mountain.2.fill" size={40} />
      </ZStack>
    );
  }

  const text = props.text;
  const typography = props.typography;
  const palette = props.palettes[environment.colorScheme === 'dark' ? 'dark' : 'light'];
  const isSmall = environment.widgetFamily === 'systemSmall';
  const skyline = isSmall ? props.skylines.small : props.skylines.medium;
  const hasCount = text.count !== '';
  // A tinted home screen discards colours and keeps opacity.
  const unfilledOpacity = environment.widgetRenderingMode === 'fullColor' ? 1 : 0.15;
  // iOS 16 reports no margins, and ignores containerBackground.
  const legacyBackground = environment.widgetContentMargins ? 'clear' : palette.surface;

  const renderText = (value: string, variant: TextVariant, color: ColorToken, maxLines: number) => (
    <Text
      modifiers={[
        font({
          size: typography[variant].size,
          design: typography[variant].font.startsWith('mono') ? 'monospaced' : 'serif',
          weight: variant === 'small' ? 'regular' : 'semibold',
        }),
        foregroundStyle(palette[color]),
        lineLimit(maxLines),
        minimumScaleFactor(0.7),
      ]}
    >
      {value}
    </Text>
  );

  // A square that is turned 45° and stretched has a triangle as its upper half.
  const renderLayer = (column: SkylineColumn, layer: MountainLayer) => {
    const side = column.height * Math.SQRT2;
    const centerX = (layer.endX - column.halfWidth) / 2;
    return (
      <Rectangle
        key={layer.color}
        modifiers={[
          foregroundStyle(palette[layer.color]),
          frame({ width: side, height: side }),
          rotationEffect(45),
          scaleEffect({ x: column.halfWidth / column.height, y: 1 }),
          offset({ x: -centerX, y: column.height / 2 }),
          frame({ width: column.halfWidth + layer.endX, height: column.height }),
          clipped(),
          offset({ x: centerX }),
          opacity(layer.isFilled ? 1 : unfilledOpacity),
        ]}
      />
    );
  };

  const renderColumn = (column: SkylineColumn) => (
    <ZStack
      key={column.zIndex}
      modifiers={[frame({ minWidth: 0, maxWidth: Infinity }), zIndex(column.zIndex)]}
    >
      {column.layers.map((layer) => renderLayer(column, layer))}
    </ZStack>
  );

  const count = (
    <HStack alignment="firstTextBaseline" spacing={0}>
      {renderText(text.count, 'number', 'primary', 1)}
      {renderText(text.countSuffix, 'data', 'textMuted', 1)}
    </HStack>
  );

  const smallSummary = (
    <VStack alignment="leading" spacing={2}>
      {hasCount && count}
      {renderText(text.title, 'control', 'text', 2)}
      {!hasCount && renderText(text.detail, 'small', 'textMuted', 2)}
    </VStack>
  );

  const mediumSummary = (
    <HStack alignment="top">
      <VStack alignment="leading" spacing={2}>
        {renderText(text.caption.toUpperCase(), 'label', 'textMuted', 1)}
        {renderText(text.title, 'title', 'text', 2)}
        {!hasCount && renderText(text.detail, 'small', 'textMuted', 1)}
      </VStack>
      <Spacer />
      {hasCount && (
        <VStack alignment="trailing" spacing={2} modifiers={[layoutPriority(1)]}>
          {count}
          {renderText(text.detail, 'small', 'textMuted', 1)}
        </VStack>
      )}
    </HStack>
  );

  return (
    <VStack
      spacing={0}
      modifiers={[
        background(legacyBackground),
        containerBackground(palette.surface, 'widget'),
        widgetURL(text.url),
        accessibilityElement('ignore'),
        accessibilityLabel(text.accessibilityLabel),
      ]}
    >
      <ZStack
        modifiers={[
          frame({ maxWidth: Infinity, maxHeight: Infinity, alignment: 'topLeading' }),
          padding({ top: props.inset, horizontal: props.inset }),
        ]}
      >
        {isSmall ? smallSummary : mediumSummary}
      </ZStack>
      <HStack
        alignment="bottom"
        spacing={0}
        modifiers={[frame({ height: skyline.height, alignment: 'bottom' })]}
      >
        {skyline.columns.map(renderColumn)}
      </HStack>
    </VStack>
  );
}
