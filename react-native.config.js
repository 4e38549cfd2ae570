// Firebase's native code fails without its google-services file, so a platform that has no such
// file does not link it. A null platform turns autolinking off.
const firebaseDependency = {
  platforms: {
    ...(process.env.GOOGLE_SERVICES_JSON ? {} : { android: null }),
    ...(process.env.GOOGLE_SERVICES_PLIST ? {} : { ios: null }),
  },
};

module.exports = {
  dependencies: {
    "@react-native-firebase/app": firebaseDependency,
    "@react-native-firebase/crashlytics": firebaseDependency,
  },
};
