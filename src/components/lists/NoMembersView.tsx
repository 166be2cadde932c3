import Mountain from 'lucide-react-native/icons/mountain';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyView } from '@/components/ui/EmptyView';

import type { MemberView } from './useMemberView';

/** Shown when the search or the filter leaves no peak. */
export function NoMembersView({ view }: { view: MemberView }) {
  const { t } = useTranslation();
  if (view.query !== '') {
    return (
      <EmptyView
        icon={SearchX}
        title={t('peakSearch.noMatch')}
        message={t('listDetail.noMatchHint')}
      />
    );
  }
  return (
    <EmptyView
      icon={Mountain}
      title={view.filter === 'toGo' ? t('listDetail.noneToGo') : t('listDetail.noneClimbed')}
    >
      <Button
        label={t('listDetail.showAll')}
        variant="secondary"
        onPress={() => view.setFilter('all')}
      />
    </EmptyView>
  );
}
