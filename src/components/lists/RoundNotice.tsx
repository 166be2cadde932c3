import { router } from 'expo-router';
import Award from 'lucide-react-native/icons/award';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import type { ListProgress, Round } from '@/domain/rounds/rounds';
import { openPaywall, useAccess } from '@/hooks/access';

import { useRoundText } from './useRoundText';

interface RoundNoticeProps {
  progress: ListProgress;
  round: Round;
  onStartRound(): void;
}

/** The banners of a read-only list and of a complete round. */
export function RoundNotice({
  progress: { list, currentRound },
  round,
  onStartRound,
}: RoundNoticeProps) {
  const { t } = useTranslation();
  const roundText = useRoundText();
  const isReadOnly = !useAccess().isAllowed({ type: 'writeToList', listId: list.id });
  const canStartRound =
    !isReadOnly && list.activatedAt !== null && round.number === currentRound.number;
  const openCertificate = () =>
    router.navigate({
      pathname: '/certificate',
      params: { listId: list.id, roundNumber: round.number },
    });

  return (
    <>
      {isReadOnly && (
        <Banner icon={Lock} message={t('listDetail.readOnlyMessage')}>
          <Button
            label={t('common.seePro')}
            variant="secondary"
            onPress={() => openPaywall('readOnlyList')}
          />
        </Banner>
      )}
      {round.state === 'complete' && (
        <Banner
          icon={Award}
          title={t('rounds.completeTitle', { number: round.number })}
          message={roundText.getPeriod(round) ?? undefined}
        >
          <ButtonRow>
            <Button label={t('certificates.view')} variant="secondary" onPress={openCertificate} />
            {canStartRound && <Button label={t('rounds.start.action')} onPress={onStartRound} />}
          </ButtonRow>
        </Banner>
      )}
    </>
  );
}
