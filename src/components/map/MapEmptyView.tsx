import { router } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyView } from '@/components/ui/EmptyView';

export function MapEmptyView() {
  const { t } = useTranslation();
  return (
    <ScrollView
      className="w-full max-w-content grow-0 self-center"
      contentContainerClassName="px-4"
    >
      <EmptyView icon={MapPin} title={t('map.empty.title')} message={t('map.empty.message')}>
        <Button label={t('map.empty.action')} onPress={() => router.navigate('/add-list')} />
      </EmptyView>
    </ScrollView>
  );
}
