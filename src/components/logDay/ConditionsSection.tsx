import Thermometer from 'lucide-react-native/icons/thermometer';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { WEATHER_ICONS } from '@/components/shared/weatherIcons';
import { AppText } from '@/components/ui/AppText';
import { AppTextInput, SIGNED_DECIMAL_KEYBOARD } from '@/components/ui/AppTextInput';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { ErrorText } from '@/components/ui/ErrorText';
import { Icon } from '@/components/ui/Icon';
import { Section } from '@/components/ui/Section';
import { WEATHER_CONDITIONS } from '@/domain/days/dayOut';
import { useIsLargeText } from '@/hooks/device';

import { useDayField } from './useDayField';

const MAX_TEMPERATURE_TEXT_LENGTH = 6;

export const ConditionsSection = memo(function ConditionsSection() {
  const { t } = useTranslation();
  const condition = useDayField('weatherCondition');
  const temperature = useDayField('temperatureC');
  const isLargeText = useIsLargeText();
  return (
    <Section title={t('logDay.weather')}>
      <ChipGroup>
        {WEATHER_CONDITIONS.map((option) => (
          <Chip
            key={option}
            role="checkbox"
            label={t(`weather.${option}`)}
            icon={WEATHER_ICONS[option]}
            isSelected={option === condition.value}
            onPress={() => condition.setValue(option === condition.value ? null : option)}
          />
        ))}
        <View className="flex-row items-center px-2">
          <View
            className={`absolute inset-x-0 inset-y-[3px] rounded-[19px] border bg-surface ${temperature.errorMessage ? 'border-danger' : 'border-border'}`}
          />
          <Icon icon={Thermometer} size={16} />
          <AppTextInput
            label={t('logDay.temperature')}
            placeholder="–"
            value={temperature.value}
            onChangeText={temperature.setValue}
            keyboardType={SIGNED_DECIMAL_KEYBOARD}
            maxLength={MAX_TEMPERATURE_TEXT_LENGTH}
            returnKeyType="done"
            className={`relative px-1 ${isLargeText ? 'w-24' : 'w-target'}`}
          />
          <AppText aria-hidden variant="data">
            {t('units.celsiusSymbol')}
          </AppText>
        </View>
      </ChipGroup>
      <ErrorText message={temperature.errorMessage} />
    </Section>
  );
});
