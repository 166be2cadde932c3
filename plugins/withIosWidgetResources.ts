import plist from '@expo/plist';
import { IOSConfig, withXcodeProject, type ConfigPlugin } from 'expo/config-plugins';
import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join, posix } from 'node:path';

import { escapeQuotedString, type NativeTranslations } from './nativeStrings';
import { PRIVACY_MANIFEST } from './privacyManifest';

/** The name that expo-widgets gives to the extension's target, group and directory. */
export const WIDGET_TARGET_NAME = 'ExpoWidgetsTarget';

function formatStringsEntry(key: string, value: string): string {
  return `"${escapeQuotedString(key)}" = "${escapeQuotedString(value)}";\n`;
}

function buildResourceFiles({ english, byLanguageTag }: NativeTranslations): Map<string, string> {
  const contentByPath = new Map([['PrivacyInfo.xcprivacy', plist.build(PRIVACY_MANIFEST)]]);
  for (const [tag, { widgets }] of Object.entries(byLanguageTag)) {
    // SwiftUI uses the English literals in the generated widget as localization keys.
    contentByPath.set(
      `${tag}.lproj/Localizable.strings`,
      formatStringsEntry(english.widgets.name, widgets.name) +
        formatStringsEntry(english.widgets.description, widgets.description),
    );
  }
  return contentByPath;
}

/** Adds the gallery translations and a privacy manifest to the widget extension. */
export const withIosWidgetResources: ConfigPlugin<NativeTranslations> = (config, translations) =>
  withXcodeProject(config, (modConfig) => {
    const project = modConfig.modResults;
    const [targetUuid, target] = IOSConfig.Target.findNativeTargetByName(
      project,
      WIDGET_TARGET_NAME,
    );
    const hasResourcesPhase = target.buildPhases.some(
      (phase: { comment?: string }) => phase.comment === 'Resources',
    );
    if (!hasResourcesPhase) {
      project.addBuildPhase([], 'PBXResourcesBuildPhase', 'Resources', targetUuid);
    }

    for (const [filepath, content] of buildResourceFiles(translations)) {
      const outputPath = join(
        modConfig.modRequest.platformProjectRoot,
        WIDGET_TARGET_NAME,
        filepath,
      );
      mkdirSync(dirname(outputPath), { recursive: true });
      writeFileSync(outputPath, content);

      const groupName = posix.dirname(posix.join(WIDGET_TARGET_NAME, filepath));
      IOSConfig.XcodeUtils.ensureGroupRecursively(project, groupName);
      IOSConfig.XcodeUtils.addResourceFileToGroup({
        filepath,
        groupName,
        project,
        targetUuid,
        isBuildFile: true,
      });
    }
    return modConfig;
  });
