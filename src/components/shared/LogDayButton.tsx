import Plus from 'lucide-react-native/icons/plus';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { SpringTouchable } from '@/components/ui/SpringTouchable';
import { useIsCompactLayout } from '@/components/ui/useIsCompactLayout';
import { useOpenLogDay } from '@/hooks/navigation';
import { useFloatingShadow } from '@/theme/colors';

/** The floating button of a tab. In a compact layout it shows only its icon, to cover less content. */
export const LogDayButton = memo(function LogDayButton() {
  const { t } = useTranslation();
  const openLogDay = useOpenLogDay();
  const isCompact = useIsCompactLayout();
  return (
    <View className="absolute bottom-4 end-4 rounded-full" style={useFloatingShadow()}>
      <SpringTouchable
        label={t('logDay.title')}
        onPress={() => openLogDay()}
        className={`min-h-14 flex-row items-center gap-2 rounded-full bg-primary ${isCompact ? 'px-3.5' : 'px-5'}`}
      >
        <Icon icon={Plus} color="onPrimary" size={isCompact ? 28 : 20} />
        {!isCompact && (
          <AppText variant="heading" color="onPrimary">
            {t('logDay.title')}
          </AppText>
        )}
      </SpringTouchable>
    </View>
  );
});
