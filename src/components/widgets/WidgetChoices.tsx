import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RowCard } from '@/components/ui/Card';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { useActiveLists } from '@/hooks/lists';
import { useFormatter, useSettingsStore } from '@/hooks/runtime';
import { useWidgetList } from '@/hooks/widgets';

/** The choice between the total peak count and each active list. */
export function WidgetChoices() {
  const { t } = useTranslation();
  const { getListTitle } = useFormatter();
  const { updateSettings } = useSettingsStore();
  const activeLists = useActiveLists();
  const widgetList = useWidgetList();
  return (
    <View role="radiogroup" aria-label={t('widgets.choice')}>
      <RowCard>
        <ChoiceRow
          label={t('widgets.allPeaks')}
          isSelected={widgetList === null}
          onPress={() => void updateSettings({ widgetListId: null })}
        />
        {activeLists.map((list) => (
          <ChoiceRow
            key={list.id}
            label={getListTitle(list)}
            isSelected={list.id === widgetList?.id}
            onPress={() => void updateSettings({ widgetListId: list.id })}
          />
        ))}
      </RowCard>
    </View>
  );
}
