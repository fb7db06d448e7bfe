import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { openConversationFixture } from '../../../../dev/testing/conversationFixture';
import ConversationScreen from '../ConversationScreen';

const ROOM_FIELDS = {
    kind: 'room',
    title: 'Walkers',
    peerAccountId: null,
    room: { role: 'member', memberCount: 3, pendingRequestCount: 0 },
};

test('an empty chat says who can read it', async () => {
    const fixture = await openConversationFixture();

    await fixture.render(ConversationScreen);

    expect(await screen.findByText(/Only the two of you/)).toBeOnTheScreen();
});

test('an arriving message is shown and marked read', async () => {
    const fixture = await openConversationFixture();
    await fixture.render(ConversationScreen);

    await act(() => fixture.receiveText('hello'));

    expect(await screen.findByText('hello')).toBeOnTheScreen();
    await waitFor(async () => expect((await fixture.getConversation()).unreadCount).toBe(0));
});

test('unread messages follow a divider', async () => {
    const fixture = await openConversationFixture();
    await fixture.sendText('anyone there?');
    await fixture.receiveText('hello');

    await fixture.render(ConversationScreen);

    expect(await screen.findByText('Unread messages')).toBeOnTheScreen();
});

test.each([
    ['sending', 'Sending'],
    ['sent', 'Sent'],
    ['delivered', 'Delivered'],
    ['failed', 'Failed'],
])('the %s status has its own label', async (status, label) => {
    const fixture = await openConversationFixture();
    await fixture.setStatus(await fixture.sendText('hello'), status);

    await fixture.render(ConversationScreen);

    expect(await screen.findByRole('img', { name: label })).toBeOnTheScreen();
});

test('a failed message gives its cause and can be retried', async () => {
    const fixture = await openConversationFixture();
    const message = await fixture.sendText('hello');
    await fixture.setStatus(message, 'failed', 'send_expired');
    await fixture.render(ConversationScreen);

    expect(await screen.findByText('This couldn’t be sent for 24 hours.')).toBeOnTheScreen();
    await fixture.press('Retry');

    expect(fixture.outbox.retry).toHaveBeenCalledWith(message.key);
});

test('a failed read offers Retry', async () => {
    const fixture = await openConversationFixture();
    await fixture.receiveText('hello');
    jest.spyOn(fixture.history, 'loadFirstUnread').mockRejectedValueOnce(new Error('Storage read failed'));
    await fixture.render(ConversationScreen);

    await fixture.press('Retry');

    expect(await screen.findByText('hello')).toBeOnTheScreen();
});

test('an unknown payload type asks for an update', async () => {
    const fixture = await openConversationFixture();
    await fixture.receive(fixture.createPeerPayload('poll', {}));

    await fixture.render(ConversationScreen);

    expect(await screen.findByText('Update Tacet to see this')).toBeOnTheScreen();
});

test('right-to-left text is aligned to the right', async () => {
    const fixture = await openConversationFixture();
    await fixture.receiveText('שלום');

    await fixture.render(ConversationScreen);

    expect(await screen.findByText('שלום')).toHaveStyle({ textAlign: 'right', writingDirection: 'rtl' });
});

test('a quote loses its text when the original is deleted', async () => {
    const fixture = await openConversationFixture();
    const original = await fixture.receiveText('secret');
    await fixture.sendText('noted', { replyTo: original.key });
    await fixture.render(ConversationScreen);
    await screen.findByRole('button', { name: 'Replying to marsh_fox: secret' });

    await act(() => fixture.history.deleteMessage(original.key));

    expect(screen.getByText('Message unavailable')).toBeOnTheScreen();
    expect(screen.queryByText('secret')).toBeNull();
});

test('a quote never shows a message of another conversation', async () => {
    const fixture = await openConversationFixture();
    const otherId = await fixture.addConversation('grey_heron');
    const otherMessage = await fixture.composer.sendText(otherId, { text: 'private' });
    await fixture.receive(fixture.createPeerPayload('text', { text: 'you said', reply_to: otherMessage.key }));

    await fixture.render(ConversationScreen);

    expect(await screen.findByText('Message unavailable')).toBeOnTheScreen();
});

test('a link opens only after its address is confirmed', async () => {
    const fixture = await openConversationFixture();
    const openUrl = jest.spyOn(fixture.adapters.linking, 'openUrl');
    await fixture.receiveText('see example.org/map');
    await fixture.render(ConversationScreen);

    fireEvent.press(await screen.findByRole('link'));
    expect(await screen.findByText('https://example.org/map')).toBeOnTheScreen();
    expect(openUrl).not.toHaveBeenCalled();
    await fixture.press('Open');

    expect(openUrl).toHaveBeenCalledWith('https://example.org/map');
});

test('a message request has inert links and no composer', async () => {
    const fixture = await openConversationFixture({ conversation: { isRequest: true } });
    await fixture.receiveText('see example.org/map');

    await fixture.render(ConversationScreen);

    await screen.findByText('see example.org/map');
    expect(screen.queryByRole('link')).toBeNull();
    expect(screen.queryByLabelText('Message')).toBeNull();
});

test('a blocked contact replaces the composer with Unblock', async () => {
    const fixture = await openConversationFixture({ contact: { isBlocked: true } });
    await fixture.render(ConversationScreen);

    await fixture.press('Unblock');

    expect(fixture.contacts.unblock).toHaveBeenCalledWith(fixture.peer.accountId);
    expect(screen.queryByLabelText('Message')).toBeNull();
});

test('a key change shows the new fingerprint', async () => {
    const fixture = await openConversationFixture();
    await fixture.addNotice({ kind: 'key_changed', username: 'marsh_fox', fingerprints: ['abcd'.repeat(8)] });

    await fixture.render(ConversationScreen);

    expect(await screen.findByText('marsh_fox’s safety fingerprint changed')).toBeOnTheScreen();
    expect(screen.getAllByText(/abcd/i)).not.toHaveLength(0);
});

test('a verified contact’s new key can be accepted', async () => {
    const fixture = await openConversationFixture({ contact: { needsKeyApproval: true } });
    await fixture.render(ConversationScreen);

    await fixture.press('Accept and send');

    expect(fixture.contacts.acceptKeys).toHaveBeenCalledWith(fixture.peer.accountId);
});

test('a room shows its member count', async () => {
    const fixture = await openConversationFixture({ conversation: ROOM_FIELDS });

    await fixture.render(ConversationScreen);

    expect(await screen.findByText('3 members')).toBeOnTheScreen();
});

test('in a room only the first message of a group has the sender’s name', async () => {
    const fixture = await openConversationFixture({ conversation: ROOM_FIELDS });
    await fixture.receiveTexts(3);

    await fixture.render(ConversationScreen);

    const rows = await screen.findAllByTestId('message');
    const namedRows = rows.filter(row => within(row).queryByText('marsh_fox'));
    expect(namedRows).toHaveLength(1);
    expect(namedRows[0]).toHaveTextContent(/message 0/);
});

test.each([
    ['left', 'You left this room'],
    ['removed', 'You were removed from this room'],
    ['account_deleted', 'This account was deleted'],
])('a conversation closed as "%s" says why it has no composer', async (closedReason, expectedText) => {
    const fixture = await openConversationFixture({ conversation: { closedReason } });

    await fixture.render(ConversationScreen);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Message')).toBeNull();
});

test('a deleted chat says that it is gone', async () => {
    const fixture = await openConversationFixture();
    await fixture.conversations.remove(fixture.conversationId);

    await fixture.render(ConversationScreen);

    expect(await screen.findByText('This chat is gone')).toBeOnTheScreen();
});

test('a chat that cannot be read offers Retry and is not reported as gone', async () => {
    const fixture = await openConversationFixture();
    jest.spyOn(fixture.conversations, 'get').mockRejectedValue(new Error('Storage read failed'));

    await fixture.render(ConversationScreen, { conversationId: 'unlisted' });

    expect(await screen.findByText('This chat didn’t open')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});
