import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GAP, GUTTER } from '@/theme/sizes';

import { AppText } from './AppText';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Overlay } from './Overlay';
import { OverlayTitle } from './OverlayTitle';
import { Scrim } from './Scrim';

const AVOIDING_VIEW_STYLE = {
  flex: 1,
  alignItems: 'center',
  justifyContent: 'center',
  paddingHorizontal: GUTTER,
} as const;
const CONTENT_STYLE = { padding: 20, gap: GAP };

interface DialogProps {
  title: string;
  message?: string;
  onClose(): void;
}

/** A centred card that stays above the keyboard, open while mounted. */
export function Dialog({ title, message, onClose, children }: PropsWithChildren<DialogProps>) {
  const insets = useSafeAreaInsets();
  return (
    <Overlay label={title} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={AVOIDING_VIEW_STYLE}>
        <Scrim onPress={onClose} />
        <View
          className="w-full max-w-md shrink overflow-hidden rounded-3xl border border-border bg-background"
          style={{ marginTop: insets.top + GUTTER, marginBottom: insets.bottom + GUTTER }}
        >
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={CONTENT_STYLE}>
            <OverlayTitle title={title} />
            {message !== undefined && <AppText color="textMuted">{message}</AppText>}
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

interface ConfirmDialogProps extends DialogProps {
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isConfirmDisabled?: boolean;
  onConfirm(): void;
}

export function ConfirmDialog({
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isConfirmDisabled,
  onConfirm,
  children,
  ...dialogProps
}: PropsWithChildren<ConfirmDialogProps>) {
  const { t } = useTranslation();
  return (
    <Dialog {...dialogProps}>
      {children}
      <View className="pt-2">
        <ButtonRow>
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant="secondary"
            onPress={dialogProps.onClose}
          />
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isDisabled={isConfirmDisabled}
            onPress={onConfirm}
          />
        </ButtonRow>
      </View>
    </Dialog>
  );
}
