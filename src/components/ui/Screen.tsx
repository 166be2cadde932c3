import { createContext, type PropsWithChildren, type ReactNode, use, useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GAP, GUTTER } from '@/theme/sizes';

import { useRegisterFooterHeight } from './footerHeights';

const FooterHeightContext = createContext(0);
const FILL_STYLE = { flex: 1 };

interface ScreenProps {
  header?: ReactNode;
  /** The main buttons. They stay above the home indicator and the keyboard. */
  footer?: ReactNode;
  /** Lets artwork run under the status bar. */
  isFullBleed?: boolean;
}

/** The frame of every screen: background, safe areas and a column of readable width. */
export function Screen({
  header,
  footer,
  isFullBleed = false,
  children,
}: PropsWithChildren<ScreenProps>) {
  const insets = useSafeAreaInsets();
  const [measuredHeight, setMeasuredHeight] = useState(0);
  const footerHeight = footer ? measuredHeight : 0;
  useRegisterFooterHeight(footerHeight);
  return (
    <View
      className="flex-1 bg-background"
      style={{
        paddingTop: isFullBleed ? 0 : insets.top,
        paddingHorizontal: Math.max(insets.left, insets.right),
      }}
    >
      <View className="w-full max-w-content flex-1 self-center">
        {header}
        <FooterHeightContext value={footerHeight}>{children}</FooterHeightContext>
      </View>
      {footer ? (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            className="border-t border-border bg-background"
            style={{ paddingBottom: insets.bottom }}
          >
            <View
              className="w-full max-w-content gap-2 self-center px-4 py-3"
              onLayout={(event) => setMeasuredHeight(event.nativeEvent.layout.height)}
            >
              {footer}
            </View>
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

/** The scrolling body of a Screen. It keeps the focused field above the keyboard and the footer. */
export function ScreenScroll({
  bottomPadding = GUTTER,
  children,
}: PropsWithChildren<{ bottomPadding?: number }>) {
  const insets = useSafeAreaInsets();
  const footerHeight = use(FooterHeightContext);
  return (
    <KeyboardAwareScrollView
      style={FILL_STYLE}
      bottomOffset={footerHeight + 3 * GUTTER}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        gap: GAP,
        paddingHorizontal: GUTTER,
        paddingBottom: bottomPadding + (footerHeight > 0 ? 0 : insets.bottom),
      }}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}
