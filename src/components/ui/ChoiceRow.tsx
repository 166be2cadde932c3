import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { View } from 'react-native';

import { useFormatter } from '@/hooks/runtime';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ChoiceRowProps {
  label: string;
  description?: string;
  isSelected: boolean;
  onPress(): void;
}

/** One option of a single choice. */
export function ChoiceRow({ label, description, isSelected, onPress }: ChoiceRowProps) {
  const { joinList } = useFormatter();
  return (
    <Touchable
      role="radio"
      label={joinList([label, description])}
      isSelected={isSelected}
      onPress={onPress}
      className="min-h-[52px] flex-row items-center gap-3 px-3.5 py-2.5 active:bg-surfaceMuted"
    >
      <Icon
        icon={isSelected ? CircleCheck : Circle}
        color={isSelected ? 'primary' : 'outline'}
        size={22}
      />
      <View className="flex-1">
        <AppText variant={isSelected ? 'heading' : 'body'}>{label}</AppText>
        {description !== undefined && (
          <AppText variant="small" color="textMuted">
            {description}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}
