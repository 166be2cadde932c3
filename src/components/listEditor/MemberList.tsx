import { type Ref, useCallback, useMemo, useState } from 'react';
import type { FlatList } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList, {
  type ReorderableListRenderItemInfo,
  type ReorderableListReorderEvent,
} from 'react-native-reorderable-list';

import type { Peak } from '@/domain/catalog/types';
import type { CustomPeak } from '@/domain/records/logRecord';
import { useIsReduceMotionEnabled } from '@/hooks/device';
import { GUTTER } from '@/theme/sizes';

import { CustomPeakForm } from './CustomPeakForm';
import { MemberListHeader } from './MemberListHeader';
import { MemberMenu } from './MemberMenu';
import { MemberPicker } from './MemberPicker';
import { MemberRow } from './MemberRow';
import { type Member, useMemberActions, useMembers } from './useMembers';

const CONTENT_STYLE = { paddingHorizontal: GUTTER, paddingBottom: GUTTER };
const NO_CELL_ANIMATIONS = { opacity: 1, transform: [] };
/** The rendered range, in screen heights. */
const WINDOW_SIZE = 7;
/** Only a vertical movement of this many points starts the pan, which leaves the back swipe free. */
const PAN_ACTIVATION_OFFSET = 5;

type MemberOverlay =
  | { type: 'picker' }
  | { type: 'menu'; peakId: string }
  | { type: 'customPeak'; originalPeak: CustomPeak | null };

const getMemberKey = ({ peakId }: Member) => peakId;

/** The scrolling body of the list form, with the overlays that change its members. */
export function MemberList({ ref }: { ref: Ref<FlatList<Member>> }) {
  const members = useMembers();
  const actions = useMemberActions();
  const isReduceMotionEnabled = useIsReduceMotionEnabled();
  const [overlay, setOverlay] = useState<MemberOverlay | null>(null);
  const closeOverlay = () => setOverlay(null);
  const panGesture = useMemo(
    () => Gesture.Pan().activeOffsetY([-PAN_ACTIVATION_OFFSET, PAN_ACTIVATION_OFFSET]),
    [],
  );

  const openMenu = useCallback((peakId: string) => setOverlay({ type: 'menu', peakId }), []);
  const renderMember = useCallback(
    ({ item, index }: ReorderableListRenderItemInfo<Member>) => (
      <MemberRow
        {...item}
        index={index}
        memberCount={members.length}
        actions={actions}
        onOpenMenu={openMenu}
      />
    ),
    [members.length, actions, openMenu],
  );

  function handleReorder({ from, to }: ReorderableListReorderEvent) {
    const member = members[from];
    if (member) actions.moveMember(member.peakId, to);
  }

  function editPeak({ id, defaultName, lat, lon, heightM }: Peak) {
    setOverlay({ type: 'customPeak', originalPeak: { id, name: defaultName, lat, lon, heightM } });
  }

  return (
    <>
      <ReorderableList
        ref={ref}
        data={members}
        keyExtractor={getMemberKey}
        renderItem={renderMember}
        onReorder={handleReorder}
        panGesture={panGesture}
        animationDuration={isReduceMotionEnabled ? 0 : undefined}
        cellAnimations={isReduceMotionEnabled ? NO_CELL_ANIMATIONS : undefined}
        windowSize={WINDOW_SIZE}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={CONTENT_STYLE}
        ListHeaderComponent={
          <MemberListHeader
            members={members}
            onAddPeaks={() => setOverlay({ type: 'picker' })}
            onCreatePeak={() => setOverlay({ type: 'customPeak', originalPeak: null })}
          />
        }
      />
      {overlay?.type === 'picker' && (
        <MemberPicker
          peakIds={members.map(getMemberKey)}
          actions={actions}
          onClose={closeOverlay}
        />
      )}
      {overlay?.type === 'menu' && (
        <MemberMenu
          peakId={overlay.peakId}
          members={members}
          actions={actions}
          onEditPeak={editPeak}
          onClose={closeOverlay}
        />
      )}
      {overlay?.type === 'customPeak' && (
        <CustomPeakForm
          originalPeak={overlay.originalPeak}
          onClose={closeOverlay}
          onSubmit={(peak) => {
            actions.applyCustomPeak(peak);
            closeOverlay();
          }}
        />
      )}
    </>
  );
}
