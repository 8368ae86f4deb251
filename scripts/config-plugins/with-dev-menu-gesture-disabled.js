const { withAppDelegate, withMainApplication } = require('expo/config-plugins');

// A three-finger hold opens the dev menu and cancels the touches, which makes a chord unplayable.
// expo-dev-client has no option for it, so debug builds store its preference at launch.

const SWIFT_ANCHOR = '    let delegate = ReactNativeDelegate()\n';
const SWIFT_CODE = `#if DEBUG
    UserDefaults.standard.set(false, forKey: "EXDevMenuTouchGestureEnabled")
#endif
`;

const KOTLIN_ANCHOR = '    loadReactNative(this)\n';
const KOTLIN_CODE = `    if (BuildConfig.DEBUG) {
      getSharedPreferences("expo.modules.devmenu.sharedpreferences", MODE_PRIVATE)
        .edit().putBoolean("touchGestureEnabled", false).apply()
    }
`;

function createInsertAction(anchor, code) {
  return (config) => {
    const { contents, path } = config.modResults;
    if (!contents.includes(anchor)) throw new Error(`${path} has no line "${anchor.trim()}"`);
    if (!contents.includes(code))
      config.modResults.contents = contents.replace(anchor, code + anchor);
    return config;
  };
}

module.exports = function withDevMenuGestureDisabled(config) {
  const iosConfig = withAppDelegate(config, createInsertAction(SWIFT_ANCHOR, SWIFT_CODE));
  return withMainApplication(iosConfig, createInsertAction(KOTLIN_ANCHOR, KOTLIN_CODE));
};
