const INTEGRATION_TEST_PATTERN = '\\.integration\\.test\\.js$';

const nodeProject = {
    testEnvironment: 'node',
    roots: ['<rootDir>/src'],
};

module.exports = {
    projects: [
        {
            ...nodeProject,
            displayName: 'services',
            testMatch: ['<rootDir>/src/{services,global,store}/**/*.test.js'],
            testPathIgnorePatterns: [INTEGRATION_TEST_PATTERN],
        },
        { ...nodeProject, displayName: 'integration', testRegex: INTEGRATION_TEST_PATTERN },
    ],
};
