import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';

import { createNodeFiles } from './nodeFiles';
import { createNodeTransfers } from './nodeTransfers';

const IMAGE_DIMENSIONS = { width: 400, height: 300 };
const THUMBHASH = '1QcSHQRnh493V4dIh4eXh1h4kJUI';

/**
 * Media adapters for tests in Node. Files and transfers are real. Node has no image codec, so `images.reencode` copies
 * the file. `pickers.queueSelection(selection)` sets the next picker result: an array, or a promise of an array, of
 * `{name, mimeType, bytes}`.
 */
export function createNodeMediaStandIns({ directory }) {
    const files = createNodeFiles({ directory });
    const queuedSelections = [];

    async function writeLibraryCopy(bytes) {
        const copyPath = path.join(files.libraryCopyDirectory, randomUUID());
        await fs.writeFile(copyPath, bytes);
        return copyPath;
    }

    async function pickFiles(describeFile) {
        const selection = (await queuedSelections.shift()) ?? [];
        return Promise.all(selection.map(async file => describeFile(file, await writeLibraryCopy(file.bytes))));
    }

    return {
        files,
        transfers: createNodeTransfers(),
        pickers: {
            queueSelection: selection => queuedSelections.push(selection),
            pickMedia: () => pickFiles(({ mimeType }, copyPath) => ({ path: copyPath, mimeType, durationMs: null })),
            pickDocuments: () =>
                pickFiles(({ name, mimeType, bytes, sizeBytes = bytes.length }, copyPath) => ({
                    uri: copyPath,
                    name,
                    mimeType,
                    sizeBytes,
                })),
            copyDocument: async ({ uri }) => uri,
        },
        images: {
            reencode: async sourcePath => ({
                path: await writeLibraryCopy(await fs.readFile(sourcePath)),
                ...IMAGE_DIMENSIONS,
            }),
            computeThumbhash: async () => THUMBHASH,
            extractVideoFrame: async () => ({ path: await writeLibraryCopy('video frame'), ...IMAGE_DIMENSIONS }),
        },
        audio: {
            getMicrophoneStatus: async () => 'granted',
            requestMicrophone: async () => 'granted',
            startRecording: async () => ({
                getLevelDecibels: () => -20,
                stop: async () => ({ path: await writeLibraryCopy('recorded audio') }),
            }),
            createPlayer: async ({ onStatus }) => ({
                play: () => onStatus({ positionMs: 0, isPlaying: true, isFinished: false }),
                pause: () => onStatus({ positionMs: 0, isPlaying: false, isFinished: false }),
                seekTo: async () => {},
                release: () => {},
            }),
        },
        fileSharing: { share: async () => {}, save: async () => true },
        CameraView: () => null,
        VideoPlayer: () => null,
    };
}
