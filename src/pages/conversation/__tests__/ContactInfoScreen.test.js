import { fireEvent, screen, within } from '@testing-library/react-native';

import { openConversationFixture } from '../../../../dev/testing/conversationFixture';
import ContactInfoScreen from '../contact/ContactInfoScreen';
import TimerRow from '../TimerRow';

async function renderContactInfo(options) {
    const fixture = await openConversationFixture(options);
    await fixture.render(ContactInfoScreen);
    return fixture;
}

test('each device has its fingerprint and verified state', async () => {
    const keys = [
        { id: 'first', fingerprint: 'aaaa'.repeat(8), createdAt: 0, isVerified: true },
        { id: 'second', fingerprint: 'bbbb'.repeat(8), createdAt: 0, isVerified: false },
    ];

    await renderContactInfo({ contact: { keys } });

    expect(await screen.findByText('Verified')).toBeOnTheScreen();
    expect(screen.getByText('Not verified')).toBeOnTheScreen();
    expect(screen.getAllByText(/bbbb/i)).not.toHaveLength(0);
});

test('a nickname is stored trimmed', async () => {
    const fixture = await renderContactInfo();

    await fixture.press(/Nickname/);
    fireEvent.changeText(screen.getByLabelText('Nickname'), '  Robin ');
    await fixture.press('Save');

    expect((await fixture.getConversation()).nickname).toBe('Robin');
});

test('Mute is stored', async () => {
    const fixture = await renderContactInfo();

    fireEvent(await screen.findByLabelText('Mute'), 'valueChange', true);
    await fixture.waitForWrites();

    expect((await fixture.getConversation()).isMuted).toBe(true);
});

test('a chosen timer is sent to the peer', async () => {
    const fixture = await renderContactInfo();

    await fixture.press(/Disappearing messages/);
    fireEvent.press(await screen.findByRole('radio', { name: '1 hour' }));
    await fixture.waitForWrites();

    expect(fixture.queuedPayloads).toMatchObject([{ payload_type: 'timer', expires_in_seconds: 3600 }]);
});

test('a room member who is not an admin cannot change the timer', async () => {
    const fixture = await openConversationFixture({ conversation: { kind: 'room', room: { role: 'member' } } });

    await fixture.render(() => <TimerRow conversationId={fixture.conversationId} />);

    expect(await screen.findByText('Set by admins')).toBeOnTheScreen();
    expect(screen.queryByRole('button')).toBeNull();
});

test('Block takes a confirmation', async () => {
    const fixture = await renderContactInfo();

    await fixture.press(/^Block/);
    expect(fixture.contacts.block).not.toHaveBeenCalled();
    fireEvent.press(within(screen.getByLabelText('Block this person?')).getByRole('button', { name: 'Block' }));
    await fixture.waitForWrites();

    expect(fixture.contacts.block).toHaveBeenCalledWith(fixture.peer.accountId);
});
