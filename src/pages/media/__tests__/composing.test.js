import { act, fireEvent, screen } from '@testing-library/react-native';

import AttachButton from '../AttachButton';
import CameraScreen from '../camera/CameraScreen';
import DraftAttachmentsBar from '../DraftAttachmentsBar';
import AttachmentPreviewScreen from '../preview/AttachmentPreviewScreen';
import VoiceRecorder from '../VoiceRecorder';
import { CONVERSATION_ID, createAttachmentMessage, renderMedia } from './renderMedia';

const onActiveChange = jest.fn();
const Recorder = () => <VoiceRecorder conversationId={CONVERSATION_ID} onActiveChange={onActiveChange} />;
const DraftBar = () => <DraftAttachmentsBar conversationId={CONVERSATION_ID} />;
const Attach = () => <AttachButton conversationId={CONVERSATION_ID} />;

const press = name => act(async () => void fireEvent.press(screen.getByRole('button', { name })));
const createDraft = (...kinds) => ({ draft: { attachments: kinds.map(kind => createAttachmentMessage(kind)) } });

function createRecordingMock() {
    const recording = { stop: jest.fn(), discard: jest.fn(), finished: new Promise(() => {}) };
    return { recording, attachments: { startVoiceRecording: () => recording } };
}

test.each([
    ['opens after files are picked', ['file'], ['AttachmentPreview']],
    ['does not open after the picker is cancelled', [], []],
])('the preview %s', async (_description, fileIds, expectedRoutes) => {
    const { navigationActions } = renderMedia(Attach, { attachments: { pickMedia: async () => fileIds } });

    await press('Attach');
    await press('Photo');

    expect(navigationActions.map(action => action.name)).toEqual(expectedRoutes);
});

test('a refused file shows the reason above the composer', () => {
    const { content } = createAttachmentMessage('file');
    const imports = [{ fileId: 'file', conversationId: CONVERSATION_ID, content, errorCode: 'attachment_too_large' }];

    renderMedia(DraftBar, { transfers: { imports } });

    expect(screen.getByText('File too large (max 100 MB)')).toBeOnTheScreen();
});

test('draft attachments are discarded only after a confirmation', async () => {
    const { attachments } = renderMedia(DraftBar, { conversation: createDraft('file') });

    await press('Discard attachments');
    expect(attachments.removeFromDraft).not.toHaveBeenCalled();
    await press('Discard');

    expect(attachments.removeFromDraft).toHaveBeenCalledWith(CONVERSATION_ID, ['file-file']);
});

test('the preview sends its files with the caption, and leaves a voice recording in the draft', async () => {
    const { attachments } = renderMedia(AttachmentPreviewScreen, {
        conversation: createDraft('file', 'voice', 'video'),
    });

    fireEvent.changeText(screen.getByLabelText('Caption'), 'For you');
    await press('Send');

    expect(attachments.sendDraft).toHaveBeenCalledWith(CONVERSATION_ID, {
        fileIds: ['file-file', 'video-file'],
        caption: 'For you',
    });
});

test('the camera links to the device settings when its permission is denied', async () => {
    const linking = { openSettings: jest.fn() };
    renderMedia(CameraScreen, { adapters: { linking, cameraPermission: { getStatus: async () => 'denied' } } });

    fireEvent.press(await screen.findByRole('button', { name: 'Open device settings' }));

    expect(linking.openSettings).toHaveBeenCalled();
});

test('a tap records until Stop is pressed', async () => {
    const { recording, attachments } = createRecordingMock();
    renderMedia(Recorder, { attachments });

    await press('Record voice message');
    expect(recording.stop).not.toHaveBeenCalled();
    await press('Stop recording');

    expect(recording.stop).toHaveBeenCalled();
});

test('a hold records until it is released', async () => {
    const { recording, attachments } = createRecordingMock();
    renderMedia(Recorder, { attachments });
    await act(async () => fireEvent(screen.getByRole('button', { name: 'Record voice message' }), 'longPress'));

    fireEvent(screen.getByRole('button', { name: 'Stop recording' }), 'pressOut');

    expect(recording.stop).toHaveBeenCalled();
});

test('leaving the chat stops a recording and does not discard it', async () => {
    const { recording, attachments } = createRecordingMock();
    renderMedia(Recorder, { attachments });
    await press('Record voice message');

    screen.unmount();

    expect(recording.stop).toHaveBeenCalled();
    expect(recording.discard).not.toHaveBeenCalled();
});

test('a denied microphone is explained', async () => {
    renderMedia(Recorder, { attachments: { requestMicrophone: async () => 'denied' } });

    await press('Record voice message');

    expect(screen.getByText('Microphone access is off')).toBeOnTheScreen();
});

test('a recording in the draft takes over the composer', () => {
    renderMedia(Recorder, { conversation: createDraft('voice') });

    expect(onActiveChange).toHaveBeenLastCalledWith(true);
});
