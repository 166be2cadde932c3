import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ClimbedMark } from '@/components/shared/ClimbedMark';
import { DayPhoto } from '@/components/shared/DayPhoto';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { RowCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Section } from '@/components/ui/Section';
import { Touchable } from '@/components/ui/Touchable';
import type { DayOut } from '@/domain/days/dayOut';
import { usePeakDayOuts } from '@/hooks/dayOuts';
import { openDayOut } from '@/hooks/navigation';
import { useFormatter } from '@/hooks/runtime';

const INITIAL_ROW_COUNT = 5;
const ADDITIONAL_ROW_COUNT = 25;

function AscentRow({ day }: { day: DayOut }) {
  const { formatCalendarDate, formatWeather, joinDetails, joinList } = useFormatter();
  const dateText = formatCalendarDate(day.date, 'long');
  const detail = joinDetails([formatWeather(day), joinList(day.companions)]);
  return (
    <Touchable
      label={joinList([dateText, detail])}
      onPress={() => openDayOut(day.id)}
      className="min-h-[62px] flex-row items-center gap-3 px-3.5 py-2 active:bg-surfaceMuted"
    >
      <ClimbedMark state="climbed" />
      <View className="flex-1">
        <AppText variant="heading">{dateText}</AppText>
        {detail !== '' && (
          <AppText variant="small" color="textMuted" numberOfLines={2}>
            {detail}
          </AppText>
        )}
      </View>
      {day.photoPath !== null && (
        <DayPhoto photoPath={day.photoPath} className="h-target w-target" />
      )}
      <Icon icon={ChevronRight} color="textMuted" size={18} isDirectional />
    </Touchable>
  );
}

export function PeakAscents({ peakId }: { peakId: string }) {
  const { t } = useTranslation();
  const { data: days = [] } = usePeakDayOuts(peakId);
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  if (days.length === 0) return null;
  return (
    <Section title={t('peak.yourAscents')}>
      <RowCard>
        {days.slice(0, rowCount).map((day) => (
          <AscentRow key={day.id} day={day} />
        ))}
        {days.length > rowCount && (
          <Button
            label={t('common.showMore')}
            variant="link"
            onPress={() => setRowCount(rowCount + ADDITIONAL_ROW_COUNT)}
          />
        )}
      </RowCard>
    </Section>
  );
}
