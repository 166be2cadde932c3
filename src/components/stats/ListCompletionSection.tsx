import { router } from 'expo-router';
import ListPlus from 'lucide-react-native/icons/list-plus';
import { useTranslation } from 'react-i18next';

import { RowCard } from '@/components/ui/Card';
import { MenuRow } from '@/components/ui/MenuRow';
import { Section } from '@/components/ui/Section';
import { Touchable } from '@/components/ui/Touchable';
import type { ListCompletion } from '@/domain/statistics';
import { openList } from '@/hooks/navigation';
import { useFormatter } from '@/hooks/runtime';

import { CountBar } from './CountBar';

function ListCompletionRow({ completion }: { completion: ListCompletion }) {
  const { t } = useTranslation();
  const { getListTitle, joinDetails, joinList } = useFormatter();
  const { list, climbedCount, totalCount, percentComplete, completedRoundCount } = completion;
  const title = getListTitle(list);
  const percent = t('stats.percent', { number: percentComplete });
  const details = [
    t('rounds.name', { number: completion.roundNumber }),
    t('rounds.count', { climbed: climbedCount, total: totalCount }),
    completedRoundCount > 0 ? t('stats.completedRounds', { count: completedRoundCount }) : null,
  ];
  return (
    <Touchable
      label={joinList([title, percent, ...details])}
      onPress={() => openList(list.id)}
      className="active:bg-surfaceMuted"
    >
      <CountBar
        name={title}
        value={percent}
        detail={joinDetails(details)}
        fraction={climbedCount / totalCount}
        isProgress
      />
    </Touchable>
  );
}

export function ListCompletionSection({ lists }: { lists: readonly ListCompletion[] }) {
  const { t } = useTranslation();
  return (
    <Section title={t('stats.lists')}>
      <RowCard>
        {lists.map((completion) => (
          <ListCompletionRow key={completion.list.id} completion={completion} />
        ))}
        {lists.length === 0 && (
          <MenuRow
            icon={ListPlus}
            label={t('lists.add')}
            onPress={() => router.navigate('/add-list')}
          />
        )}
      </RowCard>
    </Section>
  );
}
