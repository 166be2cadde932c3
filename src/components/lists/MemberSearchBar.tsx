import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NavigationBar } from '@/components/ui/NavigationBar';
import { SearchField } from '@/components/ui/SearchField';
import type { PeakList } from '@/domain/lists/peakList';
import { useFormatter } from '@/hooks/runtime';
import { useBackButton } from '@/hooks/useBackButton';

import type { MemberView } from './useMemberView';

/** The header of a list's screen during a search. At the top, it leaves the results in view. */
export function MemberSearchBar({ list, view }: { list: PeakList; view: MemberView }) {
  const { t } = useTranslation();
  const { getListTitle } = useFormatter();
  useBackButton(view.endSearch);
  return (
    <>
      <NavigationBar title={getListTitle(list)} isModal onDismiss={view.endSearch} />
      <View className="px-4 pb-2.5">
        <SearchField label={t('listDetail.search')} autoFocus onChangeQuery={view.setQuery} />
      </View>
    </>
  );
}
