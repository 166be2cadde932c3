import { router } from 'expo-router';
import Award from 'lucide-react-native/icons/award';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProBadge } from '@/components/shared/ProBadge';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { SpringTouchable } from '@/components/ui/SpringTouchable';
import type { CompletedRound } from '@/domain/certificates/completedRounds';
import { useCertificate } from '@/hooks/certificates';
import { useIsLargeText } from '@/hooks/device';
import { useFormatter } from '@/hooks/runtime';

import { CertificateThumbnail } from './CertificateThumbnail';
import { createCertificateHref } from './roundRoute';
import { useCompletionDetails } from './useCompletionDetails';

const THUMBNAIL_WIDTH = 80;
const MAX_TITLE_LINE_COUNT = 3;

export function CertificateCard({ completedRound }: { completedRound: CompletedRound }) {
  const { t } = useTranslation();
  const { formatCalendarDate, joinList } = useFormatter();
  const isLargeText = useIsLargeText();
  const { isLocked, holderName, runUnlocked } = useCertificate(completedRound);
  const { mountains, listTitle, roundName } = useCompletionDetails(completedRound);
  const date = formatCalendarDate(completedRound.completedOn);

  return (
    <SpringTouchable
      label={joinList([roundName, listTitle, date, isLocked ? t('common.pro') : holderName])}
      onPress={() => runUnlocked(() => router.navigate(createCertificateHref(completedRound)))}
    >
      <Card className="flex-row items-center gap-3.5 p-3">
        {!isLargeText && (
          <CertificateThumbnail
            mountains={mountains}
            icon={isLocked ? Lock : Award}
            width={THUMBNAIL_WIDTH}
          />
        )}
        <View className="flex-1 items-start gap-0.5">
          <AppText variant="label" color="accent">
            {roundName}
          </AppText>
          <AppText variant="title" numberOfLines={isLargeText ? undefined : MAX_TITLE_LINE_COUNT}>
            {listTitle}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {date}
          </AppText>
          {isLocked ? <ProBadge /> : holderName !== '' && <AppText>{holderName}</AppText>}
        </View>
        <Icon icon={ChevronRight} color="textMuted" size={18} isDirectional />
      </Card>
    </SpringTouchable>
  );
}
