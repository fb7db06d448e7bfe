import { DownloadTask, File, UploadTask, UploadType } from 'expo-file-system';

import { convertPathToUri } from './fileUri';

// expo-file-system reports a refused download only in the error message, on both platforms.
const HTTP_STATUS_PATTERN = /HTTP (\d{3})/;

/** On Android a download cancelled between two reads never settles, so the signal also rejects the promise. */
function rejectOnAbort(promise, signal) {
    return new Promise((resolve, reject) => {
        const handleAbort = () => reject(new Error('Transfer aborted by its signal'));
        signal.addEventListener('abort', handleAbort);
        promise.then(resolve, reject).finally(() => signal.removeEventListener('abort', handleAbort));
    });
}

/** Both methods reject on a network failure or an abort, and resolve for every HTTP status. */
export function createTransfers() {
    return {
        /** Sends the file as the multipart field `fieldName`. Resolves to `{status, body}`, with `body` as text. */
        async upload({ url, path, fieldName, headers, signal, onProgress }) {
            const task = new UploadTask(new File(convertPathToUri(path)), url, {
                httpMethod: 'POST',
                uploadType: UploadType.MULTIPART,
                mimeType: 'application/octet-stream',
                sessionType: 'foreground',
                fieldName,
                headers,
                signal,
                onProgress: ({ bytesSent }) => onProgress(bytesSent),
            });
            const { status, body } = await rejectOnAbort(task.uploadAsync(), signal);
            return { status, body };
        },

        /** Writes a successful response body to `path`. Resolves to `{errorStatus}`, which is null on success. */
        async download({ url, path, headers, signal, onProgress }) {
            const task = new DownloadTask(url, new File(convertPathToUri(path)), {
                sessionType: 'foreground',
                headers,
                signal,
                onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
            });
            try {
                await rejectOnAbort(task.downloadAsync(), signal);
                return { errorStatus: null };
            } catch (error) {
                const statusMatch = HTTP_STATUS_PATTERN.exec(error.message);
                if (!statusMatch) {
                    throw error;
                }
                return { errorStatus: Number(statusMatch[1]) };
            }
        },
    };
}
