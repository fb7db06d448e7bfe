import { once } from 'node:events';
import net from 'node:net';

import { checkPortIsFree, prepareDatabase } from '../checks';

let listener;
let port;

beforeEach(async () => {
    listener = net.createServer();
    await once(listener.listen(0, '127.0.0.1'), 'listening');
    ({ port } = listener.address());
});

afterEach(() => listener.close());

test('a taken port is reported with the option that changes it', async () => {
    await expect(checkPortIsFree({ port, optionName: 'server-port' })).rejects.toThrow(
        `Port ${port} is in use. Stop the program that uses it, or run: npm run dev -- --server-port ${port + 1}`,
    );
});

test('an unreachable PostgreSQL is reported without its password', async () => {
    await once(listener.close(), 'close');

    const { message } = await prepareDatabase(`postgres://me:secret@127.0.0.1:${port}/tacet_dev`).catch(error => error);

    expect(message).toContain(`PostgreSQL is not reachable at 127.0.0.1:${port}. Start it, or set DATABASE_URL`);
    expect(message).not.toContain('secret');
});
