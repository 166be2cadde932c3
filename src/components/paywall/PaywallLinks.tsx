import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Spinner } from '@/components/ui/Spinner';
import { Touchable } from '@/components/ui/Touchable';
import { useServices } from '@/hooks/runtime';
import { showSnackbar } from '@/store/snackbarStore';

interface TextControlProps {
  label: string;
  role: 'button' | 'link';
  isBusy?: boolean;
  isDisabled?: boolean;
  onPress(): void;
}

function TextControl({ label, role, isBusy, isDisabled, onPress }: TextControlProps) {
  return (
    <Touchable
      role={role}
      label={label}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      onPress={onPress}
      className="min-h-target max-w-full flex-row items-center gap-2 px-1.5 active:opacity-70"
    >
      {isBusy && <Spinner />}
      <AppText
        variant="small"
        color={isDisabled ? 'textMuted' : 'primary'}
        align="center"
        className="shrink underline"
      >
        {label}
      </AppText>
    </Touchable>
  );
}

interface PaywallLinksProps {
  isRestoring: boolean;
  isRestoreDisabled: boolean;
  onRestore(): void;
}

/** Restore, terms and privacy, which the stores require in every state of the Paywall. */
export function PaywallLinks({ isRestoring, isRestoreDisabled, onRestore }: PaywallLinksProps) {
  const { t } = useTranslation();
  const { systemLinks } = useServices();
  const { termsUrl, privacyUrl } = systemLinks;

  function openTerms(url: string) {
    systemLinks.openUrl(url).catch(() => showSnackbar({ message: t('paywall.linkFailed') }));
  }

  function openPrivacyPolicy() {
    const openPrivacyScreen = () => router.navigate('/settings/privacy');
    if (privacyUrl === null) openPrivacyScreen();
    else systemLinks.openUrl(privacyUrl).catch(openPrivacyScreen);
  }

  return (
    <View className="-mt-2 flex-row flex-wrap justify-center">
      <TextControl
        role="button"
        label={t('subscription.restore')}
        isBusy={isRestoring}
        isDisabled={isRestoreDisabled}
        onPress={onRestore}
      />
      {termsUrl !== null && (
        <TextControl role="link" label={t('paywall.terms')} onPress={() => openTerms(termsUrl)} />
      )}
      <TextControl role="link" label={t('paywall.privacy')} onPress={openPrivacyPolicy} />
    </View>
  );
}
