import EventEmitter from 'eventemitter3';

import { createFakeClock } from '../../../../dev/testing/fakeClock';
import { createNodeAdapters } from '../../../../dev/testing/nodeAdapters';
import { createConnection } from '../connection';

const MESSAGE_ID = '7c9e6679-7425-40de-944b-e07fc1f90ae7';

function createFakeSocket(url) {
    const socket = {
        url,
        frames: [],
        answersHeartbeats: true,
        close: jest.fn(),
        receive: frame => socket.onmessage({ data: JSON.stringify(frame) }),
        countFrames: type => socket.frames.filter(frame => frame.type === type).length,
        send(text) {
            socket.frames.push(JSON.parse(text));
            if (socket.frames.at(-1).type === 'presence' && socket.answersHeartbeats) {
                queueMicrotask(() => socket.receive({ type: 'presence_ack' }));
            }
        },
    };
    return socket;
}

function startConnection() {
    const clock = createFakeClock();
    const adapters = createNodeAdapters({ clock });
    const sockets = [];
    adapters.network.createWebSocket = url => sockets[sockets.push(createFakeSocket(url)) - 1];
    const onUnauthorized = jest.fn();
    const identity = { serverUrl: 'https://chat.example.org', token: 'token' };
    const connection = createConnection({ adapters, identity, events: new EventEmitter(), onUnauthorized });
    connection.start();
    return { adapters, clock, connection, onUnauthorized, sockets, socket: sockets[0] };
}

async function startOnlineConnection() {
    const context = startConnection();
    context.socket.onopen();
    context.socket.receive({ type: 'authenticated' });
    await context.clock.advance(0);
    return context;
}

test('sends the token in the first frame and not in the URL', () => {
    const { socket } = startConnection();

    socket.onopen();

    expect(socket.url).toBe('wss://chat.example.org/socket');
    expect(socket.frames).toEqual([{ type: 'authenticate', token: 'token' }]);
});

test('sends nothing else until it is authenticated', async () => {
    const { connection, socket } = startConnection();
    socket.onopen();

    await expect(connection.sendMessage({})).rejects.toMatchObject({ code: 'network_unreachable' });
});

test('abandons a connection that is not authenticated within 10 seconds', async () => {
    const { clock, connection } = startConnection();

    await clock.advance(10_000);

    expect(connection.getState()).toBe('offline');
});

test('reports presence on connecting and every 15 seconds', async () => {
    const { clock, socket } = await startOnlineConnection();

    await clock.advance(45_000);

    expect(socket.countFrames('presence')).toBe(4);
});

test('reports no presence in the background', async () => {
    const { adapters, clock, socket } = await startOnlineConnection();

    adapters.appState.setState('background');
    await clock.advance(45_000);

    expect(socket.countFrames('presence')).toBe(1);
});

test('reconnects when a heartbeat gets no answer', async () => {
    const { clock, socket, sockets } = await startOnlineConnection();
    socket.answersHeartbeats = false;

    await clock.advance(25_500);

    expect(sockets).toHaveLength(2);
});

test('a late heartbeat answer does not abort a large send', async () => {
    const { clock, connection, socket } = await startOnlineConnection();
    socket.answersHeartbeats = false;
    const answer = connection.sendMessage({ message_id: MESSAGE_ID, envelopes: ['A'.repeat(800_000)] });

    await clock.advance(90_000);
    socket.receive({ type: 'sent', message_id: MESSAGE_ID });

    expect(await answer).toMatchObject({ type: 'sent' });
});

test('a send that gets no answer times out', async () => {
    const { clock, connection } = await startOnlineConnection();
    const result = connection.sendMessage({ message_id: MESSAGE_ID }).catch(error => error);

    await clock.advance(31_000);

    expect(await result).toMatchObject({ code: 'network_unreachable' });
});

test('refuses a send that exceeds the frame limit, without writing it', async () => {
    const { connection, socket } = await startOnlineConnection();

    const answer = await connection.sendMessage({ message_id: MESSAGE_ID, envelopes: ['A'.repeat(16 * 1024 * 1024)] });

    expect(answer.error_code).toBe('message_too_large');
    expect(socket.countFrames('send')).toBe(0);
});

test('backs off while the server stays unreachable', async () => {
    const { clock, sockets } = startConnection();
    await clock.advance(300_000);
    const earlierAttemptCount = sockets.length;

    await clock.advance(100_000);

    expect(sockets.length - earlierAttemptCount).toBeLessThanOrEqual(4);
});

test('reconnects at once when the network returns', async () => {
    const { adapters, sockets } = await startOnlineConnection();
    adapters.network.setOnline(false);

    adapters.network.setOnline(true);

    expect(sockets).toHaveLength(2);
});

test('ignores the events of a socket that it has replaced', async () => {
    const { adapters, connection, socket, sockets } = await startOnlineConnection();
    adapters.network.setOnline(false);
    adapters.network.setOnline(true);
    sockets[1].receive({ type: 'authenticated' });

    socket.onclose({ code: 4003 });

    expect(connection.getState()).toBe('online');
});

test.each([
    [4001, 'unauthorized'],
    [4002, 'revoked'],
])('close code %i is reported as %s and ends reconnection', async (code, expectedReason) => {
    const { clock, onUnauthorized, socket, sockets } = await startOnlineConnection();

    socket.onclose({ code });
    await clock.advance(60_000);

    expect(onUnauthorized.mock.calls).toEqual([[expectedReason]]);
    expect(sockets).toHaveLength(1);
});

test('reconnects within half a second of a server restart', async () => {
    const { clock, socket, sockets } = await startOnlineConnection();

    socket.onclose({ code: 4004 });
    await clock.advance(500);

    expect(sockets).toHaveLength(2);
});

test('does not compete with the socket that replaced it', async () => {
    const { clock, socket, sockets } = await startOnlineConnection();

    socket.onclose({ code: 4003 });
    await clock.advance(14_000);

    expect(sockets).toHaveLength(1);
});

test('leaves no timer or socket once stopped', async () => {
    const { clock, connection, socket } = await startOnlineConnection();

    connection.stop();

    expect(clock.getTimerCount()).toBe(0);
    expect(socket.close).toHaveBeenCalled();
});
