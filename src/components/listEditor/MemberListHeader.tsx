import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { useMemo } from 'react';
import { useFormContext, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Skyline } from '@/components/shared/Skyline';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { ErrorText } from '@/components/ui/ErrorText';
import { Section } from '@/components/ui/Section';
import { useIsCompactLayout } from '@/components/ui/useIsCompactLayout';
import type { CustomListFormValues } from '@/domain/lists/customListForm';
import { MAX_CUSTOM_LIST_MEMBER_COUNT } from '@/domain/lists/customPeak';
import { createSkyline } from '@/domain/lists/skyline';

import { FormTextField } from './FormTextField';
import { useDescribeFieldError } from './useDescribeFieldError';
import type { Member } from './useMembers';

/** The skyline that the list will have, with its size and what to do next. */
function SkylinePreview({ members }: { members: readonly Member[] }) {
  const { t } = useTranslation();
  const mountains = useMemo(
    () => createSkyline(members.flatMap(({ peak }) => peak ?? [])),
    [members],
  );
  const isCompactLayout = useIsCompactLayout();
  const isEmpty = members.length === 0;
  const hasSkyline = !isEmpty && !isCompactLayout;
  return (
    <Card contourPatternIndex={1}>
      <View accessible className={`gap-1 px-4 ${hasSkyline ? 'pb-2 pt-3.5' : 'py-3.5'}`}>
        <AppText variant="title">
          {isEmpty ? t('listEditor.emptyTitle') : t('common.peakCount', { count: members.length })}
        </AppText>
        <AppText variant="small" color="textMuted">
          {isEmpty ? t('listEditor.emptyMessage') : t('listEditor.reorderHint')}
        </AppText>
      </View>
      {hasSkyline && (
        <View aria-hidden className="h-14">
          <Skyline mountains={mountains} />
        </View>
      )}
    </Card>
  );
}

interface MemberListHeaderProps {
  members: readonly Member[];
  onAddPeaks(): void;
  onCreatePeak(): void;
}

export function MemberListHeader({ members, onAddPeaks, onCreatePeak }: MemberListHeaderProps) {
  const { t } = useTranslation();
  const { control } = useFormContext<CustomListFormValues>();
  const { errors } = useFormState({ control, name: 'peakIds' });
  const describeFieldError = useDescribeFieldError();
  const isFull = members.length >= MAX_CUSTOM_LIST_MEMBER_COUNT;

  return (
    <View className="gap-3 pb-3">
      <FormTextField
        control={control}
        name="title"
        label={t('listEditor.name')}
        placeholder={t('listEditor.namePlaceholder')}
        returnKeyType="done"
      />
      <Section title={t('logDay.peaks')}>
        <ErrorText message={describeFieldError(errors.peakIds?.message)} />
        <SkylinePreview members={members} />
      </Section>
      {isFull ? (
        <AppText variant="small" color="accent" className="px-1">
          {t('listEditor.errors.tooManyPeaks', { count: MAX_CUSTOM_LIST_MEMBER_COUNT })}
        </AppText>
      ) : (
        <ButtonRow>
          <Button
            label={t('listEditor.addPeaks')}
            icon={Search}
            variant="dashed"
            onPress={onAddPeaks}
          />
          <Button label={t('peak.custom')} icon={Plus} variant="dashed" onPress={onCreatePeak} />
        </ButtonRow>
      )}
    </View>
  );
}
