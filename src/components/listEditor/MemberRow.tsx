import Ellipsis from 'lucide-react-native/icons/ellipsis';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import type { AccessibilityActionEvent } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { PeakSummary } from '@/components/shared/PeakSummary';
import { AppText } from '@/components/ui/AppText';
import { CardSlice } from '@/components/ui/Card';
import { playSelectionHaptic } from '@/components/ui/haptics';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatter, useServices } from '@/hooks/runtime';

import type { Member, MemberActions } from './useMembers';

const DRAG_DELAY_MS = 250;

interface MemberRowProps extends Member {
  index: number;
  memberCount: number;
  actions: MemberActions;
  onOpenMenu(peakId: string): void;
}

/** A tap opens the member's menu and a long press drags it. Screen readers also get direct moves. */
export const MemberRow = memo(function MemberRow({
  peakId,
  peak,
  index,
  memberCount,
  actions,
  onOpenMenu,
}: MemberRowProps) {
  const { t } = useTranslation();
  const { accessibilityMonitor } = useServices();
  const { getName, getRangeName, formatHeight, joinList } = useFormatter();
  const startDrag = useReorderableDrag();
  const name = peak ? getName(peak) : t('peak.unknown');
  const detail = peak && (peak.isCustom ? t('peak.custom') : getRangeName(peak));
  const moves = [
    { name: 'moveUp', label: t('listEditor.move.up'), targetIndex: index - 1 },
    { name: 'moveDown', label: t('listEditor.move.down'), targetIndex: index + 1 },
  ].filter(({ targetIndex }) => targetIndex >= 0 && targetIndex < memberCount);
  const describePosition = (memberIndex: number) =>
    t('listEditor.position', { position: memberIndex + 1, total: memberCount });

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
    const move = moves.find((candidate) => candidate.name === nativeEvent.actionName);
    if (!move) return;
    actions.moveMember(peakId, move.targetIndex);
    accessibilityMonitor.announceMessage(describePosition(move.targetIndex));
  }

  return (
    <CardSlice isFirst={index === 0} isLast={index === memberCount - 1}>
      <Touchable
        label={joinList([
          name,
          detail,
          peak && formatHeight(peak.heightM),
          describePosition(index),
        ])}
        accessibilityActions={moves.map((move) => ({ name: move.name, label: move.label }))}
        onAccessibilityAction={handleAccessibilityAction}
        onPress={() => onOpenMenu(peakId)}
        delayLongPress={DRAG_DELAY_MS}
        onLongPress={() => {
          playSelectionHaptic();
          startDrag();
        }}
        className="min-h-[62px] flex-row items-center gap-2.5 py-2 pe-3 ps-2.5 active:bg-surfaceMuted"
      >
        <Icon icon={GripVertical} color="outline" />
        {peak ? (
          <PeakSummary peak={peak} detail={detail} />
        ) : (
          <AppText color="textMuted" className="flex-1">
            {name}
          </AppText>
        )}
        <Icon icon={Ellipsis} color="textMuted" size={18} />
      </Touchable>
    </CardSlice>
  );
});
