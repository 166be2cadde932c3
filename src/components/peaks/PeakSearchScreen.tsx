import { useTranslation } from 'react-i18next';

import { PeakSearchPanel } from '@/components/shared/PeakSearchPanel';
import { NavigationBar } from '@/components/ui/NavigationBar';
import { Screen } from '@/components/ui/Screen';
import { openPeak } from '@/hooks/navigation';

export function PeakSearchScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<NavigationBar title={t('peakSearch.title')} />}>
      <PeakSearchPanel onPressPeak={(peak) => openPeak(peak.id)} />
    </Screen>
  );
}
