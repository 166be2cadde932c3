import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Mountain from 'lucide-react-native/icons/mountain';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import { ProBadge } from '@/components/shared/ProBadge';
import { RowCard } from '@/components/ui/Card';
import { MenuRow } from '@/components/ui/MenuRow';
import { Section } from '@/components/ui/Section';
import { openPaywall } from '@/hooks/access';

const LOCKED_ROWS = [
  { labelKey: 'stats.years', icon: ChartNoAxesColumn },
  { labelKey: 'stats.lists', icon: ListChecks },
  { labelKey: 'stats.ranges', icon: Mountain },
  { labelKey: 'stats.companions', icon: Users },
] as const;

export function LockedStatisticsSection() {
  const { t } = useTranslation();
  return (
    <Section title={t('stats.more')}>
      <RowCard>
        {LOCKED_ROWS.map(({ labelKey, icon }) => (
          <MenuRow
            key={labelKey}
            icon={icon}
            label={t(labelKey)}
            value={t('common.pro')}
            accessory={<ProBadge />}
            onPress={() => openPaywall('advancedStats')}
          />
        ))}
      </RowCard>
    </Section>
  );
}
