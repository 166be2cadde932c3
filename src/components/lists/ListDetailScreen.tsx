import type { ListRenderItemInfo } from '@shopify/flash-list';
import { useLocalSearchParams } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { IconButton } from '@/components/ui/IconButton';
import { NavigationBar } from '@/components/ui/NavigationBar';
import { Screen } from '@/components/ui/Screen';
import { ScreenList } from '@/components/ui/ScreenList';
import type { Peak } from '@/domain/catalog/types';
import type { PeakList } from '@/domain/lists/peakList';
import { useAccess } from '@/hooks/access';
import { useListProgress, useLists } from '@/hooks/lists';
import { openLogDay } from '@/hooks/navigation';

import { ListActions, type ListOverlay } from './ListActions';
import { ListMemberRow } from './ListMemberRow';
import { MemberControls } from './MemberControls';
import { MemberFilterControl } from './MemberFilterControl';
import { MemberSearchBar } from './MemberSearchBar';
import { NoMembersView } from './NoMembersView';
import { RoundCard } from './RoundCard';
import { RoundNotice } from './RoundNotice';
import { useAddList } from './useAddList';
import { useMemberView } from './useMemberView';

function ListDetail({ list }: { list: PeakList }) {
  const { t } = useTranslation();
  const progress = useListProgress(list);
  const addList = useAddList();
  const { isAllowed, runWithAccess } = useAccess();
  const [overlay, setOverlay] = useState<ListOverlay>(null);
  const [selectedPeakIds, setSelectedPeakIds] = useState<readonly string[]>([]);
  // Null follows the current round, also after a round is started or removed.
  const [pastRoundNumber, setPastRoundNumber] = useState<number | null>(null);

  const round =
    progress.rounds.find(({ number }) => number === pastRoundNumber) ?? progress.currentRound;
  const view = useMemberView(list, round);
  const isActive = list.activatedAt !== null;

  const togglePeak = useCallback((peakId: string) => {
    setSelectedPeakIds((peakIds) =>
      peakIds.includes(peakId) ? peakIds.filter((id) => id !== peakId) : [...peakIds, peakId],
    );
  }, []);

  const peakCount = view.peaks.length;
  const renderMember = useCallback(
    ({ item: peak, index }: ListRenderItemInfo<Peak>) => (
      <ListMemberRow
        peak={peak}
        climbedOn={round.firstDayByPeakId.get(peak.id)?.date}
        isSelected={selectedPeakIds.includes(peak.id)}
        isFirst={index === 0}
        isLast={index === peakCount - 1}
        onToggle={togglePeak}
      />
    ),
    [round, selectedPeakIds, peakCount, togglePeak],
  );

  function logSelectedPeaks() {
    runWithAccess({ type: 'writeToList', listId: list.id }, () => {
      openLogDay(selectedPeakIds);
      setSelectedPeakIds([]);
    });
  }

  const selectionFooter = selectedPeakIds.length > 0 && (
    <ButtonRow>
      <Button
        label={t('common.cancel')}
        variant="secondary"
        onPress={() => setSelectedPeakIds([])}
      />
      <Button
        label={t('listDetail.logSelected', { count: selectedPeakIds.length })}
        icon={Plus}
        onPress={logSelectedPeaks}
      />
    </ButtonRow>
  );
  const activationFooter = !isActive && (
    <Button label={t('listDetail.activate')} icon={ListPlus} onPress={() => addList(list.id)} />
  );
  const menuButton = (isActive || list.kind === 'custom') && (
    <IconButton label={t('listDetail.menu')} icon={Ellipsis} onPress={() => setOverlay('menu')} />
  );

  const header = view.isSearching ? (
    <MemberSearchBar list={list} view={view} />
  ) : (
    <NavigationBar
      actions={
        <>
          <IconButton label={t('common.search')} icon={Search} onPress={view.startSearch} />
          {menuButton}
        </>
      }
    />
  );

  return (
    <Screen header={header} footer={selectionFooter || activationFooter}>
      <ScreenList
        resetKey={view.isSearching ? view.query : undefined}
        data={view.peaks}
        keyExtractor={(peak) => peak.id}
        ListHeaderComponent={
          <View className="gap-2.5 pb-2.5">
            {!view.isSearching && (
              <>
                <RoundCard
                  list={list}
                  round={round}
                  isReadOnly={!isAllowed({ type: 'writeToList', listId: list.id })}
                />
                <RoundNotice
                  progress={progress}
                  round={round}
                  onStartRound={() => setOverlay('startRound')}
                />
                <MemberControls
                  progress={progress}
                  round={round}
                  view={view}
                  onSelectRound={(number) =>
                    setPastRoundNumber(number === progress.currentRound.number ? null : number)
                  }
                />
              </>
            )}
            <MemberFilterControl round={round} view={view} />
            {view.peaks.length > 0 && (
              <AppText variant="small" color="textMuted" className="px-1">
                {t('listDetail.selectHint')}
              </AppText>
            )}
          </View>
        }
        ListEmptyComponent={<NoMembersView view={view} />}
        renderItem={renderMember}
      />
      <ListActions progress={progress} overlay={overlay} onChangeOverlay={setOverlay} />
    </Screen>
  );
}

export function ListDetailScreen() {
  const { listId } = useLocalSearchParams<{ listId: string }>();
  const list = useLists().find(({ id }) => id === listId);
  return list ? <ListDetail list={list} /> : <NotFoundScreen />;
}
