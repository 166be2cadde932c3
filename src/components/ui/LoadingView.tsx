import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Spinner } from './Spinner';

export function LoadingView({ message }: { message?: string }) {
  const { t } = useTranslation();
  return (
    <View accessible aria-busy className="items-center gap-3 p-8">
      <Spinner />
      <AppText variant="small" color="textMuted" align="center">
        {message ?? t('common.loading')}
      </AppText>
    </View>
  );
}
