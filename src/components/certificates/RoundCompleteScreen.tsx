import { router } from 'expo-router';
import Award from 'lucide-react-native/icons/award';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Flag from 'lucide-react-native/icons/flag';
import Lock from 'lucide-react-native/icons/lock';
import Mountain from 'lucide-react-native/icons/mountain';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { RowCard } from '@/components/ui/Card';
import { Contours } from '@/components/ui/Contours';
import { DisplayHeading } from '@/components/ui/DisplayHeading';
import { Icon } from '@/components/ui/Icon';
import { navigateBack } from '@/components/ui/NavigationBar';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import type { CompletedRound } from '@/domain/certificates/completedRounds';
import { useCertificate } from '@/hooks/certificates';
import { useFormatter } from '@/hooks/runtime';
import { MAX_CONTENT_WIDTH } from '@/theme/sizes';

import { IncompleteRoundScreen } from './IncompleteRoundScreen';
import { createCertificateHref, useRouteRound } from './roundRoute';
import { Sunrise } from './Sunrise';
import { useCompletionDetails } from './useCompletionDetails';

const SUNRISE_WINDOW_FRACTION = 0.35;
const TOP_PADDING = 32;

function Celebration({ completedRound }: { completedRound: CompletedRound }) {
  const { t } = useTranslation();
  const { joinDetails, joinList } = useFormatter();
  const insets = useSafeAreaInsets();
  const { width: windowWidth, height: windowHeight } = useWindowDimensions();
  // In a window wider than the content column, the scene cannot reach the edges and is a card.
  const isFullBleed = windowWidth <= MAX_CONTENT_WIDTH;
  const { isLocked, runUnlocked } = useCertificate(completedRound);
  const { mountains, listTitle, period, daysOut, lastPeak } = useCompletionDetails(completedRound);
  const { round } = completedRound;
  const status = t('rounds.completeTitle', { number: round.number });
  const peakCount = t('common.peakCount', { count: round.totalCount });
  const facts = [
    { icon: Mountain, text: joinDetails([peakCount, daysOut]) },
    { icon: CalendarDays, text: period },
    { icon: Flag, text: lastPeak },
  ].filter(({ text }) => text !== null);

  useAnnouncement(joinList([listTitle, status]));

  return (
    <Screen
      isFullBleed={isFullBleed}
      footer={
        <>
          <Button
            label={isLocked ? t('completion.unlockCertificate') : t('completion.viewCertificate')}
            icon={isLocked ? Lock : Award}
            onPress={() => runUnlocked(() => router.replace(createCertificateHref(completedRound)))}
          />
          <Button label={t('common.done')} variant="plain" onPress={navigateBack} />
        </>
      }
    >
      <ScreenScroll>
        <View
          className={`overflow-hidden bg-surface ${isFullBleed ? '-mx-4' : 'mt-4 rounded-card border border-border'}`}
          style={{ paddingTop: TOP_PADDING + (isFullBleed ? insets.top : 0) }}
        >
          <Contours />
          <Sunrise mountains={mountains} height={windowHeight * SUNRISE_WINDOW_FRACTION} />
        </View>
        <View className="gap-1 py-3">
          <AppText variant="label" color="accent" align="center">
            {status}
          </AppText>
          <DisplayHeading align="center">{listTitle}</DisplayHeading>
          <AppText color="textMuted" align="center">
            {t('completion.congratulations')}
          </AppText>
        </View>
        <RowCard>
          {facts.map(({ icon, text }) => (
            <View key={text} className="flex-row items-center gap-3 px-3.5 py-3">
              <Icon icon={icon} color="primary" />
              <AppText className="flex-1">{text}</AppText>
            </View>
          ))}
        </RowCard>
      </ScreenScroll>
    </Screen>
  );
}

export function RoundCompleteScreen() {
  const routeRound = useRouteRound();
  if (!routeRound) return <NotFoundScreen />;
  const { list, round, completedRound } = routeRound;
  if (!completedRound) return <IncompleteRoundScreen list={list} round={round} />;
  return <Celebration completedRound={completedRound} />;
}
