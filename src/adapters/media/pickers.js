import { errorCodes, keepLocalCopy, pick } from '@react-native-documents/picker';
import { launchImageLibrary } from 'react-native-image-picker';

import { convertUriToPath } from './fileUri';

/** Both pickers resolve to an empty array when the user cancels. */
export function createPickers() {
    return {
        /** `mediaType` is 'photo' or 'video'. Resolves to `[{path, mimeType, durationMs}]`. */
        async pickMedia({ mediaType, selectionLimit }) {
            const response = await launchImageLibrary({
                mediaType,
                selectionLimit,
                includeBase64: false,
                // The extra fields need access to the whole photo library.
                includeExtra: false,
                // H.264 instead of HEVC, so that every recipient can play the video.
                assetRepresentationMode: 'compatible',
            });
            if (response.errorCode) {
                throw new Error(`launchImageLibrary failed with errorCode ${response.errorCode}`);
            }
            return (response.assets ?? []).map(asset => ({
                path: convertUriToPath(asset.uri),
                mimeType: asset.type ?? null,
                durationMs: asset.duration ? Math.round(asset.duration * 1000) : null,
            }));
        },

        /** Resolves to `[{uri, name, mimeType, sizeBytes}]`. Every field but `uri` can be null. */
        async pickDocuments() {
            try {
                const documents = await pick({ mode: 'import', allowMultiSelection: true });
                return documents.map(({ uri, name, type, size }) => ({ uri, name, mimeType: type, sizeBytes: size }));
            } catch (error) {
                if (error.code === errorCodes.OPERATION_CANCELED) {
                    return [];
                }
                throw error;
            }
        },

        /** Copies a picked document into the cache directory as `fileName` and resolves to its path. */
        async copyDocument({ uri, fileName }) {
            const [copy] = await keepLocalCopy({ files: [{ uri, fileName }], destination: 'cachesDirectory' });
            if (copy.status !== 'success') {
                throw new Error(`keepLocalCopy resolved with status ${copy.status}`);
            }
            return convertUriToPath(copy.localUri);
        },
    };
}
