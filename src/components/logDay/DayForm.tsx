import { zodResolver } from '@hookform/resolvers/zod';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateField } from '@/components/shared/DateField';
import { useDiscardGuard } from '@/components/shared/useDiscardGuard';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { ConfirmDialog } from '@/components/ui/Dialog';
import { ErrorText } from '@/components/ui/ErrorText';
import { IconButton } from '@/components/ui/IconButton';
import { NavigationBar } from '@/components/ui/NavigationBar';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { useIsCompactLayout } from '@/components/ui/useIsCompactLayout';
import { createDayFormSchema, type DayFormValues } from '@/domain/days/dayForm';
import type { DayOut } from '@/domain/days/dayOut';
import type { DayOutErrorCode } from '@/domain/days/dayOutSchema';
import { useToday } from '@/hooks/device';
import { useIsAddingPhoto } from '@/hooks/photos';
import { takeRecoveredValues } from '@/store/recoveredFormStore';

import { CompanionsSection } from './CompanionsSection';
import { ConditionsSection } from './ConditionsSection';
import { PeaksSection } from './PeaksSection';
import { PhotoNotesSection } from './PhotoNotesSection';
import { useDayField } from './useDayField';
import { useDaySubmission } from './useDaySubmission';

function DayDateField() {
  const { t } = useTranslation();
  const { value, setValue, errorMessage } = useDayField('date');
  return (
    <DateField
      label={t('logDay.date')}
      value={value}
      onChange={setValue}
      errorMessage={errorMessage}
    />
  );
}

interface DayFormProps {
  initialValues: DayFormValues;
  /** The day being edited, or null for a new one. */
  storedDay: DayOut | null;
  onAddAnother?(savedDay: DayOut): void;
}

export function DayForm({ initialValues, storedDay, onAddAnother }: DayFormProps) {
  const { t } = useTranslation();
  const today = useToday();
  const form = useForm({
    defaultValues: initialValues,
    resolver: zodResolver(createDayFormSchema(today, storedDay?.date)),
    mode: 'onChange',
  });
  const { reset } = form;
  useEffect(() => {
    const recoveredValues = takeRecoveredValues();
    if (recoveredValues) reset(recoveredValues, { keepDefaultValues: true });
  }, [reset]);

  const { isDirty, errors } = form.formState;
  const { discardDialog, allowLeaving } = useDiscardGuard(isDirty);
  const submission = useDaySubmission({ storedDay, allowLeaving, onAddAnother });
  const isCompact = useIsCompactLayout();
  const isAddingPhoto = useIsAddingPhoto();

  // The footer repeats the error that disables Save, because its field can be scrolled out of view.
  const errorCode = Object.values(errors)[0]?.message as DayOutErrorCode | undefined;
  const fieldErrorMessage = errorCode && t(`dayErrors.${errorCode}`);
  // A form with no peak yet keeps Save enabled, so that pressing it shows what is missing.
  const isSaveDisabled = Object.keys(errors).length > 0 || isAddingPhoto;
  const submitForm = (addsAnother: boolean) =>
    void form.handleSubmit((details) => submission.submitDetails(details, { addsAnother }))();
  const addAnotherButton = (
    <Button
      label={t('logDay.saveAndAdd')}
      variant="secondary"
      isDisabled={isSaveDisabled}
      onPress={() => submitForm(true)}
    />
  );
  const deleteButton = storedDay && (
    <IconButton
      label={t('logDay.delete')}
      icon={Trash}
      onPress={() => submission.deleteStoredDay(storedDay)}
    />
  );

  return (
    <Screen
      header={
        <NavigationBar
          title={storedDay ? t('logDay.editTitle') : t('logDay.title')}
          isModal
          actions={deleteButton}
        />
      }
      footer={
        <>
          <ErrorText message={submission.errorMessage} />
          <ErrorText message={fieldErrorMessage} isDuplicate />
          <ButtonRow>
            {!storedDay && !isCompact && addAnotherButton}
            <Button
              label={t('logDay.save')}
              isDisabled={isSaveDisabled}
              hint={fieldErrorMessage}
              onPress={() => submitForm(false)}
            />
          </ButtonRow>
        </>
      }
    >
      <FormProvider {...form}>
        <ScreenScroll>
          <DayDateField />
          <PeaksSection />
          <ConditionsSection />
          <CompanionsSection />
          <PhotoNotesSection dayId={storedDay?.id ?? null} />
          {!storedDay && isCompact && addAnotherButton}
        </ScreenScroll>
      </FormProvider>
      {discardDialog}
      {submission.warning && (
        <ConfirmDialog
          title={t('certificateWarning.title')}
          message={t('certificateWarning.message', { lists: submission.warning.listTitles })}
          confirmLabel={t('certificateWarning.confirm')}
          isDestructive
          onConfirm={submission.warning.confirmWrite}
          onClose={submission.dismissWarning}
        />
      )}
    </Screen>
  );
}
