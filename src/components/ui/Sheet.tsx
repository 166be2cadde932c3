import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsReduceMotionEnabled } from '@/hooks/device';
import { GUTTER } from '@/theme/sizes';

import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { OverlayTitle } from './OverlayTitle';
import { Scrim } from './Scrim';

// The library's own background and handle carry English accessible names.
function SheetBackground() {
  return <View className="pointer-events-none absolute inset-0 rounded-t-3xl bg-background" />;
}

function SheetHandle() {
  return <View className="my-2 h-1 w-10 self-center rounded-full bg-contour" />;
}

interface SheetProps {
  title: string;
  /** Leaves vertical drags to the content, so that only the handle moves the sheet. */
  hasDraggableContent?: boolean;
  onClose(): void;
}

/** A bottom sheet as tall as its content, open while mounted. For text entry use Dialog. */
export function Sheet({
  title,
  hasDraggableContent = false,
  onClose,
  children,
}: PropsWithChildren<SheetProps>) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isReduceMotionEnabled = useIsReduceMotionEnabled();
  return (
    <Overlay label={title} onClose={onClose}>
      <Scrim onPress={onClose} />
      <BottomSheet
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        animateOnMount={!isReduceMotionEnabled}
        enablePanDownToClose
        enableContentPanningGesture={!hasDraggableContent}
        topInset={insets.top + GUTTER}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        onClose={onClose}
      >
        <BottomSheetScrollView>
          <View
            className="w-full max-w-content gap-3 self-center px-4"
            style={{ paddingBottom: insets.bottom + GUTTER }}
          >
            <View className="flex-row items-center gap-3">
              <OverlayTitle title={title} />
              <IconButton label={t('common.close')} icon={X} onPress={onClose} />
            </View>
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </Overlay>
  );
}
