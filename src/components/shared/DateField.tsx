import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { ErrorText } from '@/components/ui/ErrorText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import type { CalendarDate } from '@/domain/calendarDate';
import { useToday } from '@/hooks/device';
import { useFormatter } from '@/hooks/runtime';

import { DateChooser } from './DateChooser';

interface DateFieldProps {
  label: string;
  value: CalendarDate;
  onChange(date: CalendarDate): void;
  errorMessage?: string | null;
}

export function DateField({ label, value, onChange, errorMessage }: DateFieldProps) {
  const { t } = useTranslation();
  const { formatCalendarDate, joinList } = useFormatter();
  const [isChoosing, setIsChoosing] = useState(false);
  const todayLabel = useToday() === value ? t('common.today') : null;
  const dateText = formatCalendarDate(value, 'full');
  return (
    <View className="gap-1.5">
      <Touchable
        label={joinList([label, dateText, todayLabel])}
        onPress={() => setIsChoosing(true)}
        className={`min-h-button flex-row items-center gap-2.5 rounded-card border bg-surface px-3.5 py-2 active:bg-surfaceMuted ${errorMessage ? 'border-danger' : 'border-border'}`}
      >
        <Icon icon={Calendar} />
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          <AppText variant="heading" className="shrink">
            {dateText}
          </AppText>
          {todayLabel && <Badge label={todayLabel} />}
        </View>
      </Touchable>
      <ErrorText message={errorMessage} />
      {isChoosing && (
        <DateChooser
          label={label}
          value={value}
          onChange={onChange}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </View>
  );
}
