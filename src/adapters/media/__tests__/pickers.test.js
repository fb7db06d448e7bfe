import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { launchImageLibrary } from 'react-native-image-picker';

import { createPickers } from '../pickers';

jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));
jest.mock('@react-native-documents/picker', () => ({
    errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
    keepLocalCopy: jest.fn(),
    pick: jest.fn(),
}));

const pickers = createPickers();

test('the media picker needs no library access and returns paths', async () => {
    launchImageLibrary.mockResolvedValue({
        assets: [{ uri: 'file:///tmp/my%20clip.mov', type: 'video/quicktime', duration: 1.5 }],
    });

    expect(await pickers.pickMedia({ mediaType: 'video', selectionLimit: 30 })).toEqual([
        { path: '/tmp/my clip.mov', mimeType: 'video/quicktime', durationMs: 1500 },
    ]);
    expect(launchImageLibrary).toHaveBeenCalledWith({
        mediaType: 'video',
        selectionLimit: 30,
        includeBase64: false,
        includeExtra: false,
        assetRepresentationMode: 'compatible',
    });
});

test('a cancelled media picker selects nothing', async () => {
    launchImageLibrary.mockResolvedValue({ didCancel: true });

    expect(await pickers.pickMedia({ mediaType: 'photo', selectionLimit: 1 })).toEqual([]);
});

test('a media picker that resolves with an error code rejects', async () => {
    launchImageLibrary.mockResolvedValue({ errorCode: 'others' });

    await expect(pickers.pickMedia({ mediaType: 'photo', selectionLimit: 1 })).rejects.toThrow('others');
});

test('the document picker imports several files, whose name and size can be null', async () => {
    pick.mockResolvedValue([{ uri: 'content://1', name: null, type: null, size: null }]);

    expect(await pickers.pickDocuments()).toEqual([
        { uri: 'content://1', name: null, mimeType: null, sizeBytes: null },
    ]);
    expect(pick).toHaveBeenCalledWith({ mode: 'import', allowMultiSelection: true });
});

test('a cancelled document picker selects nothing', async () => {
    pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

    expect(await pickers.pickDocuments()).toEqual([]);
});

test('a document is copied into the cache under the given name', async () => {
    keepLocalCopy.mockResolvedValue([{ status: 'success', localUri: 'file:///cache/id/import' }]);
    const document = { uri: 'content://1', fileName: 'import' };

    expect(await pickers.copyDocument(document)).toBe('/cache/id/import');
    expect(keepLocalCopy).toHaveBeenCalledWith({ files: [document], destination: 'cachesDirectory' });
});

test('a copy that resolves with an error status rejects', async () => {
    keepLocalCopy.mockResolvedValue([{ status: 'error' }]);

    await expect(pickers.copyDocument({ uri: 'content://1', fileName: 'import' })).rejects.toThrow('status error');
});
