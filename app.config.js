const { version } = require('./package.json');

const APPLICATION_ID = process.env.TACET_APPLICATION_ID ?? 'app.tacet.messenger';
const IS_DEVELOPMENT_BUILD = process.env.TACET_BUILD_VARIANT === 'development';
const BRAND_BACKGROUND = '#111417';

const FONT_NAMES = ['Inter-Regular', 'Inter-Medium', 'Inter-SemiBold', 'Inter-Bold', 'JetBrainsMono-Regular'];

const USAGE_TEXTS = {
    camera: 'Tacet uses the camera to scan QR codes and to take the photos and videos that you send.',
    faceId: 'Tacet uses Face ID to unlock your chats.',
    microphone: 'Tacet uses the microphone for the voice messages and videos that you send.',
    photoLibrary: 'Tacet reads only the photos and videos that you choose to send.',
    photoLibraryAdd: 'Tacet adds only the photos and videos that you choose to save.',
};

// The template and the libraries' manifests request these, and Tacet uses none of them.
const BLOCKED_ANDROID_PERMISSIONS = [
    'android.permission.ACCESS_NOTIFICATION_POLICY',
    'android.permission.ACCESS_WIFI_STATE',
    'android.permission.BROADCAST_CLOSE_SYSTEM_DIALOGS',
    'android.permission.READ_EXTERNAL_STORAGE',
    'android.permission.READ_MEDIA_IMAGES',
    'android.permission.SCHEDULE_EXACT_ALARM',
    'android.permission.SYSTEM_ALERT_WINDOW',
    'android.permission.WRITE_EXTERNAL_STORAGE',
    'com.google.android.gms.permission.AD_ID',
];

function getServerUrl() {
    const serverUrl = process.env.TACET_SERVER_URL;
    if (serverUrl && !IS_DEVELOPMENT_BUILD && !serverUrl.startsWith('https://')) {
        throw new Error(`TACET_SERVER_URL must start with https:// in a release build, but is "${serverUrl}"`);
    }
    return serverUrl;
}

module.exports = {
    name: 'Tacet',
    slug: 'tacet',
    scheme: 'tacet',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    updates: { enabled: false },
    extra: { serverUrl: getServerUrl(), developmentServerPort: process.env.TACET_DEVELOPMENT_SERVER_PORT },
    ios: {
        bundleIdentifier: APPLICATION_ID,
        infoPlist: {
            NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: IS_DEVELOPMENT_BUILD },
            NSPhotoLibraryUsageDescription: USAGE_TEXTS.photoLibrary,
            NSPhotoLibraryAddUsageDescription: USAGE_TEXTS.photoLibraryAdd,
        },
    },
    android: {
        package: APPLICATION_ID,
        allowBackup: false,
        blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
        adaptiveIcon: {
            foregroundImage: './assets/adaptive-icon.png',
            monochromeImage: './assets/monochrome-icon.png',
            backgroundColor: BRAND_BACKGROUND,
        },
    },
    plugins: [
        ['expo-audio', { microphonePermission: USAGE_TEXTS.microphone, enableBackgroundPlayback: false }],
        'expo-background-task',
        [
            'expo-build-properties',
            {
                android: {
                    usesCleartextTraffic: false,
                    // notifee ships its core as a local Maven repository. The path is relative to android/app.
                    extraMavenRepos: ['../../node_modules/@notifee/react-native/android/libs'],
                },
            },
        ],
        ['expo-camera', { cameraPermission: USAGE_TEXTS.camera, microphonePermission: USAGE_TEXTS.microphone }],
        ['expo-dev-client', { addGeneratedScheme: IS_DEVELOPMENT_BUILD }],
        ['expo-font', { fonts: FONT_NAMES.map(name => `./assets/fonts/${name}.ttf`) }],
        ['expo-local-authentication', { faceIDPermission: USAGE_TEXTS.faceId }],
        ['expo-secure-store', { faceIDPermission: USAGE_TEXTS.faceId, configureAndroidBackup: false }],
        [
            'expo-splash-screen',
            { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: BRAND_BACKGROUND },
        ],
        'react-native-quick-crypto',
        './plugins/withBackupExclusion',
        './plugins/withLeftToRightLayout',
        './plugins/withMetricsRemoval',
        ['./plugins/withPushService', { icon: './assets/notification-icon.png' }],
    ],
};
