import PenLine from 'lucide-react-native/icons/pen-line';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DiscardDialog } from '@/components/shared/DiscardDialog';
import { useDescribeWriteError } from '@/components/shared/useWriteErrorHandler';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Dialog } from '@/components/ui/Dialog';
import { TextField } from '@/components/ui/TextField';
import { MAX_HOLDER_NAME_LENGTH } from '@/domain/records/logRecord';

interface HolderNameDialogProps {
  initialName: string;
  /** Receives the trimmed name and closes the dialog. If it rejects, the dialog shows the error. */
  onSave(name: string): unknown;
  onClose(): void;
}

interface HolderNameFormProps extends HolderNameDialogProps {
  onChangeName(name: string): void;
}

/** Separate from the dialog, because an input inside an overlay must hold its own text. */
function HolderNameForm({ initialName, onChangeName, onSave, onClose }: HolderNameFormProps) {
  const { t } = useTranslation();
  const describeWriteError = useDescribeWriteError();
  const [name, setName] = useState(initialName);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function saveName() {
    setErrorMessage(null);
    try {
      await onSave(name.trim());
    } catch (error) {
      setErrorMessage(describeWriteError(error));
    }
  }

  return (
    <>
      <TextField
        label={t('holderName.label')}
        icon={PenLine}
        value={name}
        errorMessage={errorMessage}
        onChangeText={(text) => {
          setName(text);
          onChangeName(text);
        }}
        onSubmitEditing={() => void saveName()}
        maxLength={MAX_HOLDER_NAME_LENGTH}
        autoFocus
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
      />
      <ButtonRow>
        <Button label={t('common.cancel')} variant="secondary" onPress={onClose} />
        <Button label={t('common.save')} onPress={() => void saveName()} />
      </ButtonRow>
    </>
  );
}

/** Edits the name on certificates, open while mounted. */
export function HolderNameDialog({ initialName, onSave, onClose }: HolderNameDialogProps) {
  const { t } = useTranslation();
  const [hasChanges, setHasChanges] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  return (
    <>
      <Dialog
        title={t('holderName.label')}
        message={t('holderName.hint')}
        onClose={hasChanges ? () => setIsConfirmingDiscard(true) : onClose}
      >
        <HolderNameForm
          initialName={initialName}
          onChangeName={(name) => setHasChanges(name.trim() !== initialName)}
          onSave={onSave}
          onClose={onClose}
        />
      </Dialog>
      {isConfirmingDiscard && (
        <DiscardDialog onClose={() => setIsConfirmingDiscard(false)} onConfirm={onClose} />
      )}
    </>
  );
}
