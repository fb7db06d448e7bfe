import { createNodeAdapters } from '../../../../dev/testing/nodeAdapters';
import { generateRoomKey, openRoomName, sealRoomName } from '../roomName';

const { crypto } = createNodeAdapters();
const roomKey = generateRoomKey(crypto);

const sealAndOpen = name => openRoomName(crypto, roomKey, sealRoomName(crypto, roomKey, name));

test('opens the name that it sealed', () => {
    expect(sealAndOpen('Café 📚')).toBe('Café 📚');
});

test.each([
    ['another room’s key', generateRoomKey(crypto)],
    ['a malformed key', 'AAAA'],
])('gives null for %s', (_description, otherKey) => {
    expect(openRoomName(crypto, otherKey, sealRoomName(crypto, roomKey, 'Books'))).toBeNull();
});

test('the ciphertext does not reveal the length of a short name', () => {
    expect(sealRoomName(crypto, roomKey, 'A')).toHaveLength(sealRoomName(crypto, roomKey, 'A'.repeat(40)).length);
});

test('removes bidi controls that another client left in', () => {
    expect(sealAndOpen('Bo\u202eoks')).toBe('Books');
});

test('shortens a name that another client left too long', () => {
    expect(sealAndOpen('A'.repeat(500))).toHaveLength(40);
});
