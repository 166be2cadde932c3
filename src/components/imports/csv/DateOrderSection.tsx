import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { RowCard } from '@/components/ui/Card';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { Section } from '@/components/ui/Section';
import type { CsvSession } from '@/hooks/importsCsv';
import { useFormatter } from '@/hooks/runtime';

/** Asks which of day and month comes first, by a date from the file. */
export function DateOrderSection({ session }: { session: CsvSession }) {
  const { t } = useTranslation();
  const { formatCalendarDate } = useFormatter();
  const { dateOrder, dateOrderExample: example } = session;
  if (!example) return null;

  return (
    <Section title={t('logDay.date')}>
      <AppText variant="heading" className="px-1">
        {t('imports.columns.orderQuestion', { text: example.text })}
      </AppText>
      <RowCard>
        {example.readings.map(({ order, date }) => {
          const orderName = t(`imports.columns.${order}`);
          return (
            <ChoiceRow
              key={order}
              label={date ? formatCalendarDate(date, 'long') : orderName}
              description={date ? orderName : undefined}
              isSelected={order === dateOrder}
              onPress={() => session.setDateOrder(order)}
            />
          );
        })}
      </RowCard>
    </Section>
  );
}
