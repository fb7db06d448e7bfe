// Exports the Android and iOS release bundles, and fails if either contains development code.
import fs from 'node:fs';
import path from 'node:path';

import { runExpo } from '../expo';
import { PROJECT_DIRECTORY } from '../paths';

const PLATFORMS = ['android', 'ios'];
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dist/bundles');
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|e2e|bench)\/|\/__tests__\/|\/node_modules\/(react-native-web|@noble)\//;

/** Returns the path, from the project root, of every module in the platform's bundle. */
function listBundledSources(platform) {
    const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
    const sourceMapNames = fs.readdirSync(directory).filter(name => name.endsWith('.map'));
    return sourceMapNames.flatMap(name => JSON.parse(fs.readFileSync(path.join(directory, name), 'utf8')).sources);
}

function checkBundle(platform) {
    const sources = listBundledSources(platform);
    // Also proves that paths have the form that DEVELOPMENT_SOURCE_PATTERN expects.
    if (!sources.includes('/src/adapters/index.js')) {
        throw new Error(`the ${platform} source map does not list /src/adapters/index.js`);
    }
    const developmentSources = sources.filter(source => DEVELOPMENT_SOURCE_PATTERN.test(source));
    if (developmentSources.length > 0) {
        throw new Error(`the ${platform} bundle contains development code:\n${developmentSources.join('\n')}`);
    }
    console.log(`${platform}: ${sources.length} modules, no development code`);
}

runExpo([
    'export',
    ...PLATFORMS.flatMap(platform => ['--platform', platform]),
    ...['--output-dir', OUTPUT_DIRECTORY],
    '--source-maps',
    // React Native ships its Linux Hermes compiler for x86-64 only.
    ...(process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : []),
]);
PLATFORMS.forEach(checkBundle);
