import { randomBytes } from 'node:crypto';

import { createNodeAdapters } from '../../../../dev/testing/nodeAdapters';
import { createRecords } from '../records';
import { checkSchemaVersion, SCHEMA_VERSION } from '../schemaVersion';

function createFixture() {
    const { crypto, keyValueStorage, storage } = createNodeAdapters();
    const database = keyValueStorage.open('test');
    const storageKey = randomBytes(32);
    const openRecords = () => createRecords({ database, crypto, storageKey });
    return { database, openRecords, records: openRecords(), storedValues: storage.databases.get('test') };
}

const setRecord = (records, name, value) => records.transact(transaction => transaction.set(name, value));

test('a record survives a restart', async () => {
    const { records, openRecords } = createFixture();
    await setRecord(records, 'greeting', { text: 'héllo 👋' });

    expect(await openRecords().get('greeting')).toEqual({ text: 'héllo 👋' });
});

test('raw storage holds neither the name nor the value', async () => {
    const { records, storedValues } = createFixture();
    await setRecord(records, 'contact/river_owl', 'river_owl');

    const storedTexts = [...storedValues].flat().flatMap(text => [text, Buffer.from(text, 'base64').toString()]);
    expect(storedTexts).toHaveLength(4);
    expect(storedTexts.join()).not.toContain('river_owl');
});

test('a value copied to another record fails authentication', async () => {
    const { records, openRecords, storedValues } = createFixture();
    await setRecord(records, 'first', 1);
    await setRecord(records, 'second', 2);
    const [firstName, secondName] = storedValues.keys();
    storedValues.set(secondName, storedValues.get(firstName));

    await expect(openRecords().get('second')).rejects.toThrow('unable to authenticate');
});

test('a failed read aborts the transaction instead of overwriting', async () => {
    const { records, openRecords, database } = createFixture();
    await setRecord(records, 'items', ['kept']);
    const restartedRecords = openRecords();
    jest.spyOn(database, 'getMany').mockRejectedValueOnce(new Error('disk error'));

    const append = restartedRecords.transact(async transaction => {
        transaction.set('items', [...((await transaction.get('items')) ?? []), 'new']);
    });

    await expect(append).rejects.toThrow('disk error');
    expect(await restartedRecords.get('items')).toEqual(['kept']);
});

test('a failed write changes no cached value and runs no callback', async () => {
    const { records, database } = createFixture();
    await setRecord(records, 'count', 1);
    jest.spyOn(database, 'setMany').mockRejectedValueOnce(new Error('disk full'));
    const callback = jest.fn();

    const update = records.transact(transaction => {
        transaction.set('count', 2);
        transaction.afterCommit(callback);
    });

    await expect(update).rejects.toThrow('disk full');
    expect(await records.get('count')).toBe(1);
    expect(callback).not.toHaveBeenCalled();
});

test('concurrent transactions run one after another', async () => {
    const { records } = createFixture();
    const incrementCount = () =>
        records.transact(async transaction => transaction.set('count', (await transaction.get('count')) + 1));

    await Promise.all(Array.from({ length: 20 }, incrementCount));

    expect(await records.get('count')).toBe(20);
});

test('a removal holds when the device dies before the row is deleted', async () => {
    const { records, openRecords, database } = createFixture();
    await setRecord(records, 'secret', 'text');
    jest.spyOn(database, 'removeMany').mockRejectedValueOnce(new Error('killed'));

    await records.transact(transaction => transaction.remove('secret'));

    expect(await openRecords().get('secret')).toBeNull();
});

test('a slow read does not replace a newer value in the cache', async () => {
    const { records, database } = createFixture();
    let finishRead;
    jest.spyOn(database, 'getMany').mockImplementationOnce(() => new Promise(resolve => (finishRead = resolve)));
    const slowRead = records.get('count');

    await setRecord(records, 'count', 1);
    finishRead({});
    await slowRead;

    expect(await records.get('count')).toBe(1);
});

test('closing finishes the queued transactions', async () => {
    const { records, openRecords } = createFixture();
    setRecord(records, 'draft', 'unsent');

    await records.close();

    expect(await openRecords().get('draft')).toBe('unsent');
});

test('a closed store reads nothing', async () => {
    const { records } = createFixture();
    await setRecord(records, 'draft', 'unsent');

    await records.close();

    await expect(records.get('draft')).rejects.toThrow('closed');
});

test('a transaction after the lock fails with a code that has its own text', async () => {
    const { records } = createFixture();

    await records.close();

    await expect(setRecord(records, 'draft', 'unsent')).rejects.toMatchObject({ code: 'store_closed' });
});

test('a store from a later schema version is refused', async () => {
    const { records } = createFixture();
    await setRecord(records, 'schema-version', SCHEMA_VERSION + 1);

    await expect(checkSchemaVersion(records)).rejects.toMatchObject({ code: 'store_too_new' });
});
