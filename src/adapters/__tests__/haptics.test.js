import * as Haptics from 'expo-haptics';

import { createHaptics } from '../haptics';

jest.mock('expo-haptics', () => ({
    ...jest.requireActual('expo-haptics'),
    impactAsync: jest.fn(async () => {}),
    notificationAsync: jest.fn(async () => {}),
}));

test.each([
    ['send', 'impactAsync', 'light'],
    ['longPress', 'impactAsync', 'medium'],
    ['scan', 'notificationAsync', 'success'],
    ['error', 'notificationAsync', 'error'],
])('%s calls %s with %s', (name, functionName, style) => {
    createHaptics().play(name);

    expect(Haptics[functionName]).toHaveBeenLastCalledWith(style);
});
