import { Image } from 'expo-image';
import { useLocalSearchParams } from 'expo-router';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useTranslation } from 'react-i18next';

import { EmptyView } from '@/components/ui/EmptyView';
import { NavigationBar } from '@/components/ui/NavigationBar';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { usePhotoUri } from '@/hooks/photos';

const IMAGE_STYLE = { flex: 1 };

export function PhotoScreen() {
  const { t } = useTranslation();
  const { photoPath = '' } = useLocalSearchParams<{ photoPath?: string }>();
  const uri = usePhotoUri(photoPath);
  return (
    <Screen header={<NavigationBar title={t('photo.title')} isModal />}>
      {uri ? (
        <Image
          source={{ uri }}
          accessible
          alt={t('photo.title')}
          contentFit="contain"
          style={IMAGE_STYLE}
        />
      ) : null}
      {uri === null && (
        <ScreenScroll>
          <EmptyView
            icon={ImageOff}
            title={t('photo.missingTitle')}
            message={t('photo.missingMessage')}
          />
        </ScreenScroll>
      )}
    </Screen>
  );
}
