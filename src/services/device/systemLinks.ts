import Constants from 'expo-constants';
import { Linking } from 'react-native';

import type { SystemLinks } from '../systemLinks';

function readConfiguredUrl(key: 'privacyUrl' | 'termsUrl'): string | null {
  const url: unknown = Constants.expoConfig?.extra?.[key];
  return typeof url === 'string' && url !== '' ? url : null;
}

export function createSystemLinks(): SystemLinks {
  return {
    privacyUrl: readConfiguredUrl('privacyUrl'),
    termsUrl: readConfiguredUrl('termsUrl'),
    openUrl: (url) => Linking.openURL(url),
    openAppSettings: () => Linking.openSettings(),
  };
}
