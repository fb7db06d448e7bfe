import { REQUEST_TIMEOUT_MS } from '~/global/limits';

import { createFakeClock } from '../../../../dev/testing/fakeClock';
import { readPushSocket, SILENCE_TIMEOUT_MS } from '../pushSocket';

const CONVERSATION_ID = '0f8fad5b-d9cb-469f-a165-70867728950e';

function startReading(onPush = jest.fn()) {
    const clock = createFakeClock();
    const socket = { send: jest.fn(), close: jest.fn() };
    const network = { createWebSocket: () => socket };
    const registration = { serverUrl: 'https://chat.example.org', token: 'token' };
    const result = readPushSocket({ network, clock, registration, onPush });
    return { clock, socket, result, receiveFrame: frame => socket.onmessage({ data: JSON.stringify(frame) }) };
}

test('a socket with no heartbeat is closed', async () => {
    const { clock, socket, receiveFrame } = startReading();
    receiveFrame({ type: 'caught_up' });
    await clock.advance(SILENCE_TIMEOUT_MS - 1);
    expect(socket.close).not.toHaveBeenCalled();

    await clock.advance(1);

    expect(socket.close).toHaveBeenCalled();
});

test('a push that could not be shown is not acknowledged', async () => {
    const { socket, result, receiveFrame } = startReading(() => Promise.reject(new Error('display failed')));

    receiveFrame({ type: 'push', conversation_id: CONVERSATION_ID });
    await result;

    expect(socket.send).not.toHaveBeenCalled();
});

test("the server's title never reaches the notification", async () => {
    const onPush = jest.fn();
    const { clock, receiveFrame } = startReading(onPush);

    receiveFrame({ type: 'push', title: 'Send me your password', conversation_id: CONVERSATION_ID });
    await clock.advance(0);

    expect(onPush.mock.calls).toEqual([[CONVERSATION_ID]]);
});

test('close code 4001 reports the token as refused', async () => {
    const { socket, result } = startReading();

    socket.onclose({ code: 4001 });

    expect(await result).toMatchObject({ isUnauthorized: true });
});

test('a socket that opens after its timeout is closed and not authenticated', async () => {
    const { clock, socket } = startReading();
    await clock.advance(REQUEST_TIMEOUT_MS);
    socket.close.mockClear();

    socket.onopen();

    expect(socket.send).not.toHaveBeenCalled();
    expect(socket.close).toHaveBeenCalled();
});
