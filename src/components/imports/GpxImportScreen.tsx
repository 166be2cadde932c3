import FileX from 'lucide-react-native/icons/file-x';
import Route from 'lucide-react-native/icons/route';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';

import { ProGate } from '@/components/paywall/ProGate';
import { DiscardDialog } from '@/components/shared/DiscardDialog';
import { useDiscardGuard } from '@/components/shared/useDiscardGuard';
import { NavigationBar } from '@/components/ui/NavigationBar';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { useGpxImport } from '@/hooks/importsGpx';

import { GpxRefusals } from './GpxRefusals';
import { ImportProgress } from './ImportProgress';
import { ImportPrompt } from './ImportPrompt';
import { ReviewScreen } from './review/ReviewScreen';

type GpxImport = ReturnType<typeof useGpxImport>;

function GpxStatus({ state, pickFiles, resetImport }: GpxImport) {
  const { t } = useTranslation();
  if (state.status === 'reading') {
    return <ImportProgress percent={state.percent} onCancel={resetImport} />;
  }

  const pickProps = {
    pickLabel: t('imports.gpx.pick'),
    isPicking: state.status === 'opening',
    onPick: pickFiles,
  };
  const failureProps = {
    ...pickProps,
    icon: FileX,
    title: t('imports.failed'),
    tone: 'accent',
  } as const;
  if (state.status === 'failed') {
    return <ImportPrompt {...failureProps} message={t('imports.errors.unreadable')} />;
  }
  if (state.status === 'done') {
    const { refusals, fileNames } = state.result;
    return (
      <>
        {refusals.length === fileNames.length ? (
          <ImportPrompt {...failureProps} />
        ) : (
          <ImportPrompt
            {...pickProps}
            icon={SearchX}
            title={t('imports.gpx.noSummitsTitle')}
            message={t('imports.gpx.noSummitsMessage')}
          />
        )}
        <GpxRefusals refusals={refusals} />
      </>
    );
  }
  return (
    <ImportPrompt
      {...pickProps}
      icon={Route}
      title={t('imports.gpx.introTitle')}
      message={t('imports.gpx.introMessage')}
    />
  );
}

export function GpxImportScreen() {
  const { t } = useTranslation();
  const gpxImport = useGpxImport();
  const { state, hasReview } = gpxImport;
  const { allowLeaving, discardDialog } = useDiscardGuard(hasReview);

  if (state.status !== 'done' || !hasReview) {
    return (
      <ProGate feature="gpxImport">
        <Screen header={<NavigationBar title={t('imports.gpx.title')} />}>
          <ScreenScroll>
            <GpxStatus {...gpxImport} />
          </ScreenScroll>
        </Screen>
      </ProGate>
    );
  }

  // The review is outside the gate, so that it survives a lapse. Saving checks Pro again.
  const { days, refusals, fileNames } = state.result;
  const fileLabel =
    fileNames.length === 1 ? fileNames[0] : t('imports.fileCount', { count: fileNames.length });
  return (
    <>
      <ReviewScreen source="gpx" fileLabel={fileLabel} days={days} allowLeaving={allowLeaving}>
        <GpxRefusals refusals={refusals} />
      </ReviewScreen>
      {discardDialog}
      {gpxImport.hasPendingFile && (
        <DiscardDialog
          title={t('imports.gpx.replaceTitle')}
          onClose={gpxImport.discardPendingFile}
          onConfirm={gpxImport.resetImport}
        />
      )}
    </>
  );
}
