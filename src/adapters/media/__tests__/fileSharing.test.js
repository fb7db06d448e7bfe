import { saveDocuments } from '@react-native-documents/picker';
import { shareAsync } from 'expo-sharing';

import { createFileSharing } from '../fileSharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('@react-native-documents/picker', () => ({
    errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
    saveDocuments: jest.fn(),
}));

const FILE = { path: '/cache/a b.pdf', fileName: 'a b.pdf', mimeType: 'application/pdf' };

const fileSharing = createFileSharing();

test('the share sheet gets the URI and the MIME type', async () => {
    await fileSharing.share(FILE);

    expect(shareAsync).toHaveBeenCalledWith('file:///cache/a%20b.pdf', { mimeType: 'application/pdf' });
});

test('saving copies the file', async () => {
    saveDocuments.mockResolvedValue([{ error: null }]);

    expect(await fileSharing.save(FILE)).toBe(true);
    expect(saveDocuments).toHaveBeenCalledWith({
        sourceUris: ['file:///cache/a%20b.pdf'],
        fileName: 'a b.pdf',
        mimeType: 'application/pdf',
        copy: true,
    });
});

test('a cancelled save resolves to false', async () => {
    saveDocuments.mockRejectedValue({ code: 'OPERATION_CANCELED' });

    expect(await fileSharing.save(FILE)).toBe(false);
});

test('a save that resolves with an error rejects', async () => {
    saveDocuments.mockResolvedValue([{ error: 'No space left' }]);

    await expect(fileSharing.save(FILE)).rejects.toThrow('failed to write');
});
