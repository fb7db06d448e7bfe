import { act, fireEvent, screen } from '@testing-library/react-native';

import { openConversationFixture } from '../../../../dev/testing/conversationFixture';
import ConversationScreen from '../ConversationScreen';

const DAY_MS = 86_400_000;

async function openMenu() {
    fireEvent(await screen.findByTestId('bubble'), 'longPress');
    await screen.findByRole('button', { name: 'Delete for me' });
}

async function openMenuOfIncomingMessage() {
    const fixture = await openConversationFixture();
    const message = await fixture.receiveText('lunch?');
    await fixture.render(ConversationScreen);
    await openMenu();
    return { fixture, message };
}

async function renderOwnMessage() {
    const fixture = await openConversationFixture();
    await fixture.sendText('at 7');
    await fixture.render(ConversationScreen);
    return fixture;
}

test('Copy puts the text on the clipboard', async () => {
    const { fixture } = await openMenuOfIncomingMessage();

    await fixture.press('Copy');

    expect(await fixture.adapters.clipboard.getText()).toBe('lunch?');
});

test('Delete for me removes the message and sends nothing', async () => {
    const { fixture } = await openMenuOfIncomingMessage();

    await fixture.press('Delete for me');
    await fixture.press('Delete');

    expect(screen.queryByTestId('message')).toBeNull();
    expect(fixture.queuedPayloads).toEqual([]);
});

test('Reply makes the next message refer to the original', async () => {
    const { fixture, message } = await openMenuOfIncomingMessage();

    await fixture.press('Reply');
    fireEvent.changeText(screen.getByLabelText('Message'), 'yes');
    await fixture.press('Send');

    expect(fixture.queuedPayloads).toMatchObject([{ content: { text: 'yes', reply_to: message.key } }]);
});

test('choosing the same reaction again removes it', async () => {
    const { fixture } = await openMenuOfIncomingMessage();
    await fixture.press('React with 👍');

    await openMenu();
    await fixture.press('Remove reaction 👍');

    expect(fixture.queuedPayloads.map(payload => payload.content.emoji)).toEqual(['👍', null]);
});

test('another person’s message has no Edit or Delete for everyone', async () => {
    await openMenuOfIncomingMessage();

    expect(screen.queryByRole('button', { name: /Edit|Delete for everyone/ })).toBeNull();
});

test('an own message has no Edit or Delete for everyone after 24 hours', async () => {
    const fixture = await renderOwnMessage();
    await act(() => fixture.clock.advance(DAY_MS + 1));

    await openMenu();

    expect(screen.queryByRole('button', { name: /Edit|Delete for everyone/ })).toBeNull();
});

test('the draft returns after an edit', async () => {
    const fixture = await renderOwnMessage();
    fireEvent.changeText(await screen.findByLabelText('Message'), 'unrelated draft');
    await openMenu();

    await fixture.press('Edit');
    fireEvent.changeText(screen.getByLabelText('Message'), 'at 8');
    await fixture.press('Save edit');

    expect(screen.getByTestId('message')).toHaveTextContent(/at 8.*edited/);
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('unrelated draft');
});

test('an edit that changes nothing sends nothing', async () => {
    const fixture = await renderOwnMessage();
    await openMenu();

    await fixture.press('Edit');
    await fixture.press('Save edit');

    expect(fixture.queuedPayloads.map(payload => payload.payload_type)).toEqual(['text']);
});

async function renderUnsavedEdit(text) {
    const fixture = await renderOwnMessage();
    await openMenu();
    await fixture.press('Edit');
    fireEvent.changeText(screen.getByLabelText('Message'), text);
    return fixture;
}

test('an unsaved edit returns when the chat is opened again', async () => {
    const fixture = await renderUnsavedEdit('at 8');
    screen.unmount();
    await fixture.waitForWrites();

    await fixture.render(ConversationScreen);

    expect(await screen.findByText('Editing')).toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('at 8');
});

test('a cancelled edit is not stored', async () => {
    const fixture = await renderUnsavedEdit('at 8');

    await fixture.press('Cancel edit');
    await fixture.waitForWrites();

    expect((await fixture.getConversation()).editDraft).toBeNull();
});

test('no reply or second edit is offered during an edit', async () => {
    await renderUnsavedEdit('at 8');

    await openMenu();

    expect(screen.queryByRole('button', { name: /^(Reply|Edit)$/ })).toBeNull();
});

async function reactWithTypedText(text) {
    const { fixture } = await openMenuOfIncomingMessage();
    await fixture.press('More reactions');
    await fixture.press('Other emoji');
    fireEvent.changeText(screen.getByLabelText('Emoji'), text);
    await fixture.press('React');
    return fixture;
}

test('the last emoji typed is sent as a reaction', async () => {
    const fixture = await reactWithTypedText('🦉👩🏽‍🚀');

    expect(fixture.queuedPayloads).toMatchObject([{ content: { emoji: '👩🏽‍🚀' } }]);
});

test('a letter is not sent as a reaction', async () => {
    const fixture = await reactWithTypedText('a');

    expect(screen.getByText('Switch your keyboard to emoji and pick one')).toBeOnTheScreen();
    expect(fixture.queuedPayloads).toEqual([]);
});

test('a typed reaction can be removed from the menu', async () => {
    const fixture = await reactWithTypedText('🦉');

    await openMenu();
    await fixture.press('Remove reaction 🦉');

    expect(fixture.queuedPayloads.at(-1).content.emoji).toBeNull();
});

test('the menu stays open when a burst drops its message from the timeline', async () => {
    const { fixture } = await openMenuOfIncomingMessage();

    await act(() => fixture.receiveBurst(100));
    await fixture.waitForWrites();

    expect(screen.getByRole('button', { name: 'Delete for me' })).toBeOnTheScreen();
});
