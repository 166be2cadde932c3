import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { SpringTouchable } from '@/components/ui/SpringTouchable';
import { useIsLargeText } from '@/hooks/device';
import { useOpenLogDay } from '@/hooks/navigation';
import { useFloatingShadow } from '@/theme/colors';

/** The floating button of a tab. With large text it shows only its icon, to cover less content. */
export function LogDayButton() {
  const { t } = useTranslation();
  const openLogDay = useOpenLogDay();
  const isLargeText = useIsLargeText();
  return (
    <View className="absolute bottom-4 end-4 rounded-full" style={useFloatingShadow()}>
      <SpringTouchable
        label={t('logDay.title')}
        onPress={() => openLogDay()}
        className="min-h-14 flex-row items-center gap-2 rounded-full bg-primary px-5"
      >
        <Icon icon={Plus} color="onPrimary" size={isLargeText ? 28 : 20} />
        {!isLargeText && (
          <AppText variant="heading" color="onPrimary">
            {t('logDay.title')}
          </AppText>
        )}
      </SpringTouchable>
    </View>
  );
}
