import { useSegments } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsLargeText, useIsScreenReaderEnabled } from '@/hooks/device';
import { hideSnackbar, useSnackbarStore } from '@/store/snackbarStore';
import { useFloatingShadow } from '@/theme/colors';
import { GAP } from '@/theme/sizes';

import { AppText } from './AppText';
import { useMaxFooterHeight } from './footerHeights';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';
import { useKeyboardHeight } from './useKeyboardHeight';

const MESSAGE_DURATION_MS = 5000;
const ACTION_DURATION_MS = 10_000;
/** The distance that clears the tab bar and its floating button. */
const TAB_BAR_CLEARANCE = 144;

/** The distance from the bottom of the window that clears the keyboard and the screen's buttons. */
function useBottomOffset(): number {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const footerHeight = useMaxFooterHeight();
  const isTabScreen = useSegments()[0] === '(tabs)';
  // A footer rises with the keyboard, while the tab bar stays behind it.
  if (keyboardHeight > 0) return keyboardHeight + footerHeight + GAP;
  return insets.bottom + (isTabScreen ? TAB_BAR_CLEARANCE : footerHeight + GAP);
}

/** Shows the content of the snackbar store above every screen. */
export function Snackbar() {
  const { t } = useTranslation();
  const content = useSnackbarStore((state) => state.content);
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const isLargeText = useIsLargeText();
  const shadow = useFloatingShadow();
  const bottom = useBottomOffset();

  useAnnouncement(content?.message);
  useEffect(() => {
    // A screen reader user needs unlimited time to reach the action.
    if (!content || (content.action && isScreenReaderEnabled)) return;
    const durationMs = content.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS;
    const timeoutId = setTimeout(hideSnackbar, durationMs);
    return () => clearTimeout(timeoutId);
  }, [content, isScreenReaderEnabled]);

  if (!content) return null;
  const { message, action } = content;
  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-x-0 items-center px-4"
      style={{ bottom }}
    >
      <View
        className="w-full max-w-md flex-row flex-wrap items-center justify-end rounded-card bg-text ps-4"
        style={shadow}
      >
        <AppText
          variant="control"
          color="background"
          className={action && isLargeText ? 'w-full pe-4 pt-3.5' : 'grow basis-40 py-3.5 pe-2'}
        >
          {message}
        </AppText>
        <View className="max-w-full flex-row items-center">
          {action && (
            <Touchable
              label={action.label}
              onPress={() => {
                hideSnackbar();
                action.onPress();
              }}
              className="min-h-target min-w-target shrink justify-center px-2 py-2 active:opacity-70"
            >
              <AppText variant="heading" color="background" className="underline">
                {action.label}
              </AppText>
            </Touchable>
          )}
          <Touchable
            label={t('common.dismiss')}
            onPress={hideSnackbar}
            className="h-target w-target items-center justify-center active:opacity-70"
          >
            <Icon icon={X} color="background" size={18} />
          </Touchable>
        </View>
      </View>
    </View>
  );
}
