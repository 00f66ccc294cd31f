const firebaseFiles = require('./firebaseFiles');
const { version } = require('./package.json');

const appId = process.env.APP_ID ?? 'org.teamcollaborationbuilder.app';
const primary = '#0E509E';
const whyLocation = 'Check in at your place of work and, if you choose, share your location until you check out.';
const androidGoogleMapsApiKey = process.env.ANDROID_MAPS_KEY;

const crashlyticsPlugins = [
    '@react-native-firebase/app',
    '@react-native-firebase/crashlytics',
    ['expo-build-properties', { ios: { useFrameworks: 'static' } }],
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
        infoPlist: { NSPhotoLibraryAddUsageDescription: 'Save pictures from your team to your photos.' },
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
        './withoutRemotePush',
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
