import { withXcodeProject, type ConfigPlugin } from 'expo/config-plugins';

const DISPLAY_NAME_SETTING = 'INFOPLIST_KEY_CFBundleDisplayName';
const GENERATED_DISPLAY_NAME = '"expo-sharing-extension"';

/** The part of the untyped `xcode` package's project that this plugin uses. */
interface XcodeProject {
  pbxXCBuildConfigurationSection: () => Record<string, { buildSettings?: Record<string, string> }>;
}

/**
 * Gives the iOS share extension the app's name; expo-sharing has no option for it. Mods run in the
 * reverse order of `plugins`, so this plugin must be listed before expo-sharing.
 */
const withShareExtensionName: ConfigPlugin = (config) =>
  withXcodeProject(config, (projectConfig) => {
    const project = projectConfig.modResults as XcodeProject;
    for (const { buildSettings } of Object.values(project.pbxXCBuildConfigurationSection())) {
      if (buildSettings?.[DISPLAY_NAME_SETTING] === GENERATED_DISPLAY_NAME) {
        buildSettings[DISPLAY_NAME_SETTING] = `"${config.name}"`;
      }
    }
    return projectConfig;
  });

export default withShareExtensionName;
