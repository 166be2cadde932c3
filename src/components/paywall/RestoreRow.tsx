import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';

import { MenuRow } from '@/components/ui/MenuRow';
import { Spinner } from '@/components/ui/Spinner';

import { useRestore } from './useRestore';

export function RestoreRow() {
  const { t } = useTranslation();
  const { restorePurchases, isRestoring } = useRestore();
  return (
    <MenuRow
      icon={RotateCcw}
      label={t('subscription.restore')}
      value={isRestoring ? t('paywall.waiting') : undefined}
      accessory={isRestoring ? <Spinner /> : undefined}
      hasChevron={false}
      isDisabled={isRestoring}
      onPress={() => void restorePurchases()}
    />
  );
}
