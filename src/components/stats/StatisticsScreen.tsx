import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { TabHeader } from '@/components/shared/TabHeader';
import { Button } from '@/components/ui/Button';
import { EmptyView } from '@/components/ui/EmptyView';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { useAccess } from '@/hooks/access';
import { useOpenLogDay } from '@/hooks/navigation';
import { useBasicStatistics } from '@/hooks/statistics';

import { AdvancedStatisticsView } from './AdvancedStatisticsView';
import { BasicStatisticsView } from './BasicStatisticsView';
import { LockedStatisticsSection } from './LockedStatisticsSection';

function EmptyStatistics() {
  const { t } = useTranslation();
  const openLogDay = useOpenLogDay();
  return (
    <EmptyView
      icon={ChartNoAxesColumn}
      title={t('stats.empty.title')}
      message={t('stats.empty.message')}
    >
      <Button label={t('logDay.title')} icon={Plus} onPress={() => openLogDay()} />
    </EmptyView>
  );
}

export function StatisticsScreen() {
  const { t } = useTranslation();
  const statistics = useBasicStatistics();
  const isUnlocked = useAccess().isAllowed({ type: 'useFeature', feature: 'advancedStats' });
  return (
    <Screen header={<TabHeader title={t('tabs.stats')} />}>
      <ScreenScroll>
        {statistics.dayCount === 0 ? (
          <EmptyStatistics />
        ) : (
          <>
            <BasicStatisticsView statistics={statistics} />
            {isUnlocked ? <AdvancedStatisticsView /> : <LockedStatisticsSection />}
          </>
        )}
      </ScreenScroll>
    </Screen>
  );
}
