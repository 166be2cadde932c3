import Mountain from 'lucide-react-native/icons/mountain';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { EmptyView } from '@/components/ui/EmptyView';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useAnnouncement } from '@/components/ui/useAnnouncement';

export function ImportProgress({ percent, onCancel }: { percent: number; onCancel(): void }) {
  const { t } = useTranslation();
  const percentText = t('imports.percentRead', { percent });
  useAnnouncement(t('imports.reading'));
  return (
    <EmptyView icon={Mountain} title={t('imports.reading')} message={t('imports.nothingSaved')}>
      <ProgressBar label={percentText} fraction={percent / 100} />
      <AppText aria-hidden variant="data" color="textMuted" align="center" className="pb-3">
        {percentText}
      </AppText>
      <Button label={t('common.cancel')} variant="secondary" onPress={onCancel} />
    </EmptyView>
  );
}
