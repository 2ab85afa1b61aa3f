import {
  AndroidConfig,
  CodeGenerator,
  withAndroidManifest,
  withMainActivity,
  type ConfigPlugin,
} from 'expo/config-plugins';

/** Usage metrics and Safe Browsing are on by default, and both contact Google's servers. */
const WEB_VIEW_METADATA = {
  'android.webkit.WebView.MetricsOptOut': 'true',
  'android.webkit.WebView.EnableSafeBrowsing': 'false',
};

const CLEAR_SITE_DATA_SOURCE = [
  '    android.webkit.CookieManager.getInstance().removeAllCookies(null)',
  '    android.webkit.WebStorage.getInstance().deleteAllData()',
].join('\n');

const withWebViewMetadata: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    for (const [name, value] of Object.entries(WEB_VIEW_METADATA)) {
      AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, name, value);
    }
    return manifestConfig;
  });

/** On Android, react-native-webview's `incognito` keeps a site's local storage and databases. */
const withSiteDataClearedAtLaunch: ConfigPlugin = (config) =>
  withMainActivity(config, (activityConfig) => {
    activityConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: 'clear-site-data',
      src: activityConfig.modResults.contents,
      newSrc: CLEAR_SITE_DATA_SOURCE,
      anchor: /super\.onCreate\(/,
      offset: 1,
      comment: '    //',
    }).contents;
    return activityConfig;
  });

const withWebViewPrivacy: ConfigPlugin = (config) =>
  withSiteDataClearedAtLaunch(withWebViewMetadata(config));

export default withWebViewPrivacy;
