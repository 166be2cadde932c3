import { useIsFocused } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HolderNameDialog } from '@/components/settings/HolderNameDialog';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { NavigationBar } from '@/components/ui/NavigationBar';
import { Screen } from '@/components/ui/Screen';
import type { CompletedRound } from '@/domain/certificates/completedRounds';
import { useCertificate, useRenameCertificate } from '@/hooks/certificates';
import { useIsLargeText } from '@/hooks/device';
import { useFloatingShadow } from '@/theme/colors';
import { GUTTER, MAX_CONTENT_WIDTH } from '@/theme/sizes';

import { CertificateTranscript } from './CertificateTranscript';
import { CertificateView } from './CertificateView';
import { ExportControls } from './ExportControls';
import { IncompleteRoundScreen } from './IncompleteRoundScreen';
import { LockedCertificateScreen } from './LockedCertificateScreen';
import { useRouteRound } from './roundRoute';
import { useCertificatePage } from './useCertificatePage';

const CENTERED_CONTENT_STYLE = {
  flexGrow: 1,
  alignItems: 'center',
  justifyContent: 'center',
  paddingBottom: GUTTER,
} as const;

function useCertificateWidth(): number {
  const insets = useSafeAreaInsets();
  const screenWidth = useWindowDimensions().width - 2 * Math.max(insets.left, insets.right);
  return Math.min(screenWidth, MAX_CONTENT_WIDTH) - 2 * GUTTER;
}

function CompletedRoundCertificate({ completedRound }: { completedRound: CompletedRound }) {
  const { t } = useTranslation();
  const { isLocked, holderName } = useCertificate(completedRound);
  const page = useCertificatePage(completedRound, holderName);
  const { mutateAsync: renameCertificate } = useRenameCertificate(completedRound);
  const width = useCertificateWidth();
  const isLargeText = useIsLargeText();
  const shadow = useFloatingShadow();
  // A purchase unlocks the certificate while the Paywall still covers this screen.
  const isFocused = useIsFocused();
  const hasName = holderName !== '';
  const [isNameDialogOpen, setIsNameDialogOpen] = useState(!hasName);
  const viewRef = useRef<View>(null);

  const openNameDialog = () => setIsNameDialogOpen(true);
  const closeNameDialog = () => setIsNameDialogOpen(false);

  async function saveName(name: string) {
    if (name !== '') await renameCertificate(name);
    closeNameDialog();
  }

  if (isLocked) return <LockedCertificateScreen completedRound={completedRound} />;
  return (
    <Screen
      header={
        <NavigationBar
          title={t('certificates.view')}
          actions={
            hasName && (
              <IconButton
                label={t('certificates.editName')}
                icon={Pencil}
                onPress={openNameDialog}
              />
            )
          }
        />
      }
      footer={
        hasName ? (
          <ExportControls page={page} viewRef={viewRef} />
        ) : (
          <Button label={t('certificates.addName')} icon={Pencil} onPress={openNameDialog} />
        )
      }
    >
      <ScrollView contentContainerStyle={CENTERED_CONTENT_STYLE}>
        <View style={shadow}>
          <CertificateView ref={viewRef} page={page} width={width} />
        </View>
        {isLargeText && hasName && <CertificateTranscript lines={page.lines} />}
      </ScrollView>
      {isNameDialogOpen && isFocused && (
        <HolderNameDialog initialName={holderName} onSave={saveName} onClose={closeNameDialog} />
      )}
    </Screen>
  );
}

export function CertificateScreen() {
  const routeRound = useRouteRound();
  if (!routeRound) return <NotFoundScreen />;
  const { list, round, completedRound } = routeRound;
  if (!completedRound) return <IncompleteRoundScreen list={list} round={round} />;
  return (
    <CompletedRoundCertificate key={completedRound.certificateId} completedRound={completedRound} />
  );
}
