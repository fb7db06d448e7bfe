import { Platform } from 'react-native';
import * as FileSystem from '@dr.pogodin/react-native-fs';
import { fromByteArray, toByteArray } from 'react-native-quick-base64';

import { convertPathToUri } from './fileUri';

// Entries of the cache directory that the pickers, camera, recorder, image manipulator and thumbnailer create.
const LIBRARY_COPY_NAME_PATTERNS = [
    /^(Audio|Camera|ExpoAudio|ImageManipulator|VideoThumbnails)$/,
    /^rn_image_picker_lib_temp_/,
    /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i,
];

// On iOS the pickers write to NSTemporaryDirectory, which also holds the bodies of running transfers.
const IOS_TRANSFER_FILE_NAME_PATTERN = /^CFNetworkDownload_/;

async function listLibraryCopies() {
    const cacheEntries = await FileSystem.readDir(FileSystem.CachesDirectoryPath);
    const temporaryEntries = Platform.OS === 'ios' ? await FileSystem.readDir(FileSystem.TemporaryDirectoryPath) : [];
    return [
        ...cacheEntries.filter(entry => LIBRARY_COPY_NAME_PATTERNS.some(pattern => pattern.test(entry.name))),
        ...temporaryEntries.filter(entry => !IOS_TRANSFER_FILE_NAME_PATTERN.test(entry.name)),
    ].map(entry => entry.path);
}

export function createFiles() {
    return {
        documentDirectory: FileSystem.DocumentDirectoryPath,
        cacheDirectory: FileSystem.CachesDirectoryPath,

        /** Creates missing parents too. The directory is excluded from iCloud backups. */
        createDirectory: path => FileSystem.mkdir(path, { NSURLIsExcludedFromBackupKey: true }),

        /** Resolves to null when the file does not exist. */
        async getSize(path) {
            return (await FileSystem.exists(path)) ? (await FileSystem.stat(path)).size : null;
        },

        /** `length` must be positive. Resolves to fewer bytes at the end of the file. */
        async read(path, { position, length }) {
            return toByteArray(await FileSystem.read(path, length, position, 'base64'));
        },

        /** Creates the file when it does not exist. */
        append: (path, bytes) => FileSystem.appendFile(path, fromByteArray(bytes), 'base64'),

        /** `destinationPath` must not exist. */
        move: (sourcePath, destinationPath) => FileSystem.moveFile(sourcePath, destinationPath),

        /** Removes a file, or a directory recursively. A missing path is not an error. */
        async remove(path) {
            if (await FileSystem.exists(path)) {
                await FileSystem.unlink(path);
            }
        },

        getFreeBytes: async () => (await FileSystem.getFSInfo()).freeSpace,

        /** Resolves to the paths under which native libraries leave plaintext copies of media. */
        listLibraryCopies,

        /** Synchronous. Returns the URI by which image, video and audio players load the file. */
        getUri: convertPathToUri,
    };
}
