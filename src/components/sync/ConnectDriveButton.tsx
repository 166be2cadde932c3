import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
import { useConnectDrive } from '@/hooks/sync';

export function ConnectDriveButton() {
  const { t } = useTranslation();
  const { mutate: connectDrive, isPending, isError } = useConnectDrive();
  return (
    <View className="gap-2">
      <Button label={t('sync.connect.action')} isBusy={isPending} onPress={() => connectDrive()} />
      <ErrorText message={isError ? t('sync.connect.failed') : null} />
    </View>
  );
}
