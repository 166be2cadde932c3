import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PeakSearchPanel } from '@/components/shared/PeakSearchPanel';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { FullScreenOverlay } from '@/components/ui/FullScreenOverlay';
import { IconButton } from '@/components/ui/IconButton';
import { NavigationBar } from '@/components/ui/NavigationBar';
import { Screen } from '@/components/ui/Screen';
import { ScreenList } from '@/components/ui/ScreenList';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import type { Peak } from '@/domain/catalog/types';
import {
  choosePeak,
  correctRow,
  groupRowsByName,
  hasUnknownWeather,
  skipRows,
} from '@/domain/imports/csv/rowChoices';
import type { DoubtfulRow } from '@/domain/imports/csv/types';
import type { CsvSession } from '@/hooks/importsCsv';

import { SummaryCard } from '../SummaryCard';
import { useStepBack } from '../useStepBack';
import { CorrectionDialog } from './CorrectionDialog';
import { DoubtfulRowCard } from './DoubtfulRowCard';

interface DoubtfulRowsStepProps {
  session: CsvSession;
  rows: readonly DoubtfulRow[];
  onBack(): void;
  onContinue(): void;
}

export function DoubtfulRowsStep({ session, rows, onBack, onContinue }: DoubtfulRowsStepProps) {
  const { t } = useTranslation();
  const { applyChoice } = session;
  const [searchedRow, setSearchedRow] = useState<DoubtfulRow | null>(null);
  const [correctedRow, setCorrectedRow] = useState<DoubtfulRow | null>(null);
  // The names that stand for several peaks, so that each of their rows gets its own choice.
  const [splitNameKeys, setSplitNameKeys] = useState<readonly (string | null)[]>([]);
  const groupsByRowNumber = useMemo(() => groupRowsByName(rows), [rows]);
  const hasRows = rows.length > 0;
  const title = hasRows
    ? t('imports.rows.toCheck', { count: rows.length })
    : t('imports.rows.done');
  useAnnouncement(title);
  useStepBack(onBack);

  const appliesToName = ({ nameKey }: DoubtfulRow) => !splitNameKeys.includes(nameKey);

  function applyPeak(row: DoubtfulRow, peak: Peak) {
    applyChoice((choices) => choosePeak(choices, row, peak.id, appliesToName(row)));
    setSearchedRow(null);
  }

  function toggleScope(row: DoubtfulRow) {
    const otherKeys = splitNameKeys.filter((nameKey) => nameKey !== row.nameKey);
    setSplitNameKeys(appliesToName(row) ? [...otherKeys, row.nameKey] : otherKeys);
  }

  function skipAllRows() {
    applyChoice((choices) => skipRows(choices, rows));
    onContinue();
  }

  function renderRow({ item: row }: { item: DoubtfulRow }) {
    const nameRows = groupsByRowNumber.get(row.rowNumber) ?? [row];
    const affectedRows = appliesToName(row) ? nameRows : [row];
    return (
      <View className="pt-3">
        <DoubtfulRowCard
          row={row}
          nameRowCount={nameRows.length}
          appliesToName={appliesToName(row)}
          onToggleScope={() => toggleScope(row)}
          onChoosePeak={(peak) => applyPeak(row, peak)}
          onSearch={() => setSearchedRow(row)}
          onCorrect={() => setCorrectedRow(row)}
          onSkip={() => applyChoice((choices) => skipRows(choices, affectedRows))}
        />
      </View>
    );
  }

  const undoButton = (
    <IconButton
      label={t('common.undo')}
      icon={Undo2}
      isDirectional
      isDisabled={!session.canUndoChoice}
      onPress={session.undoChoice}
    />
  );
  const listHeader = (
    <View className="gap-3">
      <SummaryCard
        fileLabel={session.fileName}
        title={title}
        message={hasRows ? t('imports.rows.message') : t('imports.nothingSaved')}
      />
      {rows.some(hasUnknownWeather) && (
        <Banner icon={CloudSun} message={t('imports.rows.weatherMessage')}>
          <Button
            label={t('imports.rows.weatherAction')}
            variant="secondary"
            onPress={() =>
              applyChoice((choices) => ({ ...choices, movesUnknownWeatherToNotes: true }))
            }
          />
        </Banner>
      )}
    </View>
  );
  const footer = (
    <ButtonRow>
      <Button label={t('common.back')} variant="secondary" onPress={onBack} />
      <Button
        label={hasRows ? t('imports.rows.skipAll') : t('imports.continue')}
        variant={hasRows ? 'secondary' : 'primary'}
        isBusy={session.isProposing}
        onPress={hasRows ? skipAllRows : onContinue}
      />
    </ButtonRow>
  );

  return (
    <Screen
      header={<NavigationBar title={t('imports.csv.title')} isModal actions={undoButton} />}
      footer={footer}
    >
      <ScreenList
        data={rows}
        keyExtractor={({ rowNumber }) => String(rowNumber)}
        ListHeaderComponent={listHeader}
        renderItem={renderRow}
      />
      {searchedRow && (
        <FullScreenOverlay title={t('peakSearch.title')} onClose={() => setSearchedRow(null)}>
          <PeakSearchPanel
            initialQuery={searchedRow.texts.peak}
            onPressPeak={(peak) => applyPeak(searchedRow, peak)}
          />
        </FullScreenOverlay>
      )}
      {correctedRow && (
        <CorrectionDialog
          row={correctedRow}
          onSave={(texts) => {
            applyChoice((choices) => correctRow(choices, correctedRow.rowNumber, texts));
            setCorrectedRow(null);
          }}
          onClose={() => setCorrectedRow(null)}
        />
      )}
    </Screen>
  );
}
