const firebaseFiles = require('./firebaseFiles');
const { version } = require('./package.json');

const appId = process.env.APP_ID ?? 'org.teamcollaborationbuilder.app';
const primary = '#0E509E';
const whyLocation = 'Check in at your place of work and, if you choose, share your location until you check out.';
const androidGoogleMapsApiKey = process.env.ANDROID_MAPS_KEY;

const crashlyticsPlugins = [
    // Firebase refuses to install with static frameworks unless it comes through CocoaPods.
    ['@react-native-firebase/app', { ios: { disableSPM: true } }],
    '@react-native-firebase/crashlytics',
    ['expo-build-properties', { ios: { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] } }],
];

module.exports = {
    name: 'Team Collaboration Builder',
    slug: 'team-collaboration-builder',
    scheme: 'tcb',
    version,
    icon: './assets/icon.png',
    userInterfaceStyle: 'light',
    ios: {
        bundleIdentifier: appId,
        supportsTablet: true,
        googleServicesFile: firebaseFiles.ios,
        infoPlist: {
            NSPhotoLibraryAddUsageDescription: 'Save pictures from your team to your photos.',
            NSLocalNetworkUsageDescription: "Reach your team's server when it is on this network.",
        },
    },
    android: {
        package: appId,
        googleServicesFile: firebaseFiles.android,
        adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: primary },
        // Cached messages must not end up in a cloud backup.
        allowBackup: false,
        blockedPermissions: ['android.permission.RECORD_AUDIO', 'android.permission.SYSTEM_ALERT_WINDOW'],
    },
    web: { output: 'single', favicon: './assets/icon.png', themeColor: primary },
    extra: { hasAndroidMapsKey: Boolean(androidGoogleMapsApiKey) },
    plugins: [
        // Listed first, so that it has the last word on the entitlements.
        './withoutRemotePush',
        // Android draws only an icon's outline in the status bar, which for the app's own is a blank disc.
        ['expo-notifications', { icon: './assets/alertIcon.png', color: primary }],
        ['expo-secure-store', { faceIDPermission: false }],
        [
            'expo-image-picker',
            {
                photosPermission: 'Choose photos to send to your team.',
                cameraPermission: 'Take photos to send to your team.',
                microphonePermission: false,
            },
        ],
        [
            'expo-location',
            {
                locationWhenInUsePermission: whyLocation,
                // The app asks for none of these three, but the library's code for them is linked in.
                locationAlwaysPermission: whyLocation,
                locationAlwaysAndWhenInUsePermission: whyLocation,
                motionUsagePermission: 'This app does not use motion data.',
                isIosBackgroundLocationEnabled: true,
                isAndroidForegroundServiceEnabled: true,
            },
        ],
        ['react-native-maps', { androidGoogleMapsApiKey }],
        'expo-background-task',
        ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 200, backgroundColor: primary }],
        ...(firebaseFiles.android || firebaseFiles.ios ? crashlyticsPlugins : []),
    ],
};
