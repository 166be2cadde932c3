import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { RowCard } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { listWorldwideNames } from '@/domain/catalog/names';
import type { Peak } from '@/domain/catalog/types';
import { useFormatter } from '@/hooks/runtime';
import { getLanguageName } from '@/i18n/languageNames';

export function WorldwideNames({ peak }: { peak: Peak }) {
  const { t } = useTranslation();
  const { languageTag, compareNames, joinList } = useFormatter();
  const rows = listWorldwideNames(peak, languageTag)
    .map((row) => ({ ...row, languageName: getLanguageName(row.languageTag, languageTag) }))
    .sort((a, b) => compareNames(a.languageName, b.languageName));
  if (rows.length === 0) return null;

  return (
    <Section title={t('peak.namesWorldwide')}>
      <RowCard>
        {rows.map((row) => (
          <View
            key={row.languageTag}
            accessible
            role="group"
            aria-label={joinList([row.languageName, row.name])}
            className="min-h-target flex-row flex-wrap content-center items-center justify-between gap-x-4 px-3.5 py-2"
          >
            <AppText variant="small" color="textMuted" className="shrink">
              {row.languageName}
            </AppText>
            <AppText selectable className="shrink">
              {row.name}
            </AppText>
          </View>
        ))}
      </RowCard>
    </Section>
  );
}
