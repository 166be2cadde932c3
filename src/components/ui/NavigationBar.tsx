import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

/** Goes back, or to Lists when a link opened the current screen with nothing beneath it. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

interface NavigationBarProps {
  title?: string;
  titleRef?: Ref<View>;
  /** A modal screen shows a cross instead of a back arrow. */
  isModal?: boolean;
  onDismiss?(): void;
  /** IconButtons at the end of the bar. */
  actions?: ReactNode;
}

export function NavigationBar({
  title,
  titleRef,
  isModal = false,
  onDismiss = navigateBack,
  actions,
}: NavigationBarProps) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-2 px-4 pb-3 pt-2">
      <IconButton
        label={isModal ? t('common.close') : t('common.back')}
        icon={isModal ? X : ChevronLeft}
        isDirectional
        onPress={onDismiss}
      />
      <View className="flex-1">
        {title !== undefined && (
          <View ref={titleRef} accessible role="heading">
            <AppText variant="heading" align="center" numberOfLines={2}>
              {title}
            </AppText>
          </View>
        )}
      </View>
      <View className="min-w-target flex-row justify-end gap-2">{actions}</View>
    </View>
  );
}
