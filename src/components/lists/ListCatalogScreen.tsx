import { router } from 'expo-router';
import PencilRuler from 'lucide-react-native/icons/pencil-ruler';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProBadge } from '@/components/shared/ProBadge';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { RowCard } from '@/components/ui/Card';
import { MenuRow } from '@/components/ui/MenuRow';
import { navigateBack, NavigationBar } from '@/components/ui/NavigationBar';
import { Screen } from '@/components/ui/Screen';
import { ScreenList } from '@/components/ui/ScreenList';
import { useAccess } from '@/hooks/access';
import { useLists } from '@/hooks/lists';

import { CatalogCard } from './CatalogCard';

const CREATE_LIST_ACTION = { type: 'useFeature', feature: 'customLists' } as const;

function CatalogHeader() {
  const { t } = useTranslation();
  const { isAllowed, runWithAccess } = useAccess();
  const isLocked = !isAllowed(CREATE_LIST_ACTION);
  return (
    <View className="gap-3">
      {isLocked && (
        <AppText variant="small" color="textMuted" className="px-1">
          {t('catalog.freeLimit')}
        </AppText>
      )}
      <RowCard>
        <MenuRow
          icon={PencilRuler}
          label={t('catalog.newCustomList')}
          value={isLocked ? t('common.pro') : undefined}
          accessory={isLocked ? <ProBadge /> : undefined}
          onPress={() => runWithAccess(CREATE_LIST_ACTION, () => router.navigate('/edit-list'))}
        />
      </RowCard>
    </View>
  );
}

export function ListCatalogScreen() {
  const { t } = useTranslation();
  return (
    <Screen
      header={<NavigationBar title={t('lists.add')} />}
      footer={<Button label={t('common.done')} onPress={navigateBack} />}
    >
      <ScreenList
        data={useLists()}
        keyExtractor={(list) => list.id}
        ListHeaderComponent={CatalogHeader}
        renderItem={({ item: list }) => (
          <View className="pt-3">
            <CatalogCard key={list.id} list={list} />
          </View>
        )}
      />
    </Screen>
  );
}
