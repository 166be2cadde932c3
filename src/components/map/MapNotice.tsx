import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { Chip } from '@/components/ui/Chip';
import type { MapKindState } from '@/hooks/map/useMapKind';

/** Says why the outline map has replaced the tile map. */
export function MapNotice({ mapKind }: { mapKind: MapKindState }) {
  const { t } = useTranslation();
  if (!mapKind.isOnline) return <Badge icon={WifiOff} label={t('map.offline')} />;
  if (!mapKind.haveTilesFailed) return null;
  return <Chip icon={RefreshCw} label={t('map.retryTiles')} onPress={mapKind.retryTiles} />;
}
