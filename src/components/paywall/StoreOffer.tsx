import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { LoadingView } from '@/components/ui/LoadingView';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useStoreProducts } from '@/hooks/billing';
import { type BillingErrorCode, getBillingErrorCode } from '@/services/billing/billing';

import { PlanChooser } from './PlanChooser';
import type { Purchase } from './usePurchase';

function PriceError({ code, onRetry }: { code: BillingErrorCode; onRetry(): void }) {
  const { t } = useTranslation();
  const message = t(`paywall.errors.${code}`);
  useAnnouncement(message);
  return (
    <Banner
      icon={code === 'unreachable' ? WifiOff : CircleAlert}
      title={t('paywall.pricesFailed')}
      message={message}
    >
      <Button label={t('common.retry')} onPress={onRetry} />
    </Banner>
  );
}

interface StoreOfferProps {
  purchase: Purchase;
  isRestoring: boolean;
}

/** Loads the store's prices: a spinner, then the plans or an error with a retry. */
export function StoreOffer({ purchase, isRestoring }: StoreOfferProps) {
  const { t } = useTranslation();
  const { data: products, error, refetch } = useStoreProducts();

  if (products) {
    return <PlanChooser products={products} purchase={purchase} isRestoring={isRestoring} />;
  }
  if (error) return <PriceError code={getBillingErrorCode(error)} onRetry={() => void refetch()} />;
  return (
    <Card className="min-h-52 justify-center">
      <LoadingView message={t('paywall.waiting')} />
    </Card>
  );
}
