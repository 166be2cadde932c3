import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { DisplayHeading } from '@/components/ui/DisplayHeading';
import { NavigationBar } from '@/components/ui/NavigationBar';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import type { CompletedRound } from '@/domain/certificates/completedRounds';
import { openPaywall } from '@/hooks/access';

import { CertificateThumbnail } from './CertificateThumbnail';
import { useCompletionDetails } from './useCompletionDetails';

/** The thumbnail's width as a fraction of the window's height, so that it fits under the text. */
const THUMBNAIL_WINDOW_FRACTION = 0.29;

export function LockedCertificateScreen({ completedRound }: { completedRound: CompletedRound }) {
  const { t } = useTranslation();
  const { mountains, listTitle } = useCompletionDetails(completedRound);
  const thumbnailWidth = useWindowDimensions().height * THUMBNAIL_WINDOW_FRACTION;
  return (
    <Screen
      header={<NavigationBar title={t('certificates.view')} />}
      footer={
        <Button
          label={t('completion.unlockCertificate')}
          icon={Lock}
          onPress={() => openPaywall('certificates')}
        />
      }
    >
      <ScreenScroll>
        <View className="items-center gap-2 px-4 pt-4">
          <AppText variant="label" color="accent" align="center">
            {t('rounds.completeTitle', { number: completedRound.round.number })}
          </AppText>
          <DisplayHeading align="center">{listTitle}</DisplayHeading>
          <AppText color="textMuted" align="center" className="pb-5">
            {t('certificates.locked')}
          </AppText>
          <CertificateThumbnail mountains={mountains} icon={Lock} width={thumbnailWidth} />
        </View>
      </ScreenScroll>
    </Screen>
  );
}
