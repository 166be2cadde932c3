import { router } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DisplayHeading } from '@/components/ui/DisplayHeading';
import { IconButton } from '@/components/ui/IconButton';

/** The title of a tab with the Settings button. `children` are further IconButtons. */
export function TabHeader({ title, children }: PropsWithChildren<{ title: string }>) {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap-reverse items-center justify-end gap-x-2 px-4 pb-3 pt-2">
      <DisplayHeading className="max-w-full grow">{title}</DisplayHeading>
      <View className="flex-row gap-2">
        {children}
        <IconButton
          label={t('settings.title')}
          icon={Settings}
          onPress={() => router.navigate('/settings')}
        />
      </View>
    </View>
  );
}
