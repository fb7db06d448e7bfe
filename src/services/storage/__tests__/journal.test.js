import { createNodeAdapters } from '../../../../dev/testing/nodeAdapters';
import { openJournaledDatabase } from '../journal';

const ANDROID_MAX_ROW_BYTES = 2 * 1024 * 1024;
const NAMES = Array.from({ length: 2500 }, (_, index) => `name-${index}`);

const createValues = value => Object.fromEntries(NAMES.map(name => [name, value]));

async function createFixture() {
    const database = createNodeAdapters().keyValueStorage.open('test');
    const reopen = () => openJournaledDatabase(database);
    const journaledDatabase = await reopen();
    await journaledDatabase.setMany(createValues('old'));
    return { database, journaledDatabase, reopen };
}

/** Lets `successCount` calls of `database.setMany` through, and rejects the later ones. Returns the spy. */
function failWritesAfter(database, successCount) {
    const { setMany } = database;
    const spy = jest.spyOn(database, 'setMany').mockRejectedValue(new Error('disk full'));
    for (let index = 0; index < successCount; index += 1) {
        spy.mockImplementationOnce(setMany);
    }
    return spy;
}

test('a large write ends in its own rows, with no journal left', async () => {
    const { database } = await createFixture();

    expect(await database.getMany(await database.getAllKeys())).toEqual(createValues('old'));
});

test('a small write is one call of the database', async () => {
    const { database, journaledDatabase } = await createFixture();
    const setMany = jest.spyOn(database, 'setMany');

    await journaledDatabase.setMany({ first: '1', second: '2' });

    expect(setMany.mock.calls).toEqual([[{ first: '1', second: '2' }]]);
});

test('a large write whose journal cannot be stored changes nothing', async () => {
    const { database, journaledDatabase } = await createFixture();
    failWritesAfter(database, 0);

    await expect(journaledDatabase.setMany(createValues('new'))).rejects.toThrow('disk full');

    expect(await journaledDatabase.getMany(NAMES)).toEqual(createValues('old'));
});

test('a journal that was stored by a rejected write does not undo a later write', async () => {
    const { database, journaledDatabase, reopen } = await createFixture();
    const { setMany } = database;
    jest.spyOn(database, 'setMany').mockImplementationOnce(async rows => {
        await setMany(rows);
        throw new Error('read-back failed');
    });
    await expect(journaledDatabase.setMany(createValues('new'))).rejects.toThrow('read-back failed');

    await journaledDatabase.setMany({ 'name-0': 'later' });

    expect(await (await reopen()).getMany(['name-0', 'name-1'])).toEqual({ 'name-0': 'later', 'name-1': 'old' });
});

describe.each([1, 2, 3])('a large write that is interrupted after %i calls', successCount => {
    async function interruptWrite() {
        const fixture = await createFixture();
        const spy = failWritesAfter(fixture.database, successCount);
        await fixture.journaledDatabase.setMany(createValues('new'));
        spy.mockRestore();
        return fixture;
    }

    test('is read in full', async () => {
        const { journaledDatabase } = await interruptWrite();

        expect(await journaledDatabase.getMany(NAMES)).toEqual(createValues('new'));
    });

    test('is read in full after a restart', async () => {
        const { reopen } = await interruptWrite();

        expect(await (await reopen()).getMany(NAMES)).toEqual(createValues('new'));
    });

    test('does not undo a later write', async () => {
        const { reopen } = await interruptWrite();

        await (await reopen()).setMany({ [NAMES[0]]: 'newest' });

        expect(await (await reopen()).getMany(NAMES)).toEqual({ ...createValues('new'), [NAMES[0]]: 'newest' });
    });
});

test('a journal that exceeds Android’s row size is stored in smaller rows', async () => {
    const { database, journaledDatabase, reopen } = await createFixture();
    const values = createValues('x'.repeat(2000));
    failWritesAfter(database, 1);

    await journaledDatabase.setMany(values);

    const rows = Object.values(await database.getMany(await database.getAllKeys()));
    expect(Math.max(...rows.map(row => row.length))).toBeLessThan(ANDROID_MAX_ROW_BYTES);
    expect(await (await reopen()).getMany(NAMES)).toEqual(values);
});
