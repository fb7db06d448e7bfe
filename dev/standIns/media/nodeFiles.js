import { mkdirSync } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

/** The `files` adapter on a real directory. `libraryCopyDirectory` is where the other stand-ins leave plaintext. */
export function createNodeFiles({ directory }) {
    const documentDirectory = path.join(directory, 'documents');
    const cacheDirectory = path.join(directory, 'cache');
    const libraryCopyDirectory = path.join(cacheDirectory, 'libraryCopies');
    mkdirSync(documentDirectory, { recursive: true });
    mkdirSync(libraryCopyDirectory, { recursive: true });

    return {
        documentDirectory,
        cacheDirectory,
        libraryCopyDirectory,
        createDirectory: directoryPath => fs.mkdir(directoryPath, { recursive: true }),
        async getSize(filePath) {
            try {
                return (await fs.stat(filePath)).size;
            } catch (error) {
                if (error.code === 'ENOENT') {
                    return null;
                }
                throw error;
            }
        },
        async read(filePath, { position, length }) {
            const handle = await fs.open(filePath);
            try {
                const { buffer, bytesRead } = await handle.read(new Uint8Array(length), 0, length, position);
                return buffer.subarray(0, bytesRead);
            } finally {
                await handle.close();
            }
        },
        append: (filePath, bytes) => fs.appendFile(filePath, bytes),
        move: (sourcePath, destinationPath) => fs.rename(sourcePath, destinationPath),
        remove: entryPath => fs.rm(entryPath, { recursive: true, force: true }),
        async getFreeBytes() {
            const { bavail, bsize } = await fs.statfs(directory);
            return bavail * bsize;
        },
        async listLibraryCopies() {
            return (await fs.readdir(libraryCopyDirectory)).map(name => path.join(libraryCopyDirectory, name));
        },
        getUri: filePath => pathToFileURL(filePath).href,
    };
}
