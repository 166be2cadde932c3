import type { LucideIcon } from 'lucide-react-native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Award from 'lucide-react-native/icons/award';
import BookOpen from 'lucide-react-native/icons/book-open';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { RowCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Section } from '@/components/ui/Section';

function ExplanationRow({ icon, text }: { icon: LucideIcon; text: string }) {
  return (
    <View className="flex-row items-center gap-3 p-3.5">
      <Icon icon={icon} color="textMuted" />
      <AppText className="flex-1">{text}</AppText>
    </View>
  );
}

/** What syncs, and between which phones. */
export function SyncExplanation() {
  const { t } = useTranslation();
  return (
    <>
      <Section title={t('sync.scope.title')}>
        <RowCard>
          <ExplanationRow icon={BookOpen} text={t('sync.scope.days')} />
          <ExplanationRow icon={ListChecks} text={t('sync.scope.lists')} />
          <ExplanationRow icon={Award} text={t('sync.scope.certificates')} />
        </RowCard>
        <AppText variant="small" color="textMuted" className="px-1">
          {t('sync.scope.deviceOnly')}
        </AppText>
      </Section>
      <Section title={t('sync.platforms.title')}>
        <RowCard>
          <ExplanationRow icon={Smartphone} text={t('sync.platforms.same')} />
          <ExplanationRow icon={ArrowLeftRight} text={t('sync.platforms.different')} />
        </RowCard>
      </Section>
    </>
  );
}
