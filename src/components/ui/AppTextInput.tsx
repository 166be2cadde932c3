import type { Ref } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';

import { useFormatter } from '@/hooks/runtime';
import { usePalette } from '@/theme/colors';
import { getFontStyle, TYPOGRAPHY } from '@/theme/fonts';

/** The keyboard with digits, a decimal separator and a minus sign. The iOS number pads have no minus. */
export const SIGNED_DECIMAL_KEYBOARD =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

/** 30% in hexadecimal. iOS fades the selection's highlight itself, and Android draws it as given. */
const HIGHLIGHT_ALPHA = Platform.OS === 'android' ? '4D' : '';

/** Without it, a right-to-left layout shows -4 as 4-. Android reads `direction`, iOS `writingDirection`. */
const SIGNED_DECIMAL_STYLE = { direction: 'ltr', writingDirection: 'ltr' } as const;

export interface AppTextInputProps extends Omit<TextInputProps, 'style' | 'value'> {
  /** The accessible name. */
  label: string;
  value: string;
  ref?: Ref<TextInput>;
}

/** A bare input in the app's type. TextField and SearchField put a frame around it. */
export function AppTextInput({ label, className = '', ...inputProps }: AppTextInputProps) {
  const palette = usePalette();
  const { direction } = useFormatter();
  return (
    <TextInput
      aria-label={label}
      className={`min-h-target min-w-0 text-input ${className}`}
      style={{
        color: palette.text,
        // Unlike Text, TextInput does not mirror its alignment.
        textAlign: direction === 'rtl' ? 'right' : 'left',
        ...(inputProps.keyboardType === SIGNED_DECIMAL_KEYBOARD && SIGNED_DECIMAL_STYLE),
        ...getFontStyle('input', inputProps.value || (inputProps.placeholder ?? '')),
      }}
      placeholderTextColor={palette.textMuted}
      selectionColor={palette.primary + HIGHLIGHT_ALPHA}
      selectionHandleColor={palette.primary}
      cursorColor={palette.primary}
      maxFontSizeMultiplier={TYPOGRAPHY.input.maxScale}
      {...inputProps}
    />
  );
}
