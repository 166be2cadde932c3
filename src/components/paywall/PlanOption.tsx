import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { SpringTouchable } from '@/components/ui/SpringTouchable';
import { useIsLargeText } from '@/hooks/device';
import { useFormatter } from '@/hooks/runtime';

import type { Plan } from './plans';

interface PlanOptionProps {
  plan: Plan;
  isSelected: boolean;
  isDisabled: boolean;
  onSelect(): void;
}

export function PlanOption({ plan, isSelected, isDisabled, onSelect }: PlanOptionProps) {
  const { t } = useTranslation();
  const { joinList } = useFormatter();
  const isLargeText = useIsLargeText();
  const name = t(`paywall.plan.${plan.product}.name`);
  const period = t(`paywall.plan.${plan.product}.period`);
  const saving =
    plan.savingPercent === null ? null : t('paywall.saving', { percent: plan.savingPercent });
  const badgeLabel = plan.isCurrent ? t('paywall.currentPlan') : saving;
  // The padding offsets the thicker border, so that selecting a plan moves nothing.
  const borderClasses = isSelected
    ? 'border-2 border-primary px-[13px] py-[9px]'
    : 'border border-border px-3.5 py-2.5';

  return (
    <SpringTouchable
      role="radio"
      label={joinList([name, badgeLabel, period, plan.displayPrice])}
      isSelected={isSelected}
      disabled={isDisabled}
      onPress={onSelect}
      className={`flex-row items-center gap-3 rounded-card bg-surface ${borderClasses}`}
    >
      <Icon
        icon={isSelected ? CircleCheck : Circle}
        color={isSelected ? 'primary' : 'outline'}
        size={22}
      />
      <View className={`flex-1 ${isLargeText ? 'gap-1' : 'flex-row items-center gap-3'}`}>
        <View className={isLargeText ? '' : 'flex-1'}>
          <View className="flex-row flex-wrap items-center gap-x-2">
            <AppText variant="heading" className="shrink">
              {name}
            </AppText>
            {badgeLabel !== null && (
              <Badge label={badgeLabel} tone={plan.isCurrent ? 'neutral' : 'primary'} />
            )}
          </View>
          <AppText variant="small" color="textMuted">
            {period}
          </AppText>
        </View>
        <AppText variant="heading">{plan.displayPrice}</AppText>
      </View>
    </SpringTouchable>
  );
}
