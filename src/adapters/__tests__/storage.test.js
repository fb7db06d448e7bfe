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
