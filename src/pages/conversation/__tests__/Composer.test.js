import { act, fireEvent, screen } from '@testing-library/react-native';

import { MAX_TEXT_BYTES } from '~/global/limits';

import { openConversationFixture } from '../../../../dev/testing/conversationFixture';
import { DRAFT_SAVE_INTERVAL_MS } from '../composer/useDraftText';
import ConversationScreen from '../ConversationScreen';

async function renderAndType(text) {
    const fixture = await openConversationFixture();
    await fixture.render(ConversationScreen);
    fireEvent.changeText(await screen.findByLabelText('Message'), text);
    return fixture;
}

test('Send queues the text and empties the field', async () => {
    const fixture = await renderAndType('hello');

    await fixture.press('Send');

    expect(fixture.queuedPayloads).toMatchObject([{ content: { text: 'hello' } }]);
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
});

test('a sent text does not return as a draft', async () => {
    const fixture = await renderAndType('hello');

    await fixture.press('Send');
    await act(() => fixture.clock.advance(DRAFT_SAVE_INTERVAL_MS));

    expect((await fixture.getConversation()).draft).toBeNull();
});

test('whitespace alone cannot be sent', async () => {
    await renderAndType(' \n ');

    expect(screen.queryByRole('button', { name: 'Send' })).toBeNull();
});

test('the text stays in the field when it cannot be stored', async () => {
    const fixture = await renderAndType('hello');
    jest.spyOn(fixture.composer, 'sendText').mockRejectedValue(new Error('Storage write failed'));

    await fixture.press('Send');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('hello');
});

test('a counter appears near the limit', async () => {
    await renderAndType('a'.repeat(MAX_TEXT_BYTES - 10));

    expect(screen.getByText('10 left')).toBeOnTheScreen();
});

test('the limit counts UTF-8 bytes', async () => {
    await renderAndType('é'.repeat(MAX_TEXT_BYTES / 2 + 1));

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test.each([
    ['after an interval', fixture => fixture.clock.advance(DRAFT_SAVE_INTERVAL_MS)],
    ['when the app leaves the foreground', fixture => fixture.adapters.appState.setState('background')],
    ['when the screen closes', () => screen.unmount()],
])('the draft is saved %s', async (_trigger, triggerSave) => {
    const fixture = await renderAndType('half a thought');

    await act(async () => triggerSave(fixture));
    await fixture.waitForWrites();

    expect((await fixture.getConversation()).draft.text).toBe('half a thought');
});

test('a stored draft is restored with its reply', async () => {
    const fixture = await openConversationFixture();
    const message = await fixture.receiveText('lunch?');
    await fixture.conversations.updateDraft(fixture.conversationId, { text: 'maybe', replyTo: message.key });

    await fixture.render(ConversationScreen);

    expect(await screen.findByText('Replying to marsh_fox')).toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('maybe');
});
