import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import CloudFog from 'lucide-react-native/icons/cloud-fog';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { CairnMark } from '@/components/ui/CairnMark';
import { EmptyView } from '@/components/ui/EmptyView';
import { Screen, ScreenScroll } from '@/components/ui/Screen';

import { useHideSplashScreen } from './useHideSplashScreen';

interface FailureScreenProps {
  reason: 'newerDatabase' | 'openFailed' | 'renderError';
  onRetry(): void;
}

export function FailureScreen({ reason, onRetry }: FailureScreenProps) {
  const { t } = useTranslation();
  useHideSplashScreen();
  const needsUpdate = reason === 'newerDatabase';
  return (
    <Screen>
      <ScreenScroll>
        <View className="items-center gap-1 pb-3 pt-10">
          <CairnMark size={48} />
          <AppText variant="title">{t('common.appName')}</AppText>
        </View>
        <EmptyView
          tone="accent"
          icon={needsUpdate ? CircleArrowUp : CloudFog}
          title={t(`failure.${reason}.title`)}
          message={t(`failure.${reason}.message`)}
        >
          {!needsUpdate && <Button label={t('common.retry')} onPress={() => onRetry()} />}
        </EmptyView>
      </ScreenScroll>
    </Screen>
  );
}
