const { hasFirebase } = require('./config/firebaseFiles');

// Linked without its files, Firebase breaks the build.
const unlinked = { platforms: { android: null, ios: null } };

module.exports = {
  dependencies: hasFirebase
    ? {}
    : { '@react-native-firebase/app': unlinked, '@react-native-firebase/crashlytics': unlinked },
};
