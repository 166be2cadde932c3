import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { Round } from '@/domain/rounds/rounds';

import type { MemberView } from './useMemberView';

export function MemberFilterControl({ round, view }: { round: Round; view: MemberView }) {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      label={t('listDetail.filter.label')}
      value={view.filter}
      onChange={view.setFilter}
      options={[
        { value: 'all', label: t('listDetail.filter.all', { number: round.totalCount }) },
        {
          value: 'climbed',
          label: t('listDetail.filter.climbed', { number: round.climbedCount }),
        },
        {
          value: 'toGo',
          label: t('listDetail.filter.toGo', { number: round.totalCount - round.climbedCount }),
        },
      ]}
    />
  );
}
