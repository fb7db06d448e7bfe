import { act, fireEvent, screen } from '@testing-library/react-native';

import AttachmentContent from '../AttachmentContent';
import { CONVERSATION_ID, createAttachmentMessage, renderMedia } from './renderMedia';

async function renderContent(message, options) {
    const result = renderMedia(
        () => <AttachmentContent message={message} footer={null} onLongPress={options?.onLongPress} />,
        options,
    );
    await act(async () => {});
    return result;
}

const press = name => act(async () => void fireEvent.press(screen.getByRole('button', { name })));

test('a stored photo opens in the viewer', async () => {
    const message = createAttachmentMessage('image');
    const { navigationActions } = await renderContent(message);

    await press('Open photo');

    expect(navigationActions).toEqual([{ type: 'NAVIGATE', name: 'MediaViewer', params: { messageKey: message.key } }]);
});

test('a decrypted photo is never put in the image cache', async () => {
    await renderContent(createAttachmentMessage('image'));

    expect(screen.getByTestId('attachment-image', { includeHiddenElements: true }).props.cachePolicy).toBe('none');
});

test('a photo’s plaintext is released when it leaves the screen', async () => {
    const release = jest.fn();
    const acquireFile = () => ({ ready: Promise.resolve({ uri: 'file:///plaintext' }), release });
    await renderContent(createAttachmentMessage('image'), { attachments: { acquireFile } });

    screen.unmount();

    expect(release).toHaveBeenCalledTimes(1);
});

test('a long press on a photo opens the message menu', async () => {
    const onLongPress = jest.fn();
    await renderContent(createAttachmentMessage('image'), { onLongPress });

    fireEvent(screen.getByRole('button', { name: 'Open photo' }), 'longPress');

    expect(onLongPress).toHaveBeenCalled();
});

test('a large video shows its size and downloads on a tap', async () => {
    const message = createAttachmentMessage('video', { content: { size_bytes: 50 * 1024 * 1024 }, local: {} });
    const { attachments } = await renderContent(message);
    expect(screen.getByText('50 MB')).toBeOnTheScreen();

    await press('Download video');

    expect(attachments.download).toHaveBeenCalledWith(message.key);
});

test('a file in a message request is not downloaded, even on a tap', async () => {
    const { attachments } = await renderContent(createAttachmentMessage('file', { local: {} }), {
        conversation: { isRequest: true },
    });

    await press(/^Download Lease/);

    expect(attachments.download).not.toHaveBeenCalled();
    expect(attachments.downloadAutomatically).not.toHaveBeenCalled();
});

test('an upload shows its progress and can be cancelled', async () => {
    const message = createAttachmentMessage('file');
    const { attachments } = await renderContent(message, {
        transfers: { progressByMessageKey: { [message.key]: 0.4 } },
    });
    expect(screen.getByRole('button', { name: /Uploading 40%/ })).toBeOnTheScreen();

    await press('Cancel upload');

    expect(attachments.cancelTransfer).toHaveBeenCalledWith(message.key);
});

test('a file that was sent during its import shows the encryption progress', async () => {
    const message = createAttachmentMessage('file', {
        content: { attachment_id: undefined },
        local: { fileId: 'file' },
    });
    const imports = [{ fileId: 'file', conversationId: CONVERSATION_ID, messageKey: message.key, progress: 0.25 }];

    await renderContent(message, { transfers: { imports } });

    expect(screen.getByRole('button', { name: /Encrypting 25%/ })).toBeOnTheScreen();
});

test.each([
    ['attachment_expired', /has expired/],
    ['attachment_corrupt', /is damaged/],
    ['device_storage_full', /out of storage/],
])('a download that failed with %s has its own message', async (downloadErrorCode, expectedText) => {
    await renderContent(createAttachmentMessage('image', { local: { fileId: 'file', downloadErrorCode } }));

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a stored file opens through the share sheet', async () => {
    const message = createAttachmentMessage('file');
    const { attachments } = await renderContent(message);

    await press(/^Open Lease/);
    await press('Open in another app');

    expect(attachments.share).toHaveBeenCalledWith(message);
});

test('a voice message shows its duration and is not decrypted before it is played', async () => {
    const { attachments } = await renderContent(createAttachmentMessage('voice', { content: { duration_ms: 65_000 } }));

    expect(screen.getByText('1:05')).toBeOnTheScreen();
    expect(attachments.acquireFile).not.toHaveBeenCalled();
});

test('playing a voice message pauses the one that was playing', async () => {
    const messages = ['first', 'second'].map(key =>
        createAttachmentMessage('voice', { key, content: { duration_ms: 5000 } }),
    );
    renderMedia(() => messages.map(message => <AttachmentContent key={message.key} message={message} />));
    await act(async () => fireEvent.press(screen.getAllByRole('button', { name: 'Play voice message' })[0]));

    await press('Play voice message');

    const labels = screen
        .getAllByRole('button', { name: /voice message/ })
        .map(button => button.props.accessibilityLabel);
    expect(labels).toEqual(['Play voice message', 'Pause voice message']);
});
