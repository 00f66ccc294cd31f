const firebaseFiles = require('./firebaseFiles');

const unlinked = Object.keys(firebaseFiles).filter((platform) => !firebaseFiles[platform]);
const linking = { platforms: Object.fromEntries(unlinked.map((platform) => [platform, null])) };

module.exports = {
    dependencies: { '@react-native-firebase/app': linking, '@react-native-firebase/crashlytics': linking },
};
