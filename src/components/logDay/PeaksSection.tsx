import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { memo, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ClimbedMark } from '@/components/shared/ClimbedMark';
import { PeakSearchPanel } from '@/components/shared/PeakSearchPanel';
import { PeakSummary } from '@/components/shared/PeakSummary';
import { AppText } from '@/components/ui/AppText';
import { RowCard } from '@/components/ui/Card';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { ErrorText } from '@/components/ui/ErrorText';
import { FullScreenOverlay } from '@/components/ui/FullScreenOverlay';
import { IconButton } from '@/components/ui/IconButton';
import { MenuRow } from '@/components/ui/MenuRow';
import { Section } from '@/components/ui/Section';
import { resolvePeaks } from '@/domain/catalog/catalog';
import { findNearbyPeaks } from '@/domain/search/nearbyPeaks';
import { usePeaksById } from '@/hooks/peaks';
import { useVisiblePeaks } from '@/hooks/peakSearch';
import { useFormatter } from '@/hooks/runtime';

import { useDayField } from './useDayField';

const MAX_SUGGESTION_COUNT = 3;

export const PeaksSection = memo(function PeaksSection() {
  const { t } = useTranslation();
  const { getName } = useFormatter();
  const { value: peakIds, setValue: setPeakIds, errorMessage } = useDayField('peakIds');
  const peaksById = usePeaksById();
  const visiblePeaks = useVisiblePeaks();
  const [isSearching, setIsSearching] = useState(false);
  const peaks = useMemo(() => resolvePeaks(peakIds, peaksById), [peakIds, peaksById]);
  const nearbyPeaks = useMemo(
    () => findNearbyPeaks(peaks, visiblePeaks, MAX_SUGGESTION_COUNT),
    [peaks, visiblePeaks],
  );

  function togglePeak(peakId: string) {
    setPeakIds(
      peakIds.includes(peakId) ? peakIds.filter((id) => id !== peakId) : [...peakIds, peakId],
    );
  }

  return (
    <Section title={t('logDay.peaks')}>
      <RowCard>
        {peaks.map((peak) => (
          <View key={peak.id} className="min-h-[52px] flex-row items-center py-1 pe-1 ps-3.5">
            <View accessible className="flex-1 flex-row items-center gap-3">
              <ClimbedMark state="climbed" />
              <PeakSummary peak={peak} />
            </View>
            <IconButton
              label={t('common.removeNamed', { name: getName(peak) })}
              icon={X}
              variant="plain"
              onPress={() => togglePeak(peak.id)}
            />
          </View>
        ))}
        <MenuRow
          icon={Search}
          label={t('logDay.addPeak')}
          hasChevron={false}
          onPress={() => setIsSearching(true)}
        />
      </RowCard>
      <ErrorText message={errorMessage} />
      {nearbyPeaks.length > 0 && (
        <ChipGroup>
          <AppText variant="small" color="textMuted" className="px-1">
            {t('logDay.nearby')}
          </AppText>
          {nearbyPeaks.map((peak) => (
            <Chip
              key={peak.id}
              label={t('common.addNamed', { name: getName(peak) })}
              text={getName(peak)}
              icon={Plus}
              onPress={() => togglePeak(peak.id)}
            />
          ))}
        </ChipGroup>
      )}
      {isSearching && (
        <FullScreenOverlay title={t('peakSearch.title')} onClose={() => setIsSearching(false)}>
          <PeakSearchPanel
            selectedPeakIds={peakIds}
            onPressPeak={(peak) => {
              togglePeak(peak.id);
              setIsSearching(false);
            }}
          />
        </FullScreenOverlay>
      )}
    </Section>
  );
});
