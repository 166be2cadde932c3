import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { MapKind } from '@/domain/map/mapKind';

const CREDIT_STYLE = { fontSize: 10, lineHeight: 14 };

/** The strip at the foot of the map. On the tile map it stays clear for the provider's own logo. */
export function MapAttribution({ mapKind }: { mapKind: MapKind }) {
  const { t } = useTranslation();
  if (mapKind === 'tiles') return <View className="pointer-events-none h-9" />;
  return (
    <View className="pointer-events-none mt-2 self-start rounded-t-lg mx-4 bg-surface py-0.5 px-2">
      <AppText variant="tab" color="textMuted" style={CREDIT_STYLE}>
        {t('map.attribution')}
      </AppText>
    </View>
  );
}
