import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { strFromU8, unzipSync } from 'fflate';

import { EXPO_CLI, runExpo } from '../expo';
import { PROJECT_DIRECTORY } from '../paths';

const PREBUILD_INPUTS = ['app.config.js', 'assets', 'index.js', 'package.json', 'plugins'];
const AUTOLINKING_CLI = path.join(path.dirname(EXPO_CLI), 'autolinking');

/** Runs a release `expo prebuild` on a temporary copy, since it rewrites package.json, and returns that directory. */
export function generateNativeProjects() {
    const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'tacet-prebuild-'));
    for (const name of PREBUILD_INPUTS) {
        fs.cpSync(path.join(PROJECT_DIRECTORY, name), path.join(directory, name), { recursive: true });
    }
    fs.symlinkSync(path.join(PROJECT_DIRECTORY, 'node_modules'), path.join(directory, 'node_modules'));
    runExpo(['prebuild', '--no-install'], { directory, environment: { CI: '1', TACET_BUILD_VARIANT: 'release' } });
    return directory;
}

function runAutolinking(command) {
    const commandArguments = [AUTOLINKING_CLI, command, '--platform', 'android', '--json'];
    return JSON.parse(execFileSync(process.execPath, commandArguments, { cwd: PROJECT_DIRECTORY }));
}

function listLinkedAndroidDirectories() {
    const expoProjects = runAutolinking('resolve').modules.flatMap(module => module.projects);
    const otherLibraries = Object.values(runAutolinking('react-native-config').dependencies);
    return [...expoProjects, ...otherLibraries.map(library => library.platforms.android)].map(
        project => project.sourceDir,
    );
}

function readManifests(file) {
    const isReleaseSourceManifest = /src\/(main|release)\/AndroidManifest\w*\.xml$/.test(file);
    if (isReleaseSourceManifest) {
        return [fs.readFileSync(file, 'utf8')];
    }
    if (file.endsWith('.aar')) {
        const entries = unzipSync(fs.readFileSync(file), { filter: ({ name }) => name === 'AndroidManifest.xml' });
        return Object.values(entries).map(bytes => strFromU8(bytes));
    }
    return [];
}

/** The permissions that Gradle would merge in from the manifests that the linked npm packages contain. */
export function listLibraryPermissions() {
    const manifests = listLinkedAndroidDirectories().flatMap(directory =>
        fs.readdirSync(directory, { recursive: true }).flatMap(name => readManifests(path.join(directory, name))),
    );
    const matches = manifests.join('\n').matchAll(/<uses-permission[^>]*?android:name="([^"]+)"/g);
    return [...matches].map(([, name]) => name);
}
