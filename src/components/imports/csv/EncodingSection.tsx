import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { RowCard } from '@/components/ui/Card';
import { ErrorText } from '@/components/ui/ErrorText';
import { MenuRow } from '@/components/ui/MenuRow';
import { Section } from '@/components/ui/Section';
import { SELECTABLE_ENCODINGS } from '@/domain/imports/csv/codePages';
import { decodeExcerpt } from '@/domain/imports/csv/decodeText';
import type { CsvSession } from '@/hooks/importsCsv';

import { OptionPicker } from './OptionPicker';
import { useCsvText } from './useCsvText';

/** Names the encoding of a file that is not Unicode, with an excerpt to check it by. */
export function EncodingSection({ session }: { session: CsvSession }) {
  const { t } = useTranslation();
  const { describeFileError } = useCsvText();
  const [isChoosing, setIsChoosing] = useState(false);
  const { table, encodingChange } = session;
  if (!table.legacyEncoding) return null;

  const { name, excerptBytes } = table.legacyEncoding;
  const describeEncoding = (encoding: string) => ({
    label: decodeExcerpt(excerptBytes, encoding),
    description: encoding.toUpperCase(),
  });
  return (
    <Section title={t('imports.columns.encoding')}>
      <RowCard>
        <MenuRow {...describeEncoding(name)} onPress={() => setIsChoosing(true)} />
      </RowCard>
      <AppText variant="small" color="textMuted" className="px-1">
        {t('imports.columns.encodingHint')}
      </AppText>
      <ErrorText message={encodingChange.error && describeFileError(encodingChange.error)} />
      {isChoosing && (
        <OptionPicker
          title={t('imports.columns.encoding')}
          values={[...new Set([name, ...SELECTABLE_ENCODINGS])]}
          selectedValue={name}
          describeValue={describeEncoding}
          onSelect={(encoding) => encodingChange.mutate(encoding)}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </Section>
  );
}
