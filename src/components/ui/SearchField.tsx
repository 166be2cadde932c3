import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from './IconButton';
import { TextField } from './TextField';

const DEBOUNCE_MS = 80;
const MAX_QUERY_LENGTH = 100;

interface SearchFieldProps {
  /** The accessible name and the placeholder. */
  label: string;
  onChangeQuery(query: string): void;
  initialQuery?: string;
  autoFocus?: boolean;
}

/** Holds its own text and reports it after a pause, so that a keystroke re-renders no list. */
export function SearchField({
  label,
  onChangeQuery,
  initialQuery = '',
  autoFocus,
}: SearchFieldProps) {
  const { t } = useTranslation();
  const [text, setText] = useState(initialQuery);
  const reportQuery = useEffectEvent(onChangeQuery);

  useEffect(() => {
    const timeoutId = setTimeout(() => reportQuery(text.trim()), DEBOUNCE_MS);
    return () => clearTimeout(timeoutId);
  }, [text]);

  return (
    <TextField
      label={label}
      placeholder={label}
      icon={Search}
      value={text}
      onChangeText={setText}
      maxLength={MAX_QUERY_LENGTH}
      autoFocus={autoFocus}
      autoCorrect={false}
      autoCapitalize="none"
      returnKeyType="search"
      trailing={
        text !== '' && (
          <View className="-me-3">
            <IconButton
              label={t('common.clearSearch')}
              icon={X}
              variant="plain"
              onPress={() => setText('')}
            />
          </View>
        )
      }
    />
  );
}
