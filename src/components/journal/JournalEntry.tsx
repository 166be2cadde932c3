import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DayPhoto } from '@/components/shared/DayPhoto';
import { WEATHER_ICONS } from '@/components/shared/weatherIcons';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import type { PeaksById } from '@/domain/catalog/types';
import type { DayOut } from '@/domain/days/dayOut';
import { openDayOut, openPhoto } from '@/hooks/navigation';
import { useFormatter } from '@/hooks/runtime';

interface JournalEntryProps {
  day: DayOut;
  peaksById: PeaksById;
  isCompact: boolean;
}

export const JournalEntry = memo(function JournalEntry({
  day,
  peaksById,
  isCompact,
}: JournalEntryProps) {
  const { t } = useTranslation();
  const { getName, formatCalendarDate, formatWeather, joinDetails, joinList } = useFormatter();
  const { photoPath } = day;
  const dateText = formatCalendarDate(day.date, 'long');
  const peakNames = joinList(
    day.peakIds.map((peakId) => {
      const peak = peaksById.get(peakId);
      return peak ? getName(peak) : t('peak.unknown');
    }),
  );
  const detail = joinDetails([formatWeather(day), joinList(day.companions)]);

  return (
    <Card className={`mb-3 ${isCompact ? '' : 'flex-row items-start'}`}>
      <Touchable
        label={joinList([dateText, peakNames, detail, day.notes])}
        onPress={() => openDayOut(day.id)}
        className={`p-3.5 active:opacity-60 ${isCompact ? 'gap-1' : 'flex-1 flex-row gap-3 self-stretch'}`}
      >
        <View className={isCompact ? 'flex-row items-baseline gap-2' : 'min-w-9 items-center'}>
          <AppText variant="label" color="textMuted">
            {formatCalendarDate(day.date, 'month')}
          </AppText>
          <AppText variant="number">{formatCalendarDate(day.date, 'day')}</AppText>
        </View>
        <View className={`gap-1 ${isCompact ? '' : 'flex-1'}`}>
          <AppText variant="heading">{peakNames}</AppText>
          {detail !== '' && (
            <View className="flex-row items-center gap-1.5">
              {day.weatherCondition && (
                <Icon icon={WEATHER_ICONS[day.weatherCondition]} color="textMuted" size={16} />
              )}
              <AppText variant="small" color="textMuted" numberOfLines={2} className="flex-1">
                {detail}
              </AppText>
            </View>
          )}
          {day.notes !== '' && (
            <AppText variant="small" numberOfLines={3}>
              {day.notes}
            </AppText>
          )}
        </View>
      </Touchable>
      {photoPath !== null && (
        <Touchable
          label={joinList([t('photo.view'), dateText])}
          onPress={() => openPhoto(photoPath)}
          className={`pb-3.5 pe-3.5 active:opacity-60 ${isCompact ? 'ps-3.5' : 'pt-3.5'}`}
        >
          <DayPhoto photoPath={photoPath} className={isCompact ? 'h-36' : 'h-16 w-16'} />
        </Touchable>
      )}
    </Card>
  );
});
