import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';

/** Marks a feature that the user cannot use without Pro. */
export function ProBadge() {
  const { t } = useTranslation();
  return <Badge label={t('common.pro')} icon={Lock} tone="accent" />;
}
