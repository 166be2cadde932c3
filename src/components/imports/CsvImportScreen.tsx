import FileX from 'lucide-react-native/icons/file-x';
import Table from 'lucide-react-native/icons/table';
import { useTranslation } from 'react-i18next';

import { useDiscardGuard } from '@/components/shared/useDiscardGuard';
import { NavigationBar } from '@/components/ui/NavigationBar';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { useCsvFile } from '@/hooks/importsCsv';

import { CsvSteps } from './csv/CsvSteps';
import { useCsvText } from './csv/useCsvText';
import { ImportProgress } from './ImportProgress';
import { ImportPrompt } from './ImportPrompt';

export function CsvImportScreen() {
  const { t } = useTranslation();
  const { describeFileError } = useCsvText();
  const { state, pickFile, resetImport } = useCsvFile();
  const { allowLeaving, discardDialog } = useDiscardGuard(state.status === 'done');

  if (state.status === 'done') {
    return (
      <>
        <CsvSteps csvFile={state.result} allowLeaving={allowLeaving} />
        {discardDialog}
      </>
    );
  }

  const promptContent =
    state.status === 'failed'
      ? { icon: FileX, title: t('imports.failed'), message: describeFileError(state.error) }
      : { icon: Table, title: t('imports.csv.introTitle'), message: t('imports.csv.introMessage') };
  return (
    <Screen header={<NavigationBar title={t('imports.csv.title')} />}>
      <ScreenScroll>
        {state.status === 'reading' ? (
          <ImportProgress percent={state.percent} onCancel={resetImport} />
        ) : (
          <ImportPrompt
            {...promptContent}
            tone={state.status === 'failed' ? 'accent' : 'primary'}
            pickLabel={t('imports.csv.pick')}
            isPicking={state.status === 'opening'}
            onPick={pickFile}
          />
        )}
      </ScreenScroll>
    </Screen>
  );
}
