import {
  AndroidConfig,
  withEntitlementsPlist,
  withInfoPlist,
  withPlugins,
  withStringsXml,
  type ConfigPlugin,
} from 'expo/config-plugins';
import type { WithAndroidWidgetsParams } from 'react-native-android-widget';

import { ANDROID_STRING_NAMES, type NativeStrings, type NativeTranslations } from './nativeStrings';
import { withIosWidgetResources } from './withIosWidgetResources';

interface ProgressWidgetOptions {
  extensionBundleId: string;
  appGroupId: string;
  translations: NativeTranslations;
}

const ANDROID_WIDGET_DEFAULTS = {
  label: `@string/${ANDROID_STRING_NAMES.widgetName}`,
  description: `@string/${ANDROID_STRING_NAMES.widgetDescription}`,
  minHeight: '110dp',
  targetCellHeight: 2,
  resizeMode: 'horizontal|vertical',
} as const;

const ANDROID_WIDGET_OPTIONS: WithAndroidWidgetsParams = {
  // A widget is drawn without the app's screens, which load these fonts at run time.
  fonts: [
    'fraunces/400Regular/Fraunces_400Regular',
    'fraunces/500Medium/Fraunces_500Medium',
    'fraunces/600SemiBold/Fraunces_600SemiBold',
    'ibm-plex-mono/500Medium/IBMPlexMono_500Medium',
    'ibm-plex-mono/600SemiBold/IBMPlexMono_600SemiBold',
  ].map((fontPath) => `./node_modules/@expo-google-fonts/${fontPath}.ttf` as const),
  widgets: [
    {
      ...ANDROID_WIDGET_DEFAULTS,
      name: 'SmallProgressWidget',
      minWidth: '110dp',
      targetCellWidth: 2,
    },
    {
      ...ANDROID_WIDGET_DEFAULTS,
      name: 'MediumProgressWidget',
      minWidth: '250dp',
      targetCellWidth: 4,
    },
  ],
};

/** Writes the default values of the string resources that the app config's `locales` translates. */
const withAndroidWidgetStrings: ConfigPlugin<NativeStrings> = (config, { widgets }) =>
  withStringsXml(config, (modConfig) => {
    const { buildResourceItem } = AndroidConfig.Resources;
    modConfig.modResults = AndroidConfig.Strings.setStringItem(
      [
        buildResourceItem({ name: ANDROID_STRING_NAMES.widgetName, value: widgets.name }),
        buildResourceItem({
          name: ANDROID_STRING_NAMES.widgetDescription,
          value: widgets.description,
        }),
      ],
      modConfig.modResults,
    );
    return modConfig;
  });

/** expo-widgets adds the push entitlement whatever its options say. */
const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });

const withoutLiveActivities: ConfigPlugin = (config) =>
  withInfoPlist(config, (modConfig) => {
    delete modConfig.modResults.NSSupportsLiveActivities;
    delete modConfig.modResults.NSSupportsLiveActivitiesFrequentUpdates;
    return modConfig;
  });

/** Declares the home screen widgets on both platforms. */
export const withProgressWidgets: ConfigPlugin<ProgressWidgetOptions> = (config, options) => {
  const { english } = options.translations;
  const iosWidgetOptions = {
    bundleIdentifier: options.extensionBundleId,
    groupIdentifier: options.appGroupId,
    widgets: [
      {
        name: 'ProgressWidget',
        displayName: english.widgets.name,
        description: english.widgets.description,
        ios: { supportedFamilies: ['systemSmall', 'systemMedium'], contentMarginsDisabled: true },
      },
    ],
  };
  // Mods run in reverse order, so the plugins that amend the output of expo-widgets precede it.
  return withPlugins(config, [
    withoutPushEntitlement,
    withoutLiveActivities,
    [withIosWidgetResources, options.translations],
    ['expo-widgets', iosWidgetOptions],
    [withAndroidWidgetStrings, english],
    ['react-native-android-widget', ANDROID_WIDGET_OPTIONS],
  ]);
};
