import { AppState } from 'react-native';

import { createAppState } from '../appState';

test.each([
    ['active', 'active'],
    ['background', 'background'],
    ['inactive', 'inactive'],
    ['unknown', 'inactive'],
])('the native state %s is reported as %s', (nativeState, expected) => {
    const listener = jest.fn();
    createAppState().subscribe(listener);

    AppState.addEventListener.mock.lastCall[1](nativeState);

    expect(listener).toHaveBeenCalledWith(expected);
});

test('unsubscribing removes the native listener', () => {
    const remove = jest.fn();
    AppState.addEventListener.mockReturnValueOnce({ remove });

    createAppState().subscribe(jest.fn())();

    expect(remove).toHaveBeenCalled();
});
