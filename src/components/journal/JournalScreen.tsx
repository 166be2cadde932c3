import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LogDayButton } from '@/components/shared/LogDayButton';
import { TabHeader } from '@/components/shared/TabHeader';
import { RestoreBanner } from '@/components/sync/RestoreBanner';
import { AppText } from '@/components/ui/AppText';
import { EmptyView } from '@/components/ui/EmptyView';
import { LoadingView } from '@/components/ui/LoadingView';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { ScreenList } from '@/components/ui/ScreenList';
import { SearchField } from '@/components/ui/SearchField';
import { useIsCompactLayout } from '@/components/ui/useIsCompactLayout';
import type { YearTotal } from '@/db/journalRepository';
import { useAscentIndex } from '@/hooks/ascents';
import { useJournalPages } from '@/hooks/journal';
import { usePeaksById } from '@/hooks/peaks';
import { useFormatter } from '@/hooks/runtime';
import { FLOATING_BUTTON_CLEARANCE } from '@/theme/sizes';

import { EmptyJournal } from './EmptyJournal';
import { JournalEntry } from './JournalEntry';
import { createJournalRows, type JournalRow } from './journalRows';

function YearHeading({ total }: { total: YearTotal }) {
  const { t } = useTranslation();
  const { localizeDigits, joinDetails } = useFormatter();
  return (
    <View
      accessible
      role="heading"
      className="flex-row flex-wrap items-baseline justify-between gap-x-3 px-1 pb-2 pt-2"
    >
      <AppText variant="title">{localizeDigits(total.year)}</AppText>
      <AppText variant="caption" color="textMuted" className="shrink">
        {joinDetails([
          t('common.dayCount', { count: total.dayCount }),
          t('common.ascentCount', { count: total.ascentCount }),
        ])}
      </AppText>
    </View>
  );
}

function JournalDays() {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const { data, hasNextPage, isFetching, fetchNextPage } = useJournalPages(query);
  const rows = useMemo(() => createJournalRows(data?.pages ?? []), [data]);
  const peaksById = usePeaksById();
  const isCompact = useIsCompactLayout();
  const renderRow = useCallback(
    ({ item }: { item: JournalRow }) =>
      item.kind === 'year' ? (
        <YearHeading total={item.total} />
      ) : (
        <JournalEntry day={item.day} peaksById={peaksById} isCompact={isCompact} />
      ),
    [peaksById, isCompact],
  );
  return (
    <>
      <View className="gap-3 px-4 pb-2">
        <RestoreBanner />
        <SearchField label={t('journal.search')} onChangeQuery={setQuery} />
      </View>
      <ScreenList
        resetKey={query}
        data={rows}
        keyExtractor={(row) => row.id}
        getItemType={(row) => row.kind}
        renderItem={renderRow}
        bottomPadding={FLOATING_BUTTON_CLEARANCE}
        onEndReachedThreshold={2}
        onEndReached={() => hasNextPage && void fetchNextPage({ cancelRefetch: false })}
        ListEmptyComponent={
          isFetching ? (
            <LoadingView />
          ) : (
            <EmptyView
              icon={SearchX}
              title={t('journal.noMatch')}
              message={t('journal.noMatchHint')}
            />
          )
        }
      />
      <LogDayButton />
    </>
  );
}

export function JournalScreen() {
  const { t } = useTranslation();
  const hasDays = useAscentIndex().days.length > 0;
  return (
    <Screen header={<TabHeader title={t('tabs.journal')} />}>
      {hasDays ? (
        <JournalDays />
      ) : (
        <ScreenScroll>
          <RestoreBanner />
          <EmptyJournal />
        </ScreenScroll>
      )}
    </Screen>
  );
}
