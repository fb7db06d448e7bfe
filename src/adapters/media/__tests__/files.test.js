import { Platform } from 'react-native';
import * as FileSystem from '@dr.pogodin/react-native-fs';

import { createFiles } from '../files';

jest.mock('@dr.pogodin/react-native-fs', () => ({
    CachesDirectoryPath: '/cache',
    TemporaryDirectoryPath: '/tmp',
    ...Object.fromEntries(
        ['appendFile', 'exists', 'mkdir', 'read', 'readDir', 'unlink'].map(name => [name, jest.fn()]),
    ),
}));
jest.mock('react-native-quick-base64', () => ({
    fromByteArray: bytes => Buffer.from(bytes).toString('base64'),
    toByteArray: text => Uint8Array.from(Buffer.from(text, 'base64')),
}));

const files = createFiles();

function mockDirectories(namesByDirectory) {
    FileSystem.readDir.mockImplementation(async directory =>
        (namesByDirectory[directory] ?? []).map(name => ({ name, path: `${directory}/${name}` })),
    );
}

test('a range is read as base64, with the length before the position', async () => {
    FileSystem.read.mockResolvedValue('AQID');

    expect(await files.read('/blob', { position: 10, length: 3 })).toEqual(Uint8Array.of(1, 2, 3));
    expect(FileSystem.read).toHaveBeenCalledWith('/blob', 3, 10, 'base64');
});

test('bytes are appended as base64', async () => {
    await files.append('/blob', Uint8Array.of(1, 2, 3));

    expect(FileSystem.appendFile).toHaveBeenCalledWith('/blob', 'AQID', 'base64');
});

test('directories are excluded from backups', async () => {
    await files.createDirectory('/documents/attachments');

    expect(FileSystem.mkdir).toHaveBeenCalledWith('/documents/attachments', { NSURLIsExcludedFromBackupKey: true });
});

test('removing a missing path is not an error', async () => {
    FileSystem.exists.mockResolvedValue(false);
    FileSystem.unlink.mockRejectedValue(new Error('ENOENT'));

    await expect(files.remove('/missing')).resolves.toBeUndefined();
});

test('library copies are the cache entries that hold media, and no others', async () => {
    const copyNames = [
        'Camera',
        'ImageManipulator',
        'rn_image_picker_lib_temp_1.jpg',
        '0F1D7C52-3B0E-4A49-9C84-7E2A5D10B3F6',
    ];
    mockDirectories({ '/cache': [...copyNames, 'ExponentAsset-1.ttf', 'plaintext-export', 'uploads'] });

    expect(await files.listLibraryCopies()).toEqual(copyNames.map(name => `/cache/${name}`));
});

test('library copies include the temporary directory on iOS, except for running downloads', async () => {
    mockDirectories({ '/tmp': ['picked.jpg', 'CFNetworkDownload_a.tmp'] });

    expect(await files.listLibraryCopies()).toEqual(Platform.select({ ios: ['/tmp/picked.jpg'], android: [] }));
});

test('a URI escapes the characters of a path', () => {
    expect(files.getUri('/cache/Été #1.pdf')).toBe('file:///cache/%C3%89t%C3%A9%20%231.pdf');
});
