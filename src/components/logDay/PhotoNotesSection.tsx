import Camera from 'lucide-react-native/icons/camera';
import { memo, useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DayPhoto } from '@/components/shared/DayPhoto';
import { AppText } from '@/components/ui/AppText';
import { ErrorText } from '@/components/ui/ErrorText';
import { Icon } from '@/components/ui/Icon';
import { Section } from '@/components/ui/Section';
import { Spinner } from '@/components/ui/Spinner';
import { SpringTouchable } from '@/components/ui/SpringTouchable';
import { TextField } from '@/components/ui/TextField';
import type { DayFormValues } from '@/domain/days/dayForm';
import { useIsLargeText } from '@/hooks/device';
import { useAddPhoto } from '@/hooks/photos';
import { useServices } from '@/hooks/runtime';
import type { PhotoSource } from '@/services/photoPicker';

import { PhotoSourceSheet } from './PhotoSourceSheet';
import { useDayField } from './useDayField';

function NotesField() {
  const { t } = useTranslation();
  const { value, setValue, errorMessage } = useDayField('notes');
  return (
    <TextField
      label={t('logDay.notes')}
      placeholder={t('logDay.notesPlaceholder')}
      value={value}
      onChangeText={setValue}
      multiline
      textAlignVertical="top"
      className="h-[110px] py-3"
      errorMessage={errorMessage}
    />
  );
}

export const PhotoNotesSection = memo(function PhotoNotesSection({
  dayId,
}: {
  dayId: string | null;
}) {
  const { t } = useTranslation();
  const { photoPicker } = useServices();
  const { value: photoPath, setValue: setPhotoPath } = useDayField('photoPath');
  const { getValues } = useFormContext<DayFormValues>();
  const addPhoto = useAddPhoto();
  const isLargeText = useIsLargeText();
  // Null while the sheet is closed.
  const [deniedSources, setDeniedSources] = useState<PhotoSource[] | null>(null);

  async function openSheet() {
    setDeniedSources(await photoPicker.listDeniedSources().catch(() => []));
  }

  function pickPhoto(source: PhotoSource) {
    addPhoto.mutate(
      { source, draft: { dayId, values: getValues() } },
      {
        onSuccess(result) {
          if (result.outcome === 'added') setPhotoPath(result.photoPath);
          if (result.outcome === 'denied') setDeniedSources([source]);
        },
      },
    );
  }

  const tileClasses = isLargeText ? 'min-h-28 w-full' : 'min-h-28 w-28';
  return (
    <Section title={t('logDay.photoAndNotes')}>
      <View className={`gap-3 ${isLargeText ? '' : 'flex-row items-start'}`}>
        <SpringTouchable
          label={photoPath ? t('photo.title') : t('photo.add')}
          disabled={addPhoto.isPending}
          onPress={() => void openSheet()}
        >
          {photoPath !== null && !addPhoto.isPending ? (
            <DayPhoto photoPath={photoPath} className={tileClasses} />
          ) : (
            <View
              className={`items-center justify-center gap-1 rounded-card border border-dashed border-outline p-2 ${tileClasses}`}
            >
              {addPhoto.isPending ? (
                <Spinner />
              ) : (
                <Icon icon={Camera} color="textMuted" size={22} />
              )}
              <AppText variant="small" color="textMuted" align="center">
                {t('photo.add')}
              </AppText>
            </View>
          )}
        </SpringTouchable>
        <View className={isLargeText ? '' : 'flex-1'}>
          <NotesField />
        </View>
      </View>
      <ErrorText message={addPhoto.isError ? t('photo.failed') : null} />
      {deniedSources && (
        <PhotoSourceSheet
          photoPath={photoPath}
          deniedSources={deniedSources}
          onPick={pickPhoto}
          onRemove={() => setPhotoPath(null)}
          onClose={() => setDeniedSources(null)}
        />
      )}
    </Section>
  );
});
