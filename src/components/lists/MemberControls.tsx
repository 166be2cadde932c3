import ArrowDownWideNarrow from 'lucide-react-native/icons/arrow-down-wide-narrow';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard } from '@/components/ui/Card';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { Sheet } from '@/components/ui/Sheet';
import type { ListProgress, Round } from '@/domain/rounds/rounds';
import { useFormatter } from '@/hooks/runtime';

import type { MemberOrder, MemberView } from './useMemberView';
import { useRoundText } from './useRoundText';

interface MemberControlsProps {
  progress: ListProgress;
  round: Round;
  onSelectRound(roundNumber: number): void;
  view: MemberView;
}

/** The round selector and the sort order above a list's peaks. */
export function MemberControls({ progress, round, onSelectRound, view }: MemberControlsProps) {
  const { t } = useTranslation();
  const { joinDetails, joinList } = useFormatter();
  const roundText = useRoundText();
  const [openSheet, setOpenSheet] = useState<'round' | 'order' | null>(null);
  const orders: MemberOrder[] =
    progress.list.kind === 'custom' ? ['position', 'height', 'name'] : ['height', 'name'];
  const orderName = t(`listDetail.order.${view.order}`);
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      <ChipGroup>
        <Chip
          label={roundText.getName(round)}
          trailingIcon={ChevronDown}
          onPress={() => setOpenSheet('round')}
        />
        <Chip
          label={joinList([t('listDetail.sortBy'), orderName])}
          text={orderName}
          icon={ArrowDownWideNarrow}
          onPress={() => setOpenSheet('order')}
        />
      </ChipGroup>
      {openSheet === 'round' && (
        <Sheet title={t('rounds.title')} onClose={closeSheet}>
          <RowCard>
            {[...progress.rounds].reverse().map((option) => (
              <ChoiceRow
                key={option.number}
                label={joinDetails([roundText.getName(option), roundText.getStatus(option)])}
                description={[roundText.getCount(option), roundText.getPeriod(option)]
                  .filter(Boolean)
                  .join('\n')}
                isSelected={option.number === round.number}
                onPress={() => {
                  onSelectRound(option.number);
                  closeSheet();
                }}
              />
            ))}
          </RowCard>
        </Sheet>
      )}
      {openSheet === 'order' && (
        <Sheet title={t('listDetail.sortBy')} onClose={closeSheet}>
          <RowCard>
            {orders.map((order) => (
              <ChoiceRow
                key={order}
                label={t(`listDetail.order.${order}`)}
                isSelected={order === view.order}
                onPress={() => {
                  view.setOrder(order);
                  closeSheet();
                }}
              />
            ))}
          </RowCard>
        </Sheet>
      )}
    </>
  );
}
