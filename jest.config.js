const { availableParallelism } = require('node:os');

// Each worker can run a server, and together they must fit PostgreSQL's default of 100 connections.
const MAX_WORKER_COUNT = 4;

const INTEGRATION_TEST_PATTERN = '\\.integration\\.test\\.js$';

// Name prefixes of the packages that publish only ES modules, JSX or Flow for these environments.
const TRANSFORMED_PACKAGES = [
    'react-native',
    '@react-native',
    '@react-navigation',
    'standard-navigation',
    'expo',
    '@expo',
    '@dr.pogodin',
    '@likashefqet',
    '@notifee',
    '@shopify/flash-list',
    '@reduxjs',
    'react-redux',
    'immer',
    'thumbhash',
    'uuid',
];

const commonOptions = {
    modulePathIgnorePatterns: ['<rootDir>/(server|dist|android|ios)/'],
    transformIgnorePatterns: [
        `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
        '/node_modules/react-native-reanimated/plugin/',
        '/node_modules/@react-native/babel-preset/',
    ],
};

function createPhoneProject(platform) {
    return {
        ...commonOptions,
        displayName: platform,
        preset: `jest-expo/${platform}`,
        testMatch: ['<rootDir>/src/{pages,components,adapters}/**/*.test.js', '<rootDir>/__tests__/*.test.js'],
        testPathIgnorePatterns: [INTEGRATION_TEST_PATTERN],
        setupFiles: ['<rootDir>/dev/testing/jest/setUpNativeModules.js'],
        // The harness runs in Node, so it needs the Node builds of these two.
        moduleNameMapper: { '^ws$': require.resolve('ws'), '^axios$': require.resolve('axios') },
    };
}

module.exports = {
    globalSetup: '<rootDir>/dev/testing/jest/createTemporaryDirectory.js',
    maxWorkers: Math.min(MAX_WORKER_COUNT, Math.max(1, availableParallelism() - 1)),
    testTimeout: 60_000,
    projects: [
        {
            ...commonOptions,
            displayName: 'services',
            testEnvironment: 'node',
            testMatch: ['<rootDir>/{src/services,src/global,src/store,dev,bench}/**/*.test.js'],
            testPathIgnorePatterns: [INTEGRATION_TEST_PATTERN],
        },
        {
            ...commonOptions,
            displayName: 'integration',
            testEnvironment: 'node',
            testRegex: INTEGRATION_TEST_PATTERN,
            globalSetup: '<rootDir>/dev/testing/jest/buildServer.js',
        },
        {
            ...commonOptions,
            displayName: 'prebuild',
            testEnvironment: 'node',
            testMatch: ['<rootDir>/plugins/**/*.test.js'],
        },
        createPhoneProject('ios'),
        createPhoneProject('android'),
    ],
};
