import { findNewKeys, findRevokedKeys, getTrustForNewKey, isVerified } from '../pinning';

const createKey = (id, fields) => ({ id, publicKey: `public ${id}`, isActive: true, trust: 'pinned', ...fields });
const createDeviceKey = (id, fields) => ({ id, public_key: `public ${id}`, revoked: false, ...fields });
const createContact = (...keys) => ({ keys, wasScanned: keys.some(key => key.trust === 'scanned') });
const createProfile = (...deviceKeys) => ({ device_keys: deviceKeys });

test('a pinned key is not new', () => {
    expect(findNewKeys(createContact(createKey('a')), createProfile(createDeviceKey('a')), [])).toEqual([]);
});

test('another public key under a pinned ID is a new key', () => {
    const profile = createProfile(createDeviceKey('a', { public_key: 'substitute' }));

    expect(findNewKeys(createContact(createKey('a')), profile, [])).toHaveLength(1);
});

test('a revoked key that returns is a new key', () => {
    const contact = createContact(createKey('a', { isActive: false }));

    expect(findNewKeys(contact, createProfile(createDeviceKey('a')), [])).toHaveLength(1);
});

test('an unknown revoked key is new only when an envelope came from it', () => {
    const profile = createProfile(createDeviceKey('a', { revoked: true }), createDeviceKey('b', { revoked: true }));

    expect(findNewKeys(createContact(), profile, ['b'])).toMatchObject([{ id: 'b' }]);
});

test('a key that the profile omits counts as revoked', () => {
    const contact = createContact(createKey('a'), createKey('b'));

    expect(findRevokedKeys(contact, createProfile(createDeviceKey('b')))).toMatchObject([{ id: 'a' }]);
});

test.each([
    [['scanned'], true],
    [['scanned', 'accepted'], true],
    [['scanned', 'pinned'], false],
    [['scanned', 'pending'], false],
    [[], false],
])('active keys with trust %j make isVerified %s', (trustLevels, expectedResult) => {
    const keys = trustLevels.map((trust, index) => createKey(String(index), { trust }));

    expect(isVerified(createContact(...keys))).toBe(expectedResult);
});

test('the new key of an unverified contact is trusted on first use', () => {
    expect(getTrustForNewKey(createContact(createKey('a')))).toBe('pinned');
});

test('revoking a verified contact’s keys first does not let a new key skip approval', () => {
    expect(getTrustForNewKey(createContact(createKey('a', { trust: 'scanned', isActive: false })))).toBe('pending');
});
