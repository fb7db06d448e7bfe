const DOCUMENT_DIRECTORY = '/documents';
const LIBRARY_COPY_DIRECTORY = '/cache/libraryCopies';
const STORE_NAME = 'files';

function waitForRequest(request) {
    return new Promise((resolve, reject) => {
        request.onsuccess = () => resolve(request.result);
        request.onerror = () => reject(request.error);
    });
}

/**
 * The `files` adapter as a map from path to Blob. A file that is moved into the document directory is also written
 * to IndexedDB and survives a reload. `getBlob`, `setBlob` and `addLibraryCopy` serve the other stand-ins.
 */
export function createBrowserFiles({ deviceName }) {
    const blobs = new Map();
    const objectUrls = new Map();
    const openRequest = indexedDB.open(`tacet-files-${deviceName}`);
    openRequest.onupgradeneeded = () => openRequest.result.createObjectStore(STORE_NAME);
    const databasePromise = waitForRequest(openRequest);

    async function runStoreRequest(createRequest) {
        const database = await databasePromise;
        return waitForRequest(createRequest(database.transaction(STORE_NAME, 'readwrite').objectStore(STORE_NAME)));
    }

    async function getBlob(path) {
        return blobs.get(path) ?? (await runStoreRequest(store => store.get(path))) ?? null;
    }

    async function remove(path) {
        for (const entryPath of blobs.keys()) {
            if (entryPath === path || entryPath.startsWith(`${path}/`)) {
                blobs.delete(entryPath);
                URL.revokeObjectURL(objectUrls.get(entryPath));
                objectUrls.delete(entryPath);
            }
        }
        await runStoreRequest(store => store.delete(path));
        await runStoreRequest(store => store.delete(IDBKeyRange.bound(`${path}/`, `${path}/\uffff`)));
    }

    return {
        documentDirectory: DOCUMENT_DIRECTORY,
        cacheDirectory: '/cache',
        createDirectory: async () => {},
        getSize: async path => (await getBlob(path))?.size ?? null,
        async read(path, { position, length }) {
            return new Uint8Array(await (await getBlob(path)).slice(position, position + length).arrayBuffer());
        },
        async append(path, bytes) {
            blobs.set(path, new Blob([(await getBlob(path)) ?? '', bytes]));
        },
        async move(sourcePath, destinationPath) {
            const blob = await getBlob(sourcePath);
            blobs.set(destinationPath, blob);
            if (destinationPath.startsWith(DOCUMENT_DIRECTORY)) {
                await runStoreRequest(store => store.put(blob, destinationPath));
            }
            await remove(sourcePath);
        },
        remove,
        getFreeBytes: async () => Number.MAX_SAFE_INTEGER,
        listLibraryCopies: async () => [LIBRARY_COPY_DIRECTORY],
        getUri(path) {
            if (!objectUrls.has(path)) {
                objectUrls.set(path, URL.createObjectURL(blobs.get(path)));
            }
            return objectUrls.get(path);
        },

        getBlob,
        setBlob: (path, blob) => blobs.set(path, blob),
        addLibraryCopy(blob) {
            const path = `${LIBRARY_COPY_DIRECTORY}/${crypto.randomUUID()}`;
            blobs.set(path, blob);
            return path;
        },
    };
}
