import Globe from 'lucide-react-native/icons/globe';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CardSlice } from '@/components/ui/Card';
import { EmptyView } from '@/components/ui/EmptyView';
import { ScreenList } from '@/components/ui/ScreenList';
import { SearchField } from '@/components/ui/SearchField';
import { Touchable } from '@/components/ui/Touchable';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import type { Peak } from '@/domain/catalog/types';
import type { PeakSearchResult } from '@/domain/search/peakSearch';
import { useAscentIndex } from '@/hooks/ascents';
import { usePeakSearch } from '@/hooks/peakSearch';
import { useFormatter } from '@/hooks/runtime';

import { ClimbedMark } from './ClimbedMark';
import { PeakSummary } from './PeakSummary';

interface PeakSearchPanelProps {
  onPressPeak(peak: Peak): void;
  /** Makes the rows checkboxes, with these peaks checked. */
  selectedPeakIds?: readonly string[];
  initialQuery?: string;
}

interface SearchResultRowProps extends Omit<PeakSearchPanelProps, 'initialQuery'> {
  result: PeakSearchResult;
  isClimbed: boolean;
}

function SearchResultRow({
  result: { peak, matchedName },
  isClimbed,
  onPressPeak,
  selectedPeakIds,
}: SearchResultRowProps) {
  const { t } = useTranslation();
  const { getName, getRangeName, formatHeight, joinDetails, joinList } = useFormatter();
  const isSelected = selectedPeakIds?.includes(peak.id) ?? false;
  const detail = joinDetails([matchedName, peak.isCustom ? t('peak.custom') : getRangeName(peak)]);
  const climbedState = isClimbed ? 'climbed' : 'unclimbed';
  return (
    <Touchable
      role={selectedPeakIds ? 'checkbox' : 'button'}
      isSelected={isSelected}
      label={joinList([
        getName(peak),
        detail,
        formatHeight(peak.heightM),
        isClimbed ? t('peak.climbedStatus') : null,
      ])}
      onPress={() => onPressPeak(peak)}
      className={`min-h-[62px] flex-row items-center gap-3 px-3.5 py-2 active:bg-surfaceMuted ${isSelected ? 'bg-primarySubtle' : 'bg-surface'}`}
    >
      <ClimbedMark state={isSelected ? 'selected' : climbedState} />
      <PeakSummary peak={peak} detail={detail} />
    </Touchable>
  );
}

/** A search field over every peak, with its results. It fills the body of a Screen. */
export function PeakSearchPanel({ initialQuery = '', ...rowProps }: PeakSearchPanelProps) {
  const { t } = useTranslation();
  const [query, setQuery] = useState(initialQuery);
  const results = usePeakSearch(query);
  const { daysByPeakId } = useAscentIndex();
  const resultSummary =
    results.length > 0 ? t('common.peakCount', { count: results.length }) : t('peakSearch.noMatch');
  useAnnouncement(query === '' ? null : resultSummary);

  return (
    <>
      <View className="px-4 pb-3">
        <SearchField
          label={t('peakSearch.placeholder')}
          autoFocus
          initialQuery={initialQuery}
          onChangeQuery={setQuery}
        />
      </View>
      <ScreenList
        resetKey={query}
        data={results}
        keyExtractor={({ peak }) => peak.id}
        ListEmptyComponent={
          query === '' ? (
            <EmptyView
              icon={Globe}
              title={t('peakSearch.introTitle')}
              message={t('peakSearch.introMessage')}
            />
          ) : (
            <EmptyView
              icon={SearchX}
              title={t('peakSearch.noMatch')}
              message={t('peakSearch.noMatchHint')}
            />
          )
        }
        renderItem={({ item, index }) => (
          <CardSlice isFirst={index === 0} isLast={index === results.length - 1}>
            <SearchResultRow
              result={item}
              isClimbed={daysByPeakId.has(item.peak.id)}
              {...rowProps}
            />
          </CardSlice>
        )}
      />
    </>
  );
}
