import { AppState, Platform, Share } from 'react-native';
import * as Linking from 'expo-linking';

import { createLinking } from '../linking';

jest.mock('expo-linking', () => ({ addEventListener: jest.fn() }));

test('a subscriber receives the URL of a link event', () => {
    const listener = jest.fn();
    createLinking().subscribe(listener);

    const [eventName, handleEvent] = Linking.addEventListener.mock.lastCall;
    handleEvent({ url: 'tacet://invite' });

    expect(eventName).toBe('url');
    expect(listener).toHaveBeenCalledWith('tacet://invite');
});

describe('sharing text', () => {
    let addAppStateListener;
    beforeEach(() => {
        jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
        addAppStateListener = jest.spyOn(AppState, 'addEventListener').mockReturnValue({ remove() {} });
    });

    const setAppState = state => addAppStateListener.mock.lastCall[1](state);

    test('uses `message`, the field that both platforms send', async () => {
        const sharing = createLinking().shareText('tacet://invite');
        setAppState('active');
        await sharing;

        expect(Share.share).toHaveBeenCalledWith({ message: 'tacet://invite' });
    });

    test('lasts through the background state on Android only', async () => {
        const onClosed = jest.fn();
        createLinking().shareText('tacet://invite').then(onClosed);

        setAppState('background');
        await new Promise(setImmediate);

        expect(onClosed).toHaveBeenCalledTimes(Platform.OS === 'android' ? 0 : 1);
    });
});
