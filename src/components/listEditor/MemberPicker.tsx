import { useTranslation } from 'react-i18next';

import { PeakSearchPanel } from '@/components/shared/PeakSearchPanel';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { FullScreenOverlay } from '@/components/ui/FullScreenOverlay';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import type { Peak } from '@/domain/catalog/types';
import { MAX_CUSTOM_LIST_MEMBER_COUNT } from '@/domain/lists/customPeak';

import type { MemberActions } from './useMembers';

interface MemberPickerProps {
  peakIds: readonly string[];
  actions: MemberActions;
  onClose(): void;
}

/** The peak search, open until Done so that several members can be ticked. */
export function MemberPicker({ peakIds, actions, onClose }: MemberPickerProps) {
  const { t } = useTranslation();
  const isFull = peakIds.length >= MAX_CUSTOM_LIST_MEMBER_COUNT;
  const limitMessage = isFull
    ? t('listEditor.errors.tooManyPeaks', { count: MAX_CUSTOM_LIST_MEMBER_COUNT })
    : null;
  useAnnouncement(limitMessage);

  function toggleMember({ id }: Peak) {
    if (peakIds.includes(id)) actions.removeMember(id);
    else if (!isFull) actions.addMember(id);
  }

  return (
    <FullScreenOverlay
      title={t('listEditor.addPeaks')}
      onClose={onClose}
      footer={
        <>
          <AppText variant="small" color={isFull ? 'accent' : 'textMuted'} align="center">
            {limitMessage ?? t('common.peakCount', { count: peakIds.length })}
          </AppText>
          <Button label={t('common.done')} onPress={onClose} />
        </>
      }
    >
      <PeakSearchPanel selectedPeakIds={peakIds} onPressPeak={toggleMember} />
    </FullScreenOverlay>
  );
}
