import type { LucideIcon } from 'lucide-react-native';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { ErrorText } from './ErrorText';
import { Icon } from './Icon';

export interface TextFieldProps extends AppTextInputProps {
  icon?: LucideIcon;
  /** A unit or a button after the text. */
  trailing?: ReactNode;
  errorMessage?: string | null;
}

/** A framed input with its error. Its visible label is the title of the enclosing Section. */
export function TextField({ icon, trailing, errorMessage, ...inputProps }: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const validBorderClass = isFocused ? 'border-primary' : 'border-border';
  return (
    <View className="gap-1.5">
      <View
        className={`min-h-button flex-row items-center gap-2.5 rounded-card border bg-surface px-3.5 ${errorMessage ? 'border-danger' : validBorderClass}`}
      >
        {icon && <Icon icon={icon} color="textMuted" />}
        <AppTextInput
          {...inputProps}
          className={`flex-1 ${inputProps.className ?? ''}`}
          onFocus={(event) => {
            setIsFocused(true);
            inputProps.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
        />
        {trailing}
      </View>
      <ErrorText message={errorMessage} />
    </View>
  );
}
