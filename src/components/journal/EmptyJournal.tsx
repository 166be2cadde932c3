import BookOpen from 'lucide-react-native/icons/book-open';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyView } from '@/components/ui/EmptyView';
import { useOpenLogDay } from '@/hooks/navigation';

export function EmptyJournal() {
  const { t } = useTranslation();
  const openLogDay = useOpenLogDay();
  return (
    <EmptyView
      icon={BookOpen}
      title={t('journal.empty.title')}
      message={t('journal.empty.message')}
    >
      <Button label={t('logDay.title')} icon={Plus} onPress={() => openLogDay()} />
    </EmptyView>
  );
}
