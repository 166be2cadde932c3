import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { ClimbedMark } from '@/components/shared/ClimbedMark';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { useInitialFocus } from '@/components/ui/useInitialFocus';
import type { Pin } from '@/domain/map/pins';
import { useIsReduceMotionEnabled } from '@/hooks/device';
import { openPeak, useOpenLogDay } from '@/hooks/navigation';
import { useFormatter } from '@/hooks/runtime';
import { useFloatingShadow } from '@/theme/colors';
import { MAX_CONTENT_WIDTH } from '@/theme/sizes';

const CONTAINER_STYLE = {
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  flexShrink: 1,
  alignSelf: 'center',
} as const;
const ENTERING_ANIMATION = FadeInDown.duration(180);

interface SelectedPeakCardProps {
  pin: Pin;
  /** True when an unclimbed pin means only that the peak is still to do in the current round. */
  isRoundFiltered: boolean;
  onClose(): void;
}

/** Takes screen reader focus when it mounts. */
function PeakHeading({ pin, isRoundFiltered }: Omit<SelectedPeakCardProps, 'onClose'>) {
  const { t } = useTranslation();
  const { getName, formatCalendarDate, formatHeight } = useFormatter();
  const headingRef = useInitialFocus();
  const { peak, climbedOn } = pin;
  const unclimbedText = isRoundFiltered ? t('map.card.notThisRound') : t('peak.notClimbed');
  return (
    <View ref={headingRef} accessible role="heading" className="flex-1">
      <AppText variant="title" numberOfLines={3}>
        {getName(peak)}
      </AppText>
      <View className="flex-row flex-wrap items-baseline gap-x-3">
        <AppText variant="small" color={climbedOn ? 'primary' : 'textMuted'} className="shrink">
          {climbedOn
            ? t('map.card.climbedOn', { date: formatCalendarDate(climbedOn) })
            : unclimbedText}
        </AppText>
        <AppText variant="data">{formatHeight(peak.heightM)}</AppText>
      </View>
    </View>
  );
}

/** The card that floats over the map for the selected pin. */
export function SelectedPeakCard({ pin, isRoundFiltered, onClose }: SelectedPeakCardProps) {
  const { t } = useTranslation();
  const isReduceMotionEnabled = useIsReduceMotionEnabled();
  const shadow = useFloatingShadow();
  const openLogDay = useOpenLogDay();
  const { peak, climbedOn } = pin;
  return (
    <Animated.View
      style={CONTAINER_STYLE}
      entering={isReduceMotionEnabled ? undefined : ENTERING_ANIMATION}
    >
      <View
        className="mx-4 mt-3 shrink rounded-card"
        style={shadow}
        onAccessibilityEscape={onClose}
      >
        <Card contourPatternIndex={0} className="shrink">
          <ScrollView alwaysBounceVertical={false} contentContainerClassName="gap-3 p-4 pt-3">
            <View className="flex-row items-center gap-3">
              <ClimbedMark state={climbedOn ? 'climbed' : 'unclimbed'} />
              <PeakHeading key={peak.id} pin={pin} isRoundFiltered={isRoundFiltered} />
              <View className="-me-2 self-start">
                <IconButton variant="plain" icon={X} label={t('common.close')} onPress={onClose} />
              </View>
            </View>
            <ButtonRow>
              <Button
                variant="secondary"
                label={t('logDay.title')}
                onPress={() => openLogDay([peak.id])}
              />
              <Button label={t('map.card.viewPeak')} onPress={() => openPeak(peak.id)} />
            </ButtonRow>
          </ScrollView>
        </Card>
      </View>
    </Animated.View>
  );
}
