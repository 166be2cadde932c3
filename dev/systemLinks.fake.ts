import type { SystemLinks } from '@/services/systemLinks';

export const APP_SETTINGS_URL = 'app-settings:';

interface FakeSystemLinks extends SystemLinks {
  openedUrls: string[];
}

/** Records each link and opens none. */
export function createFakeSystemLinks(): FakeSystemLinks {
  const openedUrls: string[] = [];
  return {
    openedUrls,
    privacyUrl: 'https://example.com/privacy',
    termsUrl: 'https://example.com/terms',
    openUrl: async (url) => void openedUrls.push(url),
    openAppSettings: async () => void openedUrls.push(APP_SETTINGS_URL),
  };
}
