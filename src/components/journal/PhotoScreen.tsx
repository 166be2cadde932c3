import ImageOff from 'lucide-react-native/icons/image-off';
import { useTranslation } from 'react-i18next';

import { EmptyView } from '@/components/ui/EmptyView';
import { NavigationBar } from '@/components/ui/NavigationBar';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { usePhotoUri } from '@/hooks/photos';
import { useRouteParameter } from '@/hooks/useRouteParameter';

import { ZoomablePhoto } from './ZoomablePhoto';

export function PhotoScreen() {
  const { t } = useTranslation();
  const photoPath = useRouteParameter('photoPath') ?? '';
  const uri = usePhotoUri(photoPath);
  return (
    <Screen header={<NavigationBar title={t('photo.title')} isModal />}>
      {uri ? <ZoomablePhoto uri={uri} /> : null}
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
