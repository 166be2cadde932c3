import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/Dialog';
import { useRuntime } from '@/hooks/runtime';

/** Asks for consent to merge the log with the cloud account that is signed in now. */
export function UploadLogButton() {
  const { t } = useTranslation();
  const { syncController } = useRuntime();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmUpload() {
    setIsConfirming(false);
    void syncController.confirmUpload();
  }

  return (
    <>
      <Button label={t('sync.upload.action')} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmDialog
          title={t('sync.upload.title')}
          message={t('sync.upload.message')}
          confirmLabel={t('sync.upload.confirm')}
          onConfirm={confirmUpload}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
