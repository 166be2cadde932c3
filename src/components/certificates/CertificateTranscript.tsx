import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';

import type { CertificateLine } from './certificatePage';

/**
 * The certificate's lines at the user's text size, which the certificate itself ignores. Screen
 * readers skip it, because the certificate already has these lines as its label.
 */
export function CertificateTranscript({ lines }: { lines: readonly CertificateLine[] }) {
  return (
    <View aria-hidden className="self-stretch px-4 pt-4">
      <Card className="gap-1 p-4">
        {lines.map(({ key, text, variant, color }) => (
          <AppText
            key={key}
            variant={variant === 'display' ? 'title' : variant}
            color={color}
            align="center"
          >
            {text}
          </AppText>
        ))}
      </Card>
    </View>
  );
}
