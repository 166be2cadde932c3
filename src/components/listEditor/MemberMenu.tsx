import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import Pencil from 'lucide-react-native/icons/pencil';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { RowCard } from '@/components/ui/Card';
import { MenuRow } from '@/components/ui/MenuRow';
import { Sheet } from '@/components/ui/Sheet';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import type { Peak } from '@/domain/catalog/types';
import { useIsLargeText } from '@/hooks/device';
import { useFormatter } from '@/hooks/runtime';

import type { Member, MemberActions } from './useMembers';

interface MemberMenuProps {
  peakId: string;
  members: readonly Member[];
  actions: MemberActions;
  onEditPeak(peak: Peak): void;
  onClose(): void;
}

/** The actions on one member. It stays open after a move, so that moves can be repeated. */
export function MemberMenu({ peakId, members, actions, onEditPeak, onClose }: MemberMenuProps) {
  const { t } = useTranslation();
  const { getName } = useFormatter();
  const isLargeText = useIsLargeText();
  const index = members.findIndex((member) => member.peakId === peakId);
  const lastIndex = members.length - 1;
  const peak = members[index]?.peak;
  const position = t('listEditor.position', { position: index + 1, total: members.length });
  useAnnouncement(index === -1 ? null : position);

  const moves = [
    { label: t('listEditor.move.up'), icon: ArrowUp, targetIndex: Math.max(index - 1, 0) },
    {
      label: t('listEditor.move.down'),
      icon: ArrowDown,
      targetIndex: Math.min(index + 1, lastIndex),
    },
    { label: t('listEditor.move.top'), icon: ArrowUpToLine, targetIndex: 0 },
    { label: t('listEditor.move.bottom'), icon: ArrowDownToLine, targetIndex: lastIndex },
  ];

  return (
    <Sheet title={peak ? getName(peak) : t('peak.unknown')} onClose={onClose}>
      <AppText variant="data" color="textMuted">
        {position}
      </AppText>
      <View className={isLargeText ? 'gap-2' : 'flex-row flex-wrap gap-2'}>
        {moves.map(({ label, icon, targetIndex }) => (
          <View key={label} className={isLargeText ? '' : 'min-w-[160px] grow basis-2/5'}>
            <Button
              label={label}
              icon={icon}
              variant="secondary"
              isDisabled={targetIndex === index}
              onPress={() => actions.moveMember(peakId, targetIndex)}
            />
          </View>
        ))}
      </View>
      <RowCard>
        {peak?.isCustom && (
          <MenuRow icon={Pencil} label={t('customPeak.edit')} onPress={() => onEditPeak(peak)} />
        )}
        <MenuRow
          icon={X}
          label={t('listEditor.remove')}
          isDestructive
          hasChevron={false}
          onPress={() => {
            onClose();
            actions.removeMember(peakId);
          }}
        />
      </RowCard>
    </Sheet>
  );
}
