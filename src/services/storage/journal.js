import { splitIntoChunks } from '../scheduling/timeSlicer';

// AsyncStorage's `setMany` binds one SQL variable per entry, and SQLite allows 999 before Android 12.
const MAX_ENTRIES_PER_WRITE = 999;

// Android cannot read a row of over 2 MB.
const MAX_PART_CHARACTERS = 500_000;

// A record's stored name has 24 characters, so it cannot equal one of these.
const PART_COUNT_NAME = 'journal';
const listPartNames = partCount => Array.from({ length: partCount }, (_, index) => `journal/${index}`);

/** @typedef {{values: Object<string, string>, partCount: number}} Journal */

/** Resolves to the stored `Journal`, or to null. */
async function readJournal(database) {
    const partCount = Number((await database.getMany([PART_COUNT_NAME]))[PART_COUNT_NAME] ?? 0);
    if (partCount === 0) {
        return null;
    }
    const partNames = listPartNames(partCount);
    const parts = await database.getMany(partNames);
    return { values: JSON.parse(partNames.map(name => parts[name]).join('')), partCount };
}

/** Returns the rows that hold the JSON of `values`, and the number of parts among them. */
function encodeJournal(values) {
    const json = JSON.stringify(values);
    const partCount = Math.ceil(json.length / MAX_PART_CHARACTERS);
    const parts = listPartNames(partCount).map((name, index) => [
        name,
        json.slice(index * MAX_PART_CHARACTERS, (index + 1) * MAX_PART_CHARACTERS),
    ]);
    return { rows: { ...Object.fromEntries(parts), [PART_COUNT_NAME]: String(partCount) }, partCount };
}

/**
 * Wraps `database` so that `setMany` is atomic for any number of entries. A write that is too large for one call
 * commits as a journal, which is then copied to the entries' own rows and removed. Writes must not overlap.
 */
export async function openJournaledDatabase(database) {
    let journal = await readJournal(database);

    async function applyJournal() {
        if (journal === null) {
            return;
        }
        for (const chunk of splitIntoChunks(Object.entries(journal.values), MAX_ENTRIES_PER_WRITE)) {
            await database.setMany(Object.fromEntries(chunk));
        }
        await database.removeMany([PART_COUNT_NAME, ...listPartNames(journal.partCount)]);
        journal = null;
    }

    async function getMany(names) {
        const journalValues = journal?.values;
        const values = await database.getMany(names);
        return journalValues
            ? Object.fromEntries(names.map(name => [name, journalValues[name] ?? values[name]]))
            : values;
    }

    async function setMany(values) {
        // A journal that outlived this write would undo it when applied.
        await applyJournal();
        if (Object.keys(values).length <= MAX_ENTRIES_PER_WRITE) {
            await database.setMany(values);
            return;
        }
        const { rows, partCount } = encodeJournal(values);
        // If the write rejects, the next one removes whatever it may have stored.
        journal = { values: {}, partCount };
        await database.setMany(rows);
        journal = { values, partCount };
        // The write has committed. If this fails, reads use the journal and the next write applies it.
        await applyJournal().catch(() => {});
    }

    return { getMany, setMany, removeMany: names => database.removeMany(names) };
}
