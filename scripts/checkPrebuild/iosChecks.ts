import plist from '@expo/plist';
import { IOSConfig } from 'expo/config-plugins';
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { WIDGET_TARGET_NAME } from '../../plugins/withIosWidgetResources';
import languages from '../../src/i18n/languages.json';
import type { GeneratedProject, ProjectChecks } from './generatedProject';

const APP_GROUP_ENTITLEMENT = { 'com.apple.security.application-groups': ['group.app.cairnbook'] };
const EXPECTED_APP_ENTITLEMENTS = {
  ...APP_GROUP_ENTITLEMENT,
  'com.apple.developer.icloud-services': ['CloudKit'],
  'com.apple.developer.icloud-container-identifiers': ['iCloud.app.cairnbook'],
};
const EXPECTED_USAGE_KEYS = [
  'NSCameraUsageDescription',
  // Added by expo-dev-client, whose build phase removes it from a release build.
  'NSLocalNetworkUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

function readIosFile({ directory }: GeneratedProject, path: string): string {
  return readFileSync(join(directory, 'ios', path), 'utf8');
}

function readPlist(project: GeneratedProject, path: string): Record<string, unknown> {
  return { ...plist.parse(readIosFile(project, path)) };
}

function listTranslatedTags({ directory }: GeneratedProject): string[] {
  const fileNames = readdirSync(join(directory, 'src/i18n/locales'));
  return Object.keys(languages).filter((tag) => fileNames.includes(`${tag}.json`));
}

function countWidgetResources({ directory }: GeneratedProject): number {
  const xcodeProject = IOSConfig.XcodeUtils.getPbxproj(directory);
  const [targetUuid] = IOSConfig.Target.findNativeTargetByName(xcodeProject, WIDGET_TARGET_NAME);
  return xcodeProject.pbxResourcesBuildPhaseObj(targetUuid).files.length;
}

export const IOS_CHECKS: ProjectChecks = {
  'the iOS app has only the CloudKit and App Group entitlements'(project) {
    assert.deepEqual(
      readPlist(project, 'Cairnbook/Cairnbook.entitlements'),
      EXPECTED_APP_ENTITLEMENTS,
    );
  },

  'the iOS widget has only the App Group entitlement'(project) {
    const path = `${WIDGET_TARGET_NAME}/${WIDGET_TARGET_NAME}.entitlements`;
    assert.deepEqual(readPlist(project, path), APP_GROUP_ENTITLEMENT);
  },

  'iOS declares only the expected permission prompts'(project) {
    const keys = Object.keys(readPlist(project, 'Cairnbook/Info.plist'));
    assert.deepEqual(
      keys.filter((key) => key.endsWith('UsageDescription')).sort(),
      EXPECTED_USAGE_KEYS,
    );
  },

  'iOS declares no background mode or Live Activity'(project) {
    assert.doesNotMatch(
      readIosFile(project, 'Cairnbook/Info.plist'),
      /UIBackgroundModes|LiveActivities/,
    );
  },

  'iOS has the widget in both sizes'(project) {
    assert.ok(project.linkedPackages.ios.has('expo-widgets'));
    assert.match(
      readIosFile(project, `${WIDGET_TARGET_NAME}/ProgressWidget.swift`),
      /\[\.systemSmall, \.systemMedium\]/,
    );
  },

  'the iOS widget bundles its translations and its privacy manifest'(project) {
    assert.equal(countWidgetResources(project), listTranslatedTags(project).length + 1);
  },

  'iOS has the permission prompts of every translated language'(project) {
    for (const tag of listTranslatedTags(project)) {
      const strings = readIosFile(project, `Cairnbook/Supporting/${tag}.lproj/InfoPlist.strings`);
      assert.match(strings, /NSCameraUsageDescription/);
    }
  },

  'iOS offers every language in its per-app setting'(project) {
    assert.deepEqual(
      readPlist(project, 'Cairnbook/Info.plist').CFBundleLocalizations,
      Object.keys(languages),
    );
  },

  'iOS opens GPX files'(project) {
    assert.match(
      readIosFile(project, 'Cairnbook/Info.plist'),
      /LSItemContentTypes<\/key>\s*<array>\s*<string>com\.topografix\.gpx/,
    );
  },

  'the iOS privacy manifest declares no tracking and no collected data'(project) {
    const manifest = readPlist(project, 'Cairnbook/PrivacyInfo.xcprivacy');
    assert.equal(manifest.NSPrivacyTracking, false);
    assert.deepEqual(manifest.NSPrivacyCollectedDataTypes, []);
  },
};
