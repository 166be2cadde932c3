import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { CompletedRound } from '@/domain/certificates/completedRounds';
import { useFormatter } from '@/hooks/runtime';

import { createArtworkSvg } from './certificateArtwork';
import { type CertificatePage, layOutLines } from './certificatePage';
import { useCompletionDetails } from './useCompletionDetails';

export function useCertificatePage(
  completedRound: CompletedRound,
  holderName: string,
): CertificatePage {
  const { t } = useTranslation();
  const { languageTag, direction, joinDetails } = useFormatter();
  const { mountains, listTitle, roundName, period, daysOut, lastPeak } =
    useCompletionDetails(completedRound);
  const artworkSvg = useMemo(() => createArtworkSvg(mountains), [mountains]);

  return {
    title: joinDetails([listTitle, roundName]),
    languageTag,
    direction,
    artworkSvg,
    lines: layOutLines({
      heading: t('certificates.heading'),
      listTitle,
      awardedTo: t('certificates.awardedTo'),
      holderName,
      achievement: t('certificates.achievement', { count: completedRound.round.totalCount }),
      period: joinDetails([roundName, period]),
      details: joinDetails([daysOut, lastPeak]),
    }),
  };
}
