import Languages from 'lucide-react-native/icons/languages';
import PenLine from 'lucide-react-native/icons/pen-line';
import Ruler from 'lucide-react-native/icons/ruler';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LanguagePicker } from '@/components/shared/LanguagePicker';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { MenuRow } from '@/components/ui/MenuRow';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useHolderName, useSaveHolderName } from '@/hooks/profile';
import { useFormatter, useSettingsStore } from '@/hooks/runtime';
import { LANGUAGES } from '@/i18n/languages';

import { HolderNameDialog } from './HolderNameDialog';

export function LanguageRow() {
  const { t } = useTranslation();
  const { languageTag } = useFormatter();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <MenuRow
        icon={Languages}
        label={t('language.title')}
        value={LANGUAGES[languageTag].nativeName}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && <LanguagePicker onClose={() => setIsPickerOpen(false)} />}
    </>
  );
}

export function HeightUnitRow() {
  const { t } = useTranslation();
  const { heightUnit } = useFormatter();
  const { updateSettings } = useSettingsStore();
  return (
    <View className="flex-row flex-wrap items-center justify-between px-3.5 py-1.5">
      <View className="min-h-target max-w-full flex-row items-center gap-3">
        <Icon icon={Ruler} color="textMuted" />
        <AppText className="shrink">{t('settings.heights')}</AppText>
      </View>
      {/* When the control wraps, its padding aligns it with the label. */}
      <View className="max-w-full ps-8">
        <SegmentedControl
          label={t('settings.heights')}
          options={[
            { value: 'm', label: t('settings.metres') },
            { value: 'ft', label: t('settings.feet') },
          ]}
          value={heightUnit}
          onChange={(units) => void updateSettings({ units })}
        />
      </View>
    </View>
  );
}

export function HolderNameRow() {
  const { t } = useTranslation();
  const holderName = useHolderName();
  const saveHolderName = useSaveHolderName();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  async function saveName(name: string) {
    // An unchanged name writes no record, so that it cannot overwrite a name that sync restores.
    if (name !== holderName) await saveHolderName.mutateAsync(name);
    setIsDialogOpen(false);
  }

  return (
    <>
      <MenuRow
        icon={PenLine}
        label={t('holderName.label')}
        value={holderName || t('holderName.notSet')}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <HolderNameDialog
          initialName={holderName}
          onSave={saveName}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
