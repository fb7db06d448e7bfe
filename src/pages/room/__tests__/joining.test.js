import { screen, waitFor } from '@testing-library/react-native';

import { AppError } from '~/global/errors';
import { formatTime } from '~/global/formatting';

import { createFakeClock } from '../../../../dev/testing/fakeClock';
import { fillFields, pressControl } from '../../../../dev/testing/formActions';
import { createNodeAdapters } from '../../../../dev/testing/nodeAdapters';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import { createConversationsState, createRoomConversation, ROOM_ID } from '../../../../dev/testing/screenData';
import CreateRoomScreen from '../CreateRoomScreen';
import JoinRoomScreen from '../join/JoinRoomScreen';
import RoomsScreen from '../RoomsScreen';

const NOON = new Date(2027, 0, 10, 12).getTime();

const createRequest = status => ({ id: 'request', roomId: ROOM_ID, status });

/** Renders `Screen` with a rooms service that keeps the user's own requests in memory. */
function renderWithRooms(Screen, { params, hasCodePhrase = false, requests = [], conversations = [], overrides } = {}) {
    let ownRequests = requests;
    const rooms = {
        create: jest.fn(async () => ROOM_ID),
        preview: async () => ({ hasCodePhrase }),
        listOwnRequests: async () => ownRequests,
        requestJoin: jest.fn(async () => {
            ownRequests = [createRequest('pending')];
        }),
        cancelRequest: async () => {
            ownRequests = [];
        },
        ...overrides,
    };
    const adapters = createNodeAdapters({ clock: createFakeClock({ startTime: NOON }) });
    return renderScreen(Screen, {
        params,
        services: { adapters },
        messenger: { rooms },
        preloadedState: createConversationsState(conversations),
    });
}

function renderFailingJoin(error, options) {
    const overrides = { requestJoin: () => Promise.reject(error) };
    return renderWithRooms(JoinRoomScreen, { params: { roomId: ROOM_ID }, overrides, ...options });
}

describe('Create room', () => {
    test('a name alone creates a room and shows its invite', async () => {
        const { navigationActions } = renderWithRooms(CreateRoomScreen);

        await fillFields({ 'Room name': 'Allotment' });
        await pressControl('Create room');

        await waitFor(() =>
            expect(navigationActions).toMatchObject([{ name: 'RoomCreated', params: { conversationId: ROOM_ID } }]),
        );
    });

    test('a code phrase that is too short is refused at its field', async () => {
        const { messenger } = renderWithRooms(CreateRoomScreen);

        await fillFields({ 'Room name': 'Allotment' });
        await fillFields({ 'Code phrase (optional)': 'tea' });
        await pressControl('Create room');

        expect(await screen.findByText('Use 4 to 64 characters')).toBeOnTheScreen();
        expect(messenger.rooms.create).not.toHaveBeenCalled();
    });
});

describe('Join room', () => {
    test('a room with no code phrase does not ask for one', async () => {
        renderWithRooms(JoinRoomScreen);

        await fillFields({ 'Room ID': ROOM_ID });

        expect(await screen.findByText('Room found')).toBeOnTheScreen();
        expect(screen.queryByLabelText('Code phrase')).toBeNull();
    });

    test('a pasted text that contains the ID leads to Request pending', async () => {
        renderWithRooms(JoinRoomScreen, { hasCodePhrase: true });

        await fillFields({ 'Room ID': `Join us: ${ROOM_ID.toUpperCase()}!` });
        await fillFields({ 'Code phrase': 'blue kettle' });
        await pressControl('Ask to join');

        expect(await screen.findByText('Request pending')).toBeOnTheScreen();
    });

    test('an empty code phrase uses up no attempt', async () => {
        const { messenger } = renderWithRooms(JoinRoomScreen, { params: { roomId: ROOM_ID }, hasCodePhrase: true });

        await pressControl('Ask to join');

        expect(await screen.findByText('Use 4 to 64 characters')).toBeOnTheScreen();
        expect(messenger.rooms.requestJoin).not.toHaveBeenCalled();
    });

    test('a wrong code phrase is refused and stays in the field', async () => {
        renderFailingJoin(new AppError('code_phrase_incorrect'), { hasCodePhrase: true });

        await fillFields({ 'Code phrase': 'green teapot' });
        await pressControl('Ask to join');

        expect(await screen.findByText('Code phrase incorrect')).toBeOnTheScreen();
        expect(screen.getByLabelText('Code phrase')).toHaveDisplayValue('green teapot');
    });

    test.each([
        ['join_blocked', 3600, 'at'],
        ['recently_rejected', 86_400, 'tomorrow at'],
    ])('the refusal %s says until when', async (code, seconds, expectedPreposition) => {
        renderFailingJoin(new AppError(code, { retry_after_seconds: seconds }));

        await pressControl('Ask to join');

        expect(
            await screen.findByText(`try again ${expectedPreposition} ${formatTime(NOON + seconds * 1000)}`, {
                exact: false,
            }),
        ).toBeOnTheScreen();
    });

    test('Cancel request returns to the form', async () => {
        renderWithRooms(JoinRoomScreen, { params: { roomId: ROOM_ID }, requests: [createRequest('pending')] });

        await pressControl('Cancel request');

        expect(await screen.findByRole('button', { name: 'Ask to join' })).toBeOnTheScreen();
    });

    test('a member who enters the ID is offered the room', async () => {
        renderWithRooms(JoinRoomScreen, { params: { roomId: ROOM_ID }, conversations: [createRoomConversation()] });

        expect(await screen.findByText('You’re already a member')).toBeOnTheScreen();
    });

    test('a former member with an old approval can ask again', async () => {
        renderWithRooms(JoinRoomScreen, {
            params: { roomId: ROOM_ID },
            requests: [createRequest('approved')],
            conversations: [createRoomConversation({ closedReason: 'left' })],
        });

        await pressControl('Ask to join');

        expect(await screen.findByText('Request pending')).toBeOnTheScreen();
    });
});

describe('Rooms', () => {
    test.each(['pending', 'approved', 'rejected'])('a request that is %s is listed', async status => {
        renderWithRooms(RoomsScreen, { requests: [createRequest(status)] });

        expect(await screen.findByText(`Request ${status}`)).toBeOnTheScreen();
    });

    test('Cancel removes a pending request', async () => {
        renderWithRooms(RoomsScreen, { requests: [createRequest('pending')] });

        await pressControl('Cancel');

        expect(await screen.findByText('No rooms yet')).toBeOnTheScreen();
    });
});
