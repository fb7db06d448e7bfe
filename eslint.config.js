const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const APP_FILES = ['index.js', 'App.js', 'src/**'];
const TEST_FILES = ['**/__tests__/**', 'dev/testing/**'];

const DEVICE_PACKAGES = [
    '@dr.pogodin/react-native-fs',
    '@notifee/*',
    '@react-native-async-storage/*',
    '@react-native-community/*',
    '@react-native-documents/*',
    'expo-*',
    '!expo-image',
    '!expo-status-bar',
    'react-native-image-picker',
    'react-native-quick-*',
    'react-native-video',
];
const UI_PACKAGES = ['react', 'react-*', '@react-*', '@reduxjs/*', '@tanstack/*', 'expo', '@expo/*'];

const DEVICE_API_MESSAGE = 'Device APIs are imported only in src/adapters.';
const HERMES_MESSAGE = 'Hermes does not implement this.';

const MISSING_ON_HERMES = [
    { object: 'Intl', property: 'Segmenter' },
    { object: 'Intl', property: 'RelativeTimeFormat' },
    { object: 'Intl', property: 'PluralRules' },
    { object: 'Intl', property: 'ListFormat' },
    { object: 'Object', property: 'groupBy' },
    { object: 'Map', property: 'groupBy' },
    { object: 'Array', property: 'fromAsync' },
    { object: 'Uint8Array', property: 'fromBase64' },
    { object: 'Uint8Array', property: 'fromHex' },
    { property: 'toBase64' },
    { property: 'toHex' },
    { property: 'toSorted' },
];

/** Forbids `target` to import from the `forbiddenLayers` under src/. */
function createZone(target, forbiddenLayers) {
    return { target, from: forbiddenLayers.map(layer => `./src/${layer}`) };
}

module.exports = defineConfig([
    globalIgnores(['android', 'ios', 'dist', 'server', '.expo', 'test-results', 'src/services/api/schema.d.ts']),
    expoConfig,
    {
        linterOptions: { reportUnusedDisableDirectives: 'error' },
        settings: {
            'import/resolver': { 'babel-module': {} },
            // Checking named imports would otherwise parse every imported package.
            'import/ignore': ['node_modules'],
        },
        rules: { curly: 'error', 'prefer-const': 'error' },
    },
    {
        files: APP_FILES,
        ignores: TEST_FILES,
        rules: {
            'no-console': 'error',
            'import/no-nodejs-modules': ['error', { allow: ['buffer'] }],
            'import/no-extraneous-dependencies': ['error', { devDependencies: false }],
            'import/no-restricted-paths': [
                'error',
                {
                    zones: [
                        { target: ['./index.js', './App.js', './src'], from: ['./dev', './e2e', './bench'] },
                        createZone('./App.js', ['adapters']),
                        createZone('./src/pages', ['adapters']),
                        createZone('./src/components', ['adapters', 'pages']),
                        createZone('./src/store', ['adapters', 'pages', 'components']),
                        createZone('./src/services', ['adapters', 'pages', 'components', 'store']),
                        createZone('./src/adapters', ['pages', 'components', 'store', 'services']),
                        createZone('./src/global', ['adapters', 'pages', 'components', 'store', 'services']),
                    ],
                },
            ],
            'no-restricted-globals': [
                'error',
                { name: 'WebAssembly', message: HERMES_MESSAGE },
                { name: 'crypto', message: 'Use the crypto adapter.' },
                ...['document', 'localStorage', 'window'].map(name => ({ name, message: 'Phones have no DOM.' })),
            ],
            'no-restricted-properties': [
                'error',
                ...MISSING_ON_HERMES.map(restriction => ({ ...restriction, message: HERMES_MESSAGE })),
                { property: 'throwIfAborted', message: "React Native's AbortSignal does not implement this." },
            ],
            'no-restricted-syntax': [
                'error',
                {
                    selector: 'Identifier[name=/^getRandomBytes(Async)?$/]',
                    message: "expo-crypto's getRandomBytes uses Math.random in development. Use getRandomValues.",
                },
                {
                    selector: 'BinaryExpression[left.property.name="OS"][right.value="web"]',
                    message: 'Browser differences belong in dev/standIns.',
                },
            ],
        },
    },
    {
        files: ['App.js', 'src/{pages,components,store,global}/**'],
        ignores: TEST_FILES,
        rules: {
            'no-restricted-imports': [
                'error',
                {
                    patterns: [{ group: DEVICE_PACKAGES, message: DEVICE_API_MESSAGE }],
                    paths: [
                        {
                            name: 'react-native',
                            importNames: ['AppState', 'Linking', 'PermissionsAndroid', 'Share', 'Vibration'],
                            message: DEVICE_API_MESSAGE,
                        },
                    ],
                },
            ],
        },
    },
    {
        files: ['src/services/**'],
        ignores: TEST_FILES,
        rules: {
            'no-restricted-imports': [
                'error',
                {
                    patterns: [
                        {
                            group: [...DEVICE_PACKAGES, 'expo-image', 'expo-status-bar', ...UI_PACKAGES],
                            message: 'Services use no UI or device API.',
                        },
                    ],
                },
            ],
        },
    },
    {
        files: ['*.config.js', '{bench,dev,e2e,plugins}/**', ...TEST_FILES],
        languageOptions: { globals: globals.node },
    },
    {
        files: TEST_FILES,
        languageOptions: { globals: globals.jest },
        // jest.mock factories are hoisted above the imports.
        rules: { '@typescript-eslint/no-require-imports': 'off' },
    },
]);
