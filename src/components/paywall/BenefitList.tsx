import type { LucideIcon } from 'lucide-react-native';
import Award from 'lucide-react-native/icons/award';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Route from 'lucide-react-native/icons/route';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Section } from '@/components/ui/Section';
import type { ProFeature } from '@/domain/access';

interface Benefit {
  name: 'lists' | 'certificates' | 'gpx' | 'stats' | 'widgets';
  icon: LucideIcon;
  features: readonly ProFeature[];
}

const BENEFITS: readonly Benefit[] = [
  { name: 'lists', icon: ListChecks, features: ['moreLists', 'readOnlyList', 'customLists'] },
  { name: 'certificates', icon: Award, features: ['certificates'] },
  { name: 'gpx', icon: Route, features: ['gpxImport'] },
  { name: 'stats', icon: ChartNoAxesColumn, features: ['advancedStats'] },
  { name: 'widgets', icon: LayoutGrid, features: ['widgets'] },
];

interface BenefitListProps {
  /** The benefit that includes this feature is set in bold. */
  feature?: ProFeature;
}

export function BenefitList({ feature }: BenefitListProps) {
  const { t } = useTranslation();
  return (
    <View className="gap-2">
      {BENEFITS.map(({ name, icon, features }) => (
        <View key={name} className="flex-row items-center gap-3">
          <Icon icon={icon} color="accent" />
          <AppText
            variant={feature && features.includes(feature) ? 'heading' : 'body'}
            className="flex-1"
          >
            {t(`paywall.benefits.${name}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

export function BenefitSection({ feature }: BenefitListProps) {
  const { t } = useTranslation();
  return (
    <Section title={t('subscription.included')}>
      <Card className="p-3.5">
        <BenefitList feature={feature} />
      </Card>
    </Section>
  );
}
