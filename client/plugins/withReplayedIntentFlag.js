const { CodeGenerator, withMainActivity } = require("expo/config-plugins");

const FLAG_STATEMENT =
  "    if (savedInstanceState != null) intent.addFlags(android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY)";

/**
 * Flags the intent of a recreated activity, so that an old start link starts no ride. Only MainActivity can tell: it
 * passes null to super.onCreate, which hides savedInstanceState from every module's lifecycle listener.
 */
function withReplayedIntentFlag(config) {
  return withMainActivity(config, (activityConfig) => {
    activityConfig.modResults.contents = CodeGenerator.mergeContents({
      src: activityConfig.modResults.contents,
      newSrc: FLAG_STATEMENT,
      anchor: /super\.onCreate\(/,
      offset: 0,
      tag: "kickwatt-replayed-intent",
      comment: "    //",
    }).contents;
    return activityConfig;
  });
}

module.exports = withReplayedIntentFlag;
