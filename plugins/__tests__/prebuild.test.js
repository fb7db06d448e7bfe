import fs from 'node:fs';
import path from 'node:path';
import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';

import { generateNativeProjects, listLibraryPermissions } from '../../dev/testing/nativeProjects';

const FONT_FILES = fs.readdirSync(path.join(__dirname, '../../assets/fonts')).filter(name => name.endsWith('.ttf'));

let directory;
const getPath = relativePath => path.join(directory, relativePath);
const readFile = relativePath => fs.readFileSync(getPath(relativePath), 'utf8');

beforeAll(() => {
    directory = generateNativeProjects();
}, 300_000);

afterAll(() => fs.rmSync(directory, { recursive: true }));

describe('Android', () => {
    let manifest;
    let application;

    const getName = element => element.$['android:name'];
    const isRemoved = element => element.$['tools:node'] === 'remove';

    beforeAll(async () => {
        const manifestPath = getPath('android/app/src/main/AndroidManifest.xml');
        ({ manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath));
        [application] = manifest.application;
    });

    test('the application ID is set', () => {
        expect(readFile('android/app/build.gradle')).toContain("applicationId 'app.tacet.messenger'");
    });

    test("the oldest supported version is Expo's default", () => {
        expect(readFile('android/gradle.properties')).not.toContain('android.minSdkVersion');
    });

    test('a right-to-left system language does not mirror the layout', () => {
        expect(application.$['android:supportsRtl']).toBe('false');
    });

    test("with the libraries' manifests merged in, only the permissions that Tacet uses remain", () => {
        const ownElements = manifest['uses-permission'];
        const removedNames = ownElements.filter(isRemoved).map(getName);
        const requestedNames = new Set([...ownElements.map(getName), ...listLibraryPermissions()]);

        const mergedNames = [...requestedNames].filter(name => !removedNames.includes(name));

        expect(mergedNames.map(name => name.replace('android.permission.', '')).sort()).toEqual([
            'ACCESS_NETWORK_STATE',
            'CAMERA',
            // expo-screen-capture throws at start-up on Android 14 without it.
            'DETECT_SCREEN_CAPTURE',
            'FOREGROUND_SERVICE',
            'FOREGROUND_SERVICE_SPECIAL_USE',
            'INTERNET',
            'MODIFY_AUDIO_SETTINGS',
            'POST_NOTIFICATIONS',
            'RECEIVE_BOOT_COMPLETED',
            'RECORD_AUDIO',
            'USE_BIOMETRIC',
            'USE_FINGERPRINT',
            'VIBRATE',
            'WAKE_LOCK',
        ]);
    });

    test('backups and phone-to-phone transfers are off', () => {
        expect(application.$).toMatchObject({
            'android:allowBackup': 'false',
            'android:dataExtractionRules': '@xml/data_extraction_rules',
        });
        expect(readFile('android/app/src/main/res/xml/data_extraction_rules.xml')).toContain('<device-transfer>');
    });

    test('cleartext traffic is refused', () => {
        expect(application.$['android:usesCleartextTraffic']).toBe('false');
    });

    test('the update service is off', () => {
        const setting = application['meta-data'].find(element => getName(element) === 'expo.modules.updates.ENABLED');

        expect(setting.$['android:value']).toBe('false');
    });

    test("ML Kit's metrics upload is removed", () => {
        const removedNames = [...application.service, ...application.receiver].filter(isRemoved).map(getName);

        expect(removedNames.map(name => name.split('.').at(-1))).toEqual([
            'TransportBackendDiscovery',
            'JobInfoSchedulerService',
            'AlarmManagerSchedulerBroadcastReceiver',
        ]);
    });

    test("notifee's foreground service has no time limit", () => {
        const service = application.service.find(element => getName(element) === 'app.notifee.core.ForegroundService');

        expect(service.$).toMatchObject({
            'android:foregroundServiceType': 'specialUse',
            'tools:replace': 'android:foregroundServiceType',
        });
    });

    test("Gradle is given a Maven repository that holds notifee's core", () => {
        const [, repositories] = readFile('android/gradle.properties').match(/^android\.extraMavenRepos=(.+)$/m);
        const [{ url }] = JSON.parse(repositories);

        expect(fs.existsSync(path.join(getPath('android/app'), url, 'app/notifee/core'))).toBe(true);
    });

    test('tacet:// is the only link scheme', () => {
        const linkData = application.activity[0]['intent-filter'].flatMap(filter => filter.data ?? []);

        expect(linkData.map(data => data.$['android:scheme'])).toEqual(['tacet']);
    });

    test.each([
        'res/mipmap-anydpi-v26/ic_launcher.xml',
        'res/mipmap-xxxhdpi/ic_launcher_monochrome.webp',
        'res/drawable-xxxhdpi/notification_icon.png',
        'res/drawable-xxxhdpi/splashscreen_logo.png',
        ...FONT_FILES.map(name => `assets/fonts/${name}`),
    ])('%s is generated', relativePath => {
        expect(fs.existsSync(getPath(`android/app/src/main/${relativePath}`))).toBe(true);
    });
});

describe('iOS', () => {
    let infoPlist;

    beforeAll(() => {
        infoPlist = plist.parse(readFile('ios/Tacet/Info.plist'));
    });

    test('the bundle identifier is set', () => {
        expect(readFile('ios/Tacet.xcodeproj/project.pbxproj')).toMatch(/BUNDLE_IDENTIFIER = "?app\.tacet\.messenger/);
    });

    test('only the capabilities that Tacet uses have a usage text, each in its own words', () => {
        const usageKeys = Object.keys(infoPlist).filter(key => key.endsWith('UsageDescription'));

        expect(Object.fromEntries(usageKeys.map(key => [key, infoPlist[key]]))).toEqual({
            NSCameraUsageDescription: expect.stringMatching(/^Tacet /),
            NSFaceIDUsageDescription: expect.stringMatching(/^Tacet /),
            NSMicrophoneUsageDescription: expect.stringMatching(/^Tacet /),
            NSPhotoLibraryAddUsageDescription: expect.stringMatching(/^Tacet /),
            NSPhotoLibraryUsageDescription: expect.stringMatching(/^Tacet /),
            // expo-dev-launcher adds this, together with a build phase that deletes it from release builds.
            NSLocalNetworkUsageDescription: expect.stringContaining('Expo Dev Launcher'),
        });
    });

    test('cleartext traffic is refused', () => {
        expect(infoPlist.NSAppTransportSecurity).toEqual({
            NSAllowsArbitraryLoads: false,
            NSAllowsLocalNetworking: false,
        });
    });

    test('the only background work is the periodic task', () => {
        expect([...infoPlist.UIBackgroundModes].sort()).toEqual(['fetch', 'processing']);
    });

    test('the update service is off', () => {
        expect(plist.parse(readFile('ios/Tacet/Supporting/Expo.plist')).EXUpdatesEnabled).toBe(false);
    });

    test("the app's directories are excluded from backups", () => {
        expect(readFile('ios/Tacet/AppDelegate.swift')).toContain('isExcludedFromBackup = true');
    });

    test('tacet:// links open the app', () => {
        expect(infoPlist.CFBundleURLTypes.flatMap(type => type.CFBundleURLSchemes)).toContain('tacet');
    });

    test('every font is embedded', () => {
        expect([...infoPlist.UIAppFonts].sort()).toEqual(FONT_FILES);
    });

    test.each(['AppIcon.appiconset/App-Icon-1024x1024@1x.png', 'SplashScreenLogo.imageset/image@3x.png'])(
        '%s is generated',
        relativePath => {
            expect(fs.existsSync(getPath(`ios/Tacet/Images.xcassets/${relativePath}`))).toBe(true);
        },
    );
});
