import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER } from '@/theme/sizes';

import { useKeyboardHeight } from './useKeyboardHeight';

// A filtered or re-sorted list must not scroll to follow the row that was on top.
const CONTENT_POSITION = { disabled: true };

interface ScreenListProps<Item> extends FlashListProps<Item> {
  bottomPadding?: number;
  /** The list scrolls to its top when this changes, as for a new search. */
  resetKey?: string;
}

/** The virtualised body of a Screen. Its last row can scroll above the keyboard. */
export function ScreenList<Item>({
  bottomPadding = GUTTER,
  resetKey,
  ...listProps
}: ScreenListProps<Item>) {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const listRef = useRef<FlashListRef<Item>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [resetKey]);

  return (
    <FlashList
      ref={listRef}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={CONTENT_POSITION}
      contentContainerStyle={{
        paddingHorizontal: GUTTER,
        paddingBottom: bottomPadding + Math.max(insets.bottom, keyboardHeight),
      }}
      {...listProps}
    />
  );
}
