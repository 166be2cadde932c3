import { zodResolver } from '@hookform/resolvers/zod';
import Trash from 'lucide-react-native/icons/trash';
import { useRef } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { type FlatList, Keyboard } from 'react-native';

import { useDiscardGuard } from '@/components/shared/useDiscardGuard';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/Dialog';
import { ErrorText } from '@/components/ui/ErrorText';
import { IconButton } from '@/components/ui/IconButton';
import { NavigationBar } from '@/components/ui/NavigationBar';
import { Screen } from '@/components/ui/Screen';
import { createCustomListFormValues, customListFormSchema } from '@/domain/lists/customListForm';
import type { CustomList } from '@/domain/records/logRecord';

import { MemberList } from './MemberList';
import { useListSubmission } from './useListSubmission';
import type { Member } from './useMembers';

/** Edits `originalList`, or creates a list when it is null. */
export function ListForm({ originalList }: { originalList: CustomList | null }) {
  const { t } = useTranslation();
  const form = useForm({
    defaultValues: createCustomListFormValues(originalList),
    resolver: zodResolver(customListFormSchema),
  });
  const { discardDialog, allowLeaving } = useDiscardGuard(form.formState.isDirty);
  const submission = useListSubmission(originalList?.id ?? null, allowLeaving);
  const listRef = useRef<FlatList<Member>>(null);

  function submitForm() {
    Keyboard.dismiss();
    const revealErrors = () => listRef.current?.scrollToOffset({ offset: 0, animated: false });
    void form.handleSubmit(submission.submitValues, revealErrors)();
  }

  return (
    <Screen
      header={
        <NavigationBar
          title={originalList ? t('listDetail.edit') : t('catalog.newCustomList')}
          isModal
          actions={
            originalList && (
              <IconButton
                label={t('listEditor.delete.action')}
                icon={Trash}
                onPress={() => submission.requestDeletion(originalList.id)}
              />
            )
          }
        />
      }
      footer={
        <>
          <ErrorText message={submission.errorMessage} />
          <Button label={t('listEditor.save')} isBusy={submission.isWriting} onPress={submitForm} />
        </>
      }
    >
      <FormProvider {...form}>
        <MemberList ref={listRef} />
      </FormProvider>
      {discardDialog}
      {submission.confirmation && (
        <ConfirmDialog
          {...submission.confirmation}
          isDestructive
          onClose={submission.dismissConfirmation}
        />
      )}
    </Screen>
  );
}
