import { zodResolver } from '@hookform/resolvers/zod';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DiscardDialog } from '@/components/shared/DiscardDialog';
import { AppText } from '@/components/ui/AppText';
import { SIGNED_DECIMAL_KEYBOARD } from '@/components/ui/AppTextInput';
import { Button } from '@/components/ui/Button';
import { RowCard } from '@/components/ui/Card';
import { FullScreenOverlay } from '@/components/ui/FullScreenOverlay';
import { MenuRow } from '@/components/ui/MenuRow';
import { ScreenScroll } from '@/components/ui/Screen';
import type { Coordinates } from '@/domain/catalog/types';
import { formatCoordinateText, parseCoordinatePair } from '@/domain/lists/coordinateText';
import {
  createCustomPeakFormSchema,
  createCustomPeakFormValues,
} from '@/domain/lists/customPeakForm';
import type { CustomPeak } from '@/domain/records/logRecord';
import { useFormatter, useServices } from '@/hooks/runtime';
import type { Place } from '@/services/placeSearch/placeSearch';

import { FormTextField } from './FormTextField';
import { PlaceSearchPanel } from './PlaceSearchPanel';

const SET_VALUE_OPTIONS = { shouldDirty: true, shouldValidate: true };

interface CustomPeakFormProps {
  /** The peak being corrected, or null for a new one. */
  originalPeak: CustomPeak | null;
  onSubmit(peak: CustomPeak): void;
  onClose(): void;
}

/** Returns a custom peak to the list editor, which stores it when the list is saved. */
export function CustomPeakForm({ originalPeak, onSubmit, onClose }: CustomPeakFormProps) {
  const { t } = useTranslation();
  const { generateId } = useServices();
  const { heightUnit } = useFormatter();
  // One id for the life of the form, so that a double tap cannot add two peaks.
  const [peakId] = useState(() => originalPeak?.id ?? generateId());
  const [overlay, setOverlay] = useState<'placeSearch' | 'discard' | null>(null);
  const { control, formState, getValues, setValue, setFocus, handleSubmit } = useForm({
    defaultValues: createCustomPeakFormValues(originalPeak, heightUnit),
    resolver: zodResolver(createCustomPeakFormSchema(originalPeak, heightUnit)),
  });
  const { isDirty } = formState;
  const closeOverlay = () => setOverlay(null);

  function setCoordinates({ lat, lon }: Coordinates) {
    setValue('lat', formatCoordinateText(lat), SET_VALUE_OPTIONS);
    setValue('lon', formatCoordinateText(lon), SET_VALUE_OPTIONS);
  }

  function splitCoordinatePair(text: string) {
    const coordinates = parseCoordinatePair(text);
    if (coordinates) setCoordinates(coordinates);
  }

  function applyPlace(place: Place) {
    if (getValues('name').trim() === '') setValue('name', place.name, SET_VALUE_OPTIONS);
    setCoordinates(place);
    closeOverlay();
  }

  function submitForm() {
    // Pressing a button leaves the focus in the input, so a typed pair can still be unsplit.
    getValues(['lat', 'lon']).forEach(splitCoordinatePair);
    void handleSubmit((details) => onSubmit({ ...details, id: peakId }))();
  }

  const coordinateProps = {
    control,
    keyboardType: SIGNED_DECIMAL_KEYBOARD,
    autoCorrect: false,
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onCompleteText: splitCoordinatePair,
  } as const;

  return (
    <>
      <FullScreenOverlay
        title={originalPeak ? t('customPeak.edit') : t('peak.custom')}
        onClose={isDirty ? () => setOverlay('discard') : onClose}
        footer={
          <Button
            label={originalPeak ? t('common.done') : t('customPeak.add')}
            onPress={submitForm}
          />
        }
      >
        <ScreenScroll>
          <RowCard>
            <MenuRow
              icon={MapPin}
              label={t('customPeak.search.title')}
              description={t('customPeak.search.hint')}
              onPress={() => setOverlay('placeSearch')}
            />
          </RowCard>
          <FormTextField
            control={control}
            name="name"
            label={t('peakSearch.placeholder')}
            autoCapitalize="words"
            autoCorrect={false}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => setFocus('lat')}
          />
          <FormTextField
            {...coordinateProps}
            name="lat"
            label={t('customPeak.latitude')}
            onSubmitEditing={() => setFocus('lon')}
          />
          <FormTextField
            {...coordinateProps}
            name="lon"
            label={t('customPeak.longitude')}
            onSubmitEditing={() => setFocus('heightM')}
          />
          <AppText variant="small" color="textMuted" className="px-1">
            {t('customPeak.coordinatesHint')}
          </AppText>
          <FormTextField
            control={control}
            name="heightM"
            label={t(`customPeak.height.${heightUnit}`)}
            keyboardType="decimal-pad"
          />
        </ScreenScroll>
      </FullScreenOverlay>
      {overlay === 'placeSearch' && (
        <FullScreenOverlay title={t('customPeak.search.title')} onClose={closeOverlay}>
          <PlaceSearchPanel
            initialQuery={getValues('name')}
            onSelect={applyPlace}
            onClose={closeOverlay}
          />
        </FullScreenOverlay>
      )}
      {overlay === 'discard' && <DiscardDialog onClose={closeOverlay} onConfirm={onClose} />}
    </>
  );
}
