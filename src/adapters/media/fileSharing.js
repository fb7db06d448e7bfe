import { errorCodes, saveDocuments } from '@react-native-documents/picker';
import { shareAsync } from 'expo-sharing';

import { convertPathToUri } from './fileUri';

export function createFileSharing() {
    return {
        /** Opens the system share sheet. */
        share: ({ path, mimeType }) => shareAsync(convertPathToUri(path), { mimeType }),

        /** Opens the system save dialog, which Android's share sheet lacks. Resolves to false when cancelled. */
        async save({ path, mimeType, fileName }) {
            try {
                const [result] = await saveDocuments({
                    sourceUris: [convertPathToUri(path)],
                    mimeType,
                    fileName,
                    copy: true,
                });
                if (result.error) {
                    throw new Error('saveDocuments failed to write the destination file');
                }
                return true;
            } catch (error) {
                if (error.code === errorCodes.OPERATION_CANCELED) {
                    return false;
                }
                throw error;
            }
        },
    };
}
