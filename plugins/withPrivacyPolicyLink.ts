import { CodeGenerator, type ConfigPlugin, withMainActivity } from 'expo/config-plugins';

function buildKotlinMembers(url: string): string {
  return `  override fun onNewIntent(intent: android.content.Intent) {
    super.onNewIntent(rewritePrivacyIntent(intent))
  }

  private fun rewritePrivacyIntent(intent: android.content.Intent): android.content.Intent =
    when (intent.action) {
      "androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE",
      "android.intent.action.VIEW_PERMISSION_USAGE" ->
        intent.setAction(android.content.Intent.ACTION_VIEW).setData(android.net.Uri.parse("${url}"))
      else -> intent
    }`;
}

/**
 * Health Connect requests the privacy policy with an intent that has no URL, which React Native
 * ignores. This rewrites that intent as a deep link to `url`, on a cold start and while running.
 */
const withPrivacyPolicyLink: ConfigPlugin<{ url: string }> = (config, { url }) =>
  withMainActivity(config, (modConfig) => {
    const insertions = [
      {
        tag: 'privacy-link-members',
        anchor: /class MainActivity\b.*\{/,
        newSrc: buildKotlinMembers(url),
      },
      {
        tag: 'privacy-link-cold-start',
        anchor: /override fun onCreate\(.*\{/,
        newSrc: '    intent = rewritePrivacyIntent(intent)',
      },
    ];
    const activity = modConfig.modResults;
    for (const insertion of insertions) {
      const options = { ...insertion, src: activity.contents, offset: 1, comment: '//' };
      activity.contents = CodeGenerator.mergeContents(options).contents;
    }
    return modConfig;
  });

export default withPrivacyPolicyLink;
