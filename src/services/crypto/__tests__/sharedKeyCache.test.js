import nacl from 'tweetnacl';

import { createSharedKeyCache } from '~/services/crypto/sharedKeyCache';

import { createNodeAdapters } from '../../../../dev/testing/nodeAdapters';
import { waitUntil } from '../../../../dev/testing/waitUntil';
import { createTimeSlicer } from '../../scheduling/timeSlicer';
import { createRecords } from '../../storage/records';
import { generateKeyPair } from '../keyPair';

function setUp() {
    const adapters = createNodeAdapters();
    const { crypto, clock, keyValueStorage } = adapters;
    const identity = generateKeyPair(crypto);
    const database = keyValueStorage.open('test');
    const storageKey = crypto.generateRandomBytes(32);
    const openCache = () =>
        createSharedKeyCache({
            adapters,
            identity,
            records: createRecords({ database, crypto, storageKey }),
            timeSlicer: createTimeSlicer(clock),
        });
    return { crypto, database, openCache, peerKey: crypto.encodeBase64(generateKeyPair(crypto).publicKey) };
}

afterEach(() => jest.restoreAllMocks());

test('computes a shared key once, also across a restart', async () => {
    const { openCache, peerKey } = setUp();
    const computeSpy = jest.spyOn(nacl.box, 'before');

    const [computedKey] = await openCache().getMany([peerKey]);
    const [storedKey] = await openCache().getMany([peerKey]);

    expect(storedKey).toEqual(computedKey);
    expect(computeSpy).toHaveBeenCalledTimes(1);
});

test('a prepared key needs no computation at its first use', async () => {
    const { database, openCache, peerKey } = setUp();
    const cache = openCache();
    cache.prepare([peerKey]);
    await waitUntil(async () => (await database.getAllKeys()).length > 0);
    const computeSpy = jest.spyOn(nacl.box, 'before');

    await cache.getMany([peerKey]);

    expect(computeSpy).not.toHaveBeenCalled();
});

test('gives null for a low-order key', async () => {
    const { crypto, openCache } = setUp();

    expect(await openCache().getMany([crypto.encodeBase64(new Uint8Array(32))])).toEqual([null]);
});

test('gives no key once closed', async () => {
    const { openCache, peerKey } = setUp();
    const cache = openCache();
    await cache.getMany([peerKey]);

    cache.close();

    await expect(cache.getMany([peerKey])).rejects.toThrow('closed');
});
