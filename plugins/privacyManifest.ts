function declareApiUse(category: string, reasons: string[]) {
  return {
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: reasons,
  };
}

/** Apple's privacy manifest for the app and its widget extension: no tracking, no collected data. */
export const PRIVACY_MANIFEST = {
  NSPrivacyTracking: false,
  NSPrivacyTrackingDomains: [],
  NSPrivacyCollectedDataTypes: [],
  NSPrivacyAccessedAPITypes: [
    // The app's own preferences, and the widget's data in the App Group.
    declareApiUse('UserDefaults', ['CA92.1', '1C8F.1']),
    // Files in the app's container, and files that the user picks.
    declareApiUse('FileTimestamp', ['C617.1', '3B52.1']),
    // Checking for free space before a write.
    declareApiUse('DiskSpace', ['E174.1']),
    // React Native's timers.
    declareApiUse('SystemBootTime', ['35F9.1']),
  ],
};
