const { existsSync } = require("node:fs");
const path = require("node:path");

/** Prebuild copies FIREBASE_IOS_FILE to this path. */
const hasFirebaseFile = existsSync(path.join(__dirname, "ios/Kickwatt/GoogleService-Info.plist"));

/** Crashlytics adds an Xcode phase that uploads symbols, and that fails the build without the Firebase file. */
const WITHOUT_SYMBOL_UPLOAD = {
  "@react-native-firebase/crashlytics": { platforms: { ios: { scriptPhases: [] } } },
};

module.exports = { dependencies: hasFirebaseFile ? {} : WITHOUT_SYMBOL_UPLOAD };
