import { CodeGenerator, withMainActivity, type ConfigPlugin } from 'expo/config-plugins';

const RESET_INTENT_SOURCE = [
  '    val isFromRecents = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0',
  '    if (savedInstanceState != null || isFromRecents) {',
  '      setIntent(android.content.Intent.makeMainActivity(componentName))',
  '    }',
].join('\n');

/**
 * Android passes the launch intent again when it recreates the activity or reopens it from Recents.
 * expo-sharing and expo-linking would report that intent as a new share, and import its file again.
 */
const withStaleIntentReset: ConfigPlugin = (config) =>
  withMainActivity(config, (activityConfig) => {
    activityConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: 'reset-stale-intent',
      src: activityConfig.modResults.contents,
      newSrc: RESET_INTENT_SOURCE,
      anchor: /override fun onCreate\(/,
      offset: 1,
      comment: '    //',
    }).contents;
    return activityConfig;
  });

export default withStaleIntentReset;
