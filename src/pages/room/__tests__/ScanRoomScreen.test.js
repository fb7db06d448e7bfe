import { act, screen } from '@testing-library/react-native';

import { formatRoomInvite } from '~/global/inviteCodes';

import { createNodeAdapters } from '../../../../dev/testing/nodeAdapters';
import { renderScreen, TEST_IDENTITY } from '../../../../dev/testing/renderScreen';
import { ROOM_ID } from '../../../../dev/testing/screenData';
import ScanRoomScreen from '../join/ScanRoomScreen';

async function scanCode(text) {
    const adapters = { ...createNodeAdapters(), QrScanner: jest.fn(() => null) };
    const result = renderScreen(ScanRoomScreen, { services: { adapters } });
    await screen.findByText(/Point the camera/);
    const [{ onScan }] = adapters.QrScanner.mock.lastCall;
    await act(async () => onScan(text));
    return result;
}

test('a room’s code returns to JoinRoom with its ID', async () => {
    const { navigationActions } = await scanCode(
        formatRoomInvite({ serverUrl: TEST_IDENTITY.serverUrl, roomId: ROOM_ID }),
    );

    expect(navigationActions).toMatchObject([{ name: 'JoinRoom', params: { roomId: ROOM_ID } }]);
});

test('a room on another server is refused', async () => {
    await scanCode(formatRoomInvite({ serverUrl: 'https://other.example.org', roomId: ROOM_ID }));

    expect(screen.getByText('That room is on another server: other.example.org')).toBeOnTheScreen();
});

test('another app’s code is refused', async () => {
    await scanCode('WIFI:S:guest;;');

    expect(screen.getByText(/not a room’s code/)).toBeOnTheScreen();
});
