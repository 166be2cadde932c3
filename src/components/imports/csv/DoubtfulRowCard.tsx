import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PeakSummary } from '@/components/shared/PeakSummary';
import { AppText } from '@/components/ui/AppText';
import { RowCard } from '@/components/ui/Card';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import type { Peak } from '@/domain/catalog/types';
import { isPeakInDoubt, listCorrectableFields } from '@/domain/imports/csv/rowChoices';
import type { DoubtfulRow } from '@/domain/imports/csv/types';
import { useFormatter } from '@/hooks/runtime';

import { CheckboxIcon } from '../CheckboxIcon';
import { useCsvText } from './useCsvText';

const ROW_CLASSES = 'min-h-[52px] flex-row items-center gap-3 px-3.5 py-2 active:bg-surfaceMuted';

interface DoubtfulRowCardProps {
  row: DoubtfulRow;
  /** The number of doubtful rows with this row's name, itself included. */
  nameRowCount: number;
  appliesToName: boolean;
  onToggleScope(): void;
  onChoosePeak(peak: Peak): void;
  onSearch(): void;
  onCorrect(): void;
  onSkip(): void;
}

function RowDescription({ row: { rowNumber, texts, issues } }: { row: DoubtfulRow }) {
  const { t } = useTranslation();
  const { joinDetails } = useFormatter();
  const { getIssueMessage } = useCsvText();
  const name = texts.peak || texts.hillNumber;
  const detail = joinDetails([texts.date, texts.height, texts.weather, texts.temperature]);
  return (
    <View accessible className="gap-1 p-3.5">
      <AppText variant="label" color="textMuted">
        {t('imports.rowNumber', { number: rowNumber })}
      </AppText>
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <AppText variant="heading" numberOfLines={3} className="shrink">
          {name || t('peak.unknown')}
        </AppText>
        <AppText variant="data" color="textMuted" numberOfLines={3} className="shrink">
          {detail}
        </AppText>
      </View>
      {issues.map(({ reason }) => (
        <View key={reason} className="flex-row items-center gap-1.5">
          <Icon icon={CircleAlert} color="accent" size={16} />
          <AppText variant="small" color="accent" className="flex-1">
            {getIssueMessage(reason)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

function CandidateRow({ peak, onPress }: { peak: Peak; onPress(): void }) {
  const { getName, getRangeName, formatHeight, joinList } = useFormatter();
  const rangeName = getRangeName(peak);
  return (
    <Touchable
      label={joinList([getName(peak), rangeName, formatHeight(peak.heightM)])}
      onPress={onPress}
      className={ROW_CLASSES}
    >
      <Icon icon={CirclePlus} color="primary" size={24} />
      <PeakSummary peak={peak} detail={rangeName} />
    </Touchable>
  );
}

export function DoubtfulRowCard({ row, nameRowCount, ...props }: DoubtfulRowCardProps) {
  const { t } = useTranslation();
  const { joinList } = useFormatter();
  const scopeLabel = t('imports.rows.applyToName', { count: nameRowCount });
  const describeAction = (text: string) => ({
    text,
    label: joinList([text, t('imports.rowNumber', { number: row.rowNumber })]),
  });
  return (
    <RowCard>
      <RowDescription row={row} />
      {nameRowCount > 1 && (
        <Touchable
          role="checkbox"
          label={describeAction(scopeLabel).label}
          isSelected={props.appliesToName}
          onPress={props.onToggleScope}
          className={ROW_CLASSES}
        >
          <CheckboxIcon isSelected={props.appliesToName} />
          <AppText variant="small" className="flex-1">
            {scopeLabel}
          </AppText>
        </Touchable>
      )}
      {row.candidatePeaks.map((peak) => (
        <CandidateRow key={peak.id} peak={peak} onPress={() => props.onChoosePeak(peak)} />
      ))}
      <View className="px-3.5 py-1.5">
        <ChipGroup>
          {isPeakInDoubt(row) && (
            <Chip
              {...describeAction(t('peakSearch.title'))}
              icon={Search}
              onPress={props.onSearch}
            />
          )}
          {listCorrectableFields(row).length > 0 && (
            <Chip
              {...describeAction(t('imports.rows.correct'))}
              icon={Pencil}
              onPress={props.onCorrect}
            />
          )}
          <Chip {...describeAction(t('imports.rows.skip'))} icon={X} onPress={props.onSkip} />
        </ChipGroup>
      </View>
    </RowCard>
  );
}
