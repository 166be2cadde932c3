import { Children, memo, type ReactNode } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import { type ColorToken, usePalette } from '@/theme/colors';
import { getFontStyle, getLineHeightStyle, type TextVariant, TYPOGRAPHY } from '@/theme/fonts';

// React Native mirrors left and right in a right-to-left layout.
const ALIGNMENT_CLASSES = { start: 'text-left', center: 'text-center', end: 'text-right' };

interface AppTextProps extends Omit<TextProps, 'style'> {
  style?: TextStyle;
  variant?: TextVariant;
  color?: ColorToken;
  align?: keyof typeof ALIGNMENT_CLASSES;
}

function extractText(children: ReactNode): string {
  if (typeof children === 'string') return children;
  return Children.toArray(children)
    .filter((child) => typeof child === 'string')
    .join('');
}

/** All text in the app. It picks the font by the script of its content. */
export const AppText = memo(function AppText({
  variant = 'body',
  color = 'text',
  align = 'start',
  className = '',
  style,
  children,
  ...textProps
}: AppTextProps) {
  const palette = usePalette();
  const text = extractText(children);
  return (
    <Text
      className={`text-${variant} ${ALIGNMENT_CLASSES[align]} ${className}`}
      style={{
        color: palette[color],
        ...getFontStyle(variant, text),
        ...getLineHeightStyle(variant, text),
        ...style,
      }}
      maxFontSizeMultiplier={TYPOGRAPHY[variant].maxScale}
      lineBreakStrategyIOS="hangul-word"
      {...textProps}
    >
      {children}
    </Text>
  );
});
