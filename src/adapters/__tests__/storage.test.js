import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import { createKeyValueStorage } from '../keyValueStorage';
import { createSecureStorage } from '../secureStorage';

jest.mock('@react-native-async-storage/async-storage', () => ({ createAsyncStorage: jest.fn() }));
jest.mock('expo-secure-store', () => ({ WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'thisDeviceOnly', setItemAsync: jest.fn() }));

test('a secret is stored for this device only', async () => {
    await createSecureStorage().set('name', 'value');

    expect(SecureStore.setItemAsync).toHaveBeenCalledWith('name', 'value', { keychainAccessible: 'thisDeviceOnly' });
});

test('all entries reach the named database in one setMany', async () => {
    const setMany = jest.fn();
    createAsyncStorage.mockReturnValue({ setMany });

    await createKeyValueStorage().open('records').setMany({ first: '1', second: '2' });

    expect(createAsyncStorage).toHaveBeenCalledWith('records');
    expect(setMany.mock.calls).toEqual([[{ first: '1', second: '2' }]]);
});

describe('more names than SQLite binds before Android 12', () => {
    const names = Array.from({ length: 2000 }, (_, index) => `name-${index}`);
    const getBatchLengths = method => method.mock.calls.map(([batch]) => batch.length);

    test('are read in batches and merged', async () => {
        const getMany = jest.fn(async batch => Object.fromEntries(batch.map(name => [name, null])));
        createAsyncStorage.mockReturnValue({ getMany });

        const values = await createKeyValueStorage().open('records').getMany(names);

        expect(getBatchLengths(getMany)).toEqual([999, 999, 2]);
        expect(Object.keys(values)).toEqual(names);
    });

    test('are removed in batches', async () => {
        const removeMany = jest.fn();
        createAsyncStorage.mockReturnValue({ removeMany });

        await createKeyValueStorage().open('records').removeMany(names);

        expect(getBatchLengths(removeMany)).toEqual([999, 999, 2]);
    });
});
