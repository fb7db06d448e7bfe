import { pressControl } from '../../../../dev/testing/formActions';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import { ROOM_ID } from '../../../../dev/testing/screenData';
import RoomCreatedScreen from '../RoomCreatedScreen';

test('Copy ID puts the new room’s ID on the clipboard', async () => {
    const { services } = renderScreen(RoomCreatedScreen, {
        messenger: { rooms: { getInvite: () => ({ code: 'invite', inviteLink: 'invite' }) } },
        params: { conversationId: ROOM_ID },
    });

    await pressControl('Copy ID');

    expect(await services.adapters.clipboard.getText()).toBe(ROOM_ID);
});
