import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ui/Dialog';

interface DiscardDialogProps {
  title?: string;
  message?: string;
  onClose(): void;
  onConfirm(): void;
}

/** Asks before unsaved input is lost, open while mounted. */
export function DiscardDialog({ title, message, onClose, onConfirm }: DiscardDialogProps) {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      title={title ?? t('discard.title')}
      message={message ?? t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      isDestructive
      onClose={onClose}
      onConfirm={onConfirm}
    />
  );
}
