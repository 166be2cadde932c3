import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import CloudFog from 'lucide-react-native/icons/cloud-fog';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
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
        <View className="pt-24">
          <EmptyView
            icon={needsUpdate ? CircleArrowUp : CloudFog}
            title={t(`failure.${reason}.title`)}
            message={t(`failure.${reason}.message`)}
          >
            {!needsUpdate && <Button label={t('common.retry')} onPress={() => onRetry()} />}
          </EmptyView>
        </View>
      </ScreenScroll>
    </Screen>
  );
}
