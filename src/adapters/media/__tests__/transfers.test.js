import { DownloadTask, UploadTask } from 'expo-file-system';

import { createTransfers } from '../transfers';

jest.mock('expo-file-system', () => ({
    File: jest.fn(uri => ({ uri })),
    UploadTask: jest.fn(),
    DownloadTask: jest.fn(),
    UploadType: { MULTIPART: 1 },
}));

const transfers = createTransfers();

function createRequest(signal = new AbortController().signal) {
    return {
        url: 'https://chat.example.org/attachments',
        path: '/blob',
        headers: { Range: 'bytes=0-9' },
        signal,
        onProgress: jest.fn(),
    };
}

const mockDownload = downloadAsync => DownloadTask.mockImplementation(() => ({ downloadAsync }));

test('an upload is a multipart POST in a foreground session', async () => {
    UploadTask.mockImplementation(() => ({ uploadAsync: async () => ({ status: 413, body: '{}', headers: {} }) }));
    const request = createRequest();

    expect(await transfers.upload({ ...request, fieldName: 'file' })).toEqual({ status: 413, body: '{}' });
    expect(UploadTask).toHaveBeenCalledWith({ uri: 'file:///blob' }, request.url, {
        httpMethod: 'POST',
        uploadType: 1,
        fieldName: 'file',
        mimeType: 'application/octet-stream',
        sessionType: 'foreground',
        headers: request.headers,
        signal: request.signal,
        onProgress: expect.any(Function),
    });
});

test('a download passes its headers and reports bytes written', async () => {
    mockDownload(async () => ({}));
    const request = createRequest();

    expect(await transfers.download(request)).toEqual({ errorStatus: null });

    const [url, file, options] = DownloadTask.mock.lastCall;
    options.onProgress({ bytesWritten: 5, totalBytes: 10 });
    expect([url, file, options]).toMatchObject([
        request.url,
        { uri: 'file:///blob' },
        { headers: request.headers, sessionType: 'foreground' },
    ]);
    expect(request.onProgress).toHaveBeenCalledWith(5);
});

test.each(['Unable to download a file: HTTP 404', 'Unable to download a file: server returned HTTP 404'])(
    'the error "%s" becomes a status',
    async message => {
        mockDownload(() => Promise.reject(new Error(message)));

        expect(await transfers.download(createRequest())).toEqual({ errorStatus: 404 });
    },
);

test('an aborted download rejects even when the native task never settles', async () => {
    mockDownload(() => new Promise(() => {}));
    const abortController = new AbortController();
    const download = transfers.download(createRequest(abortController.signal));

    abortController.abort();

    await expect(download).rejects.toThrow('aborted');
});
