// Lets this file import TypeScript modules; Expo compiles only the app config itself.
import 'tsx/cjs';

import type { ConfigContext, ExpoConfig } from 'expo/config';
import { join } from 'node:path';

import { isProductionBuild, parseBuildEnvironment } from './plugins/buildEnvironment';
import { GPX_INFO_PLIST, GPX_INTENT_FILTERS } from './plugins/gpxDocumentType';
import { buildLocalesConfig, readNativeTranslations } from './plugins/nativeStrings';
import { PRIVACY_MANIFEST } from './plugins/privacyManifest';
import { withProgressWidgets } from './plugins/withProgressWidgets';
import languages from './src/i18n/languages.json';
import colors from './src/theme/colors.json';

const APP_ID = 'app.cairnbook';
const APP_GROUP_ID = `group.${APP_ID}`;
const LANGUAGE_TAGS = Object.keys(languages);

// The project template or a library declares each of these, and the app uses none.
const BLOCKED_ANDROID_PERMISSIONS = [
  'ACCESS_WIFI_STATE',
  'READ_EXTERNAL_STORAGE',
  'READ_MEDIA_VISUAL_USER_SELECTED',
  'SYSTEM_ALERT_WINDOW',
].map((name) => `android.permission.${name}`);

export default function createAppConfig({
  config: defaults,
  projectRoot,
}: ConfigContext): ExpoConfig {
  const environment = parseBuildEnvironment(process.env);
  const translations = readNativeTranslations(join(projectRoot, 'src/i18n/locales'), LANGUAGE_TAGS);
  const { permissions } = translations.english;

  const config: ExpoConfig = {
    ...defaults,
    name: 'Cairnbook',
    slug: 'cairnbook',
    scheme: 'cairnbook',
    platforms: ['ios', 'android'],
    userInterfaceStyle: 'automatic',
    icon: './assets/images/icon.png',
    primaryColor: colors.light.primary,
    updates: { enabled: false },
    locales: buildLocalesConfig(translations),
    ios: {
      bundleIdentifier: APP_ID,
      appleTeamId: environment.APPLE_TEAM_ID,
      supportsTablet: true,
      icon: {
        light: './assets/images/icon.png',
        dark: './assets/images/icon-dark.png',
        tinted: './assets/images/icon-tinted.png',
      },
      config: { usesNonExemptEncryption: false },
      // `usesIcloudStorage` stays unset: it makes expo-document-picker overwrite the services.
      entitlements: {
        'com.apple.developer.icloud-services': ['CloudKit'],
        'com.apple.developer.icloud-container-identifiers': [`iCloud.${APP_ID}`],
        'com.apple.security.application-groups': [APP_GROUP_ID],
      },
      infoPlist: { CFBundleAllowMixedLocalizations: true, ...GPX_INFO_PLIST },
      privacyManifests: PRIVACY_MANIFEST,
    },
    android: {
      package: APP_ID,
      adaptiveIcon: {
        foregroundImage: './assets/images/adaptive-foreground.png',
        backgroundImage: './assets/images/adaptive-background.png',
        monochromeImage: './assets/images/adaptive-monochrome.png',
      },
      blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
      intentFilters: GPX_INTENT_FILTERS,
    },
    plugins: [
      ['expo-router', { sitemap: false }],
      ['expo-dev-client', { addGeneratedScheme: !isProductionBuild(environment) }],
      // `supportsRTL` stays unset: with it, iOS resets the app's chosen direction at each start.
      ['expo-localization', { supportedLocales: LANGUAGE_TAGS }],
      [
        'expo-image-picker',
        {
          cameraPermission: permissions.camera,
          photosPermission: permissions.photoLibrary,
          microphonePermission: false,
        },
      ],
      [
        'expo-media-library',
        {
          photosPermission: permissions.photoLibrary,
          savePhotosPermission: permissions.savePhotos,
          granularPermissions: [],
        },
      ],
      [
        'expo-splash-screen',
        {
          image: './assets/images/splash.png',
          imageWidth: 200,
          backgroundColor: colors.light.background,
          dark: {
            image: './assets/images/splash-dark.png',
            backgroundColor: colors.dark.background,
          },
        },
      ],
      ['react-native-maps', { androidGoogleMapsApiKey: environment.GOOGLE_MAPS_API_KEY }],
    ],
    extra: {
      hasGoogleMapsKey: environment.GOOGLE_MAPS_API_KEY !== undefined,
      playLicenseKey: environment.PLAY_LICENSE_KEY,
      privacyUrl: environment.PRIVACY_URL,
      termsUrl: environment.TERMS_URL,
      eas: { projectId: environment.EAS_PROJECT_ID },
    },
  };

  return withProgressWidgets(config, {
    extensionBundleId: `${APP_ID}.widgets`,
    appGroupId: APP_GROUP_ID,
    translations,
  });
}
