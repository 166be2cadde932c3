import Plus from 'lucide-react-native/icons/plus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import X from 'lucide-react-native/icons/x';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { Section } from '@/components/ui/Section';
import { TextField } from '@/components/ui/TextField';
import { addCompanions, applyCompanionText } from '@/domain/days/dayForm';
import { listRecentCompanions } from '@/domain/days/recentCompanions';
import { useAscentIndex } from '@/hooks/ascents';

import { useDayField } from './useDayField';

const MAX_SUGGESTION_COUNT = 3;

export const CompanionsSection = memo(function CompanionsSection() {
  const { t } = useTranslation();
  const { value, setValue, errorMessage } = useDayField('companions');
  const { chips, text } = value;
  const ascents = useAscentIndex();
  const suggestions = useMemo(
    () => listRecentCompanions(ascents, chips, MAX_SUGGESTION_COUNT),
    [ascents, chips],
  );

  return (
    <Section title={t('logDay.companions')}>
      {chips.length > 0 && (
        <ChipGroup>
          {chips.map((name) => (
            <Chip
              key={name}
              label={t('common.removeNamed', { name })}
              text={name}
              trailingIcon={X}
              onPress={() => setValue({ chips: chips.filter((chip) => chip !== name), text })}
            />
          ))}
        </ChipGroup>
      )}
      <TextField
        label={t('logDay.addCompanion')}
        placeholder={t('logDay.addCompanion')}
        icon={UserPlus}
        value={text}
        onChangeText={(changedText) => setValue(applyCompanionText(value, changedText))}
        onSubmitEditing={() => setValue({ chips: addCompanions(chips, [text]), text: '' })}
        submitBehavior={text === '' ? 'blurAndSubmit' : 'submit'}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        errorMessage={errorMessage}
      />
      {suggestions.length > 0 && (
        <ChipGroup>
          <AppText variant="small" color="textMuted" className="px-1">
            {t('logDay.recent')}
          </AppText>
          {suggestions.map((name) => (
            <Chip
              key={name}
              label={t('common.addNamed', { name })}
              text={name}
              icon={Plus}
              onPress={() => setValue({ chips: addCompanions(chips, [name]), text })}
            />
          ))}
        </ChipGroup>
      )}
    </Section>
  );
});
