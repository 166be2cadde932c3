import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { navigateBack } from '@/components/ui/NavigationBar';
import { useAnnouncement } from '@/components/ui/useAnnouncement';

const ICONS = { pending: Hourglass, scheduled: CalendarCheck };

/** A purchase that the store accepted, and that takes effect later. */
export function PurchaseNotice({ outcome }: { outcome: 'pending' | 'scheduled' }) {
  const { t } = useTranslation();
  const message = t(`paywall.${outcome}.message`);
  useAnnouncement(message);
  return (
    <Banner icon={ICONS[outcome]} title={t(`paywall.${outcome}.title`)} message={message}>
      <Button label={t('common.done')} variant="secondary" onPress={navigateBack} />
    </Banner>
  );
}
