import { fireEvent, screen } from '@testing-library/react-native';

import { openConversationFixture } from '../../../../dev/testing/conversationFixture';
import ForwardScreen from '../forward/ForwardScreen';

async function renderForward(otherConversations) {
    const fixture = await openConversationFixture();
    const message = await fixture.receiveText('gate code');
    const ids = [];
    for (const [title, fields] of Object.entries(otherConversations)) {
        ids.push(await fixture.addConversation(title, fields));
    }
    await fixture.render(ForwardScreen, { messageKey: message.key });
    await screen.findByRole('checkbox', { name: 'marsh_fox' });
    return { fixture, ids };
}

test('the text goes to each selected chat, marked as forwarded', async () => {
    const { fixture, ids } = await renderForward({ grey_heron: {}, barn_owl: {} });

    fireEvent.press(screen.getByRole('checkbox', { name: 'grey_heron' }));
    fireEvent.press(screen.getByRole('checkbox', { name: 'barn_owl' }));
    await fixture.press('Send to 2 chats');
    await fixture.waitForWrites();

    expect(fixture.queuedPayloads).toMatchObject(
        ids.map(id => ({ conversation_id: id, content: { text: 'gate code', is_forwarded: true } })),
    );
});

test('a double tap on Send forwards once', async () => {
    const { fixture } = await renderForward({ grey_heron: {} });
    fireEvent.press(screen.getByRole('checkbox', { name: 'grey_heron' }));

    fireEvent.press(screen.getByRole('button', { name: 'Send' }));
    fireEvent.press(screen.getByRole('button', { name: 'Send' }));
    await screen.findByText('Forwarded to 1 chat');
    await fixture.waitForWrites();

    expect(fixture.queuedPayloads).toHaveLength(1);
});

test('closed chats and message requests are not offered', async () => {
    await renderForward({ grey_heron: { closedReason: 'account_deleted' }, barn_owl: { isRequest: true } });

    expect(screen.getAllByRole('checkbox')).toHaveLength(1);
});

test('the search field filters the chats, ignoring case', async () => {
    await renderForward({ grey_heron: {} });

    fireEvent.changeText(screen.getByLabelText('Search chats'), 'HERON');

    expect(screen.getByRole('checkbox')).toHaveAccessibleName('grey_heron');
});
