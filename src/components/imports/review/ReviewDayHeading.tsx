import Pencil from 'lucide-react-native/icons/pencil';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { WEATHER_ICONS } from '@/components/shared/weatherIcons';
import { AppText } from '@/components/ui/AppText';
import { ErrorText } from '@/components/ui/ErrorText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import type { CalendarDate } from '@/domain/calendarDate';
import { getDateError, type ReviewDay } from '@/domain/imports/importReview';
import { useFormatter } from '@/hooks/runtime';

interface ReviewDayHeadingProps {
  day: ReviewDay;
  today: CalendarDate;
  onChangeDate(day: ReviewDay): void;
}

export const ReviewDayHeading = memo(function ReviewDayHeading({
  day,
  today,
  onChangeDate,
}: ReviewDayHeadingProps) {
  const { t } = useTranslation();
  const { formatCalendarDate, formatWeather, joinDetails, joinList } = useFormatter();
  const dateError = getDateError(day, today);
  const color = dateError ? 'danger' : 'textMuted';
  const dateText = day.date
    ? formatCalendarDate(day.date, 'full')
    : t('imports.issues.dateMissing');
  const detail = joinDetails([formatWeather(day), joinList(day.companions)]);

  return (
    <View className="pt-2">
      <Touchable
        label={joinList([dateText, t('imports.review.changeDate')])}
        onPress={() => onChangeDate(day)}
        className="min-h-target flex-row items-center justify-between gap-3 pe-3.5 ps-1 active:opacity-60"
      >
        <AppText variant="label" color={color} className="shrink">
          {dateText}
        </AppText>
        <Icon icon={Pencil} color={color} size={16} />
      </Touchable>
      {dateError && (
        <View className="pb-2">
          <ErrorText
            message={
              dateError === 'dateMissing'
                ? t('imports.review.chooseDate')
                : t(`dayErrors.${dateError}`)
            }
          />
        </View>
      )}
      {detail !== '' && (
        <View className="flex-row items-center gap-1.5 px-1 pb-2">
          {day.weatherCondition && (
            <Icon icon={WEATHER_ICONS[day.weatherCondition]} color="textMuted" size={16} />
          )}
          <AppText variant="small" color="textMuted" className="flex-1">
            {detail}
          </AppText>
        </View>
      )}
      {day.notes !== '' && (
        <AppText variant="small" className="px-1 pb-2">
          {day.notes}
        </AppText>
      )}
    </View>
  );
});
