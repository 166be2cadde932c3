import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { CardSlice, RowCard } from '@/components/ui/Card';
import { FullScreenOverlay } from '@/components/ui/FullScreenOverlay';
import { MenuRow } from '@/components/ui/MenuRow';
import { ScreenList } from '@/components/ui/ScreenList';
import type { ReportedRow, RowReport } from '@/domain/imports/csv/rowReports';
import { useFormatter } from '@/hooks/runtime';

function ReportedRowText({ row: { rowNumber, text, date } }: { row: ReportedRow }) {
  const { t } = useTranslation();
  const { formatCalendarDate, joinDetails } = useFormatter();
  return (
    <View accessible className="gap-0.5 px-3.5 py-2.5">
      <AppText variant="label" color="textMuted">
        {joinDetails([
          t('imports.rowNumber', { number: rowNumber }),
          date && formatCalendarDate(date),
        ])}
      </AppText>
      <AppText numberOfLines={4}>{text}</AppText>
    </View>
  );
}

/** Counts the rows that were left out or interpreted, and lists them on request. */
export function RowReports({ reports }: { reports: readonly RowReport[] }) {
  const { t } = useTranslation();
  const [openReport, setOpenReport] = useState<RowReport | null>(null);
  if (reports.length === 0) return null;
  return (
    <>
      <RowCard>
        {reports.map((report) => (
          <MenuRow
            key={report.kind}
            label={t(`imports.reports.${report.kind}`)}
            value={t('imports.rowCount', { count: report.rows.length })}
            onPress={() => setOpenReport(report)}
          />
        ))}
      </RowCard>
      {openReport && (
        <FullScreenOverlay
          title={t(`imports.reports.${openReport.kind}`)}
          onClose={() => setOpenReport(null)}
        >
          <ScreenList
            data={openReport.rows}
            renderItem={({ item, index }) => (
              <CardSlice isFirst={index === 0} isLast={index === openReport.rows.length - 1}>
                <ReportedRowText row={item} />
              </CardSlice>
            )}
          />
        </FullScreenOverlay>
      )}
    </>
  );
}
