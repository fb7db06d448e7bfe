import { act, fireEvent, screen } from '@testing-library/react-native';

import SharedMediaScreen from '../gallery/SharedMediaScreen';
import MediaViewerScreen from '../viewer/MediaViewerScreen';
import { createAttachmentMessage, renderMedia } from './renderMedia';

const PHOTO = createAttachmentMessage('image', { content: { text: 'The view from the hut' } });

async function renderWithMessages(Component, messages, attachments) {
    const history = {
        getMessage: async key => messages.find(message => message.key === key),
        loadAround: async () => ({ messages }),
        scanMessages: () => [messages],
    };
    const result = renderMedia(Component, { history, attachments, params: { messageKey: PHOTO.key } });
    await act(async () => {});
    return result;
}

test('the viewer shows the sender and the caption', async () => {
    await renderWithMessages(MediaViewerScreen, [PHOTO]);

    expect(screen.getByText('marsh_fox')).toBeOnTheScreen();
    expect(screen.getByText('The view from the hut')).toBeOnTheScreen();
});

test('the viewer stops showing a photo when its message disappears', async () => {
    const { messenger } = await renderWithMessages(MediaViewerScreen, [PHOTO]);

    act(() => messenger.events.emit('messageRemoved', PHOTO));

    expect(screen.getByText('This message is gone')).toBeOnTheScreen();
});

test('the viewer says why a photo cannot be decrypted', async () => {
    const acquireFile = () => ({ ready: Promise.reject({ code: 'device_storage_full' }), release: () => {} });

    await renderWithMessages(MediaViewerScreen, [PHOTO], { acquireFile });

    expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
});

test('shared media lists a file only under Files', async () => {
    await renderWithMessages(SharedMediaScreen, [createAttachmentMessage('file'), { key: 'text', type: 'text' }]);
    expect(screen.getByText('No photos or videos yet')).toBeOnTheScreen();

    fireEvent.press(screen.getByRole('tab', { name: 'Files' }));

    expect(await screen.findByRole('button', { name: /^Open Lease/ })).toBeOnTheScreen();
});
