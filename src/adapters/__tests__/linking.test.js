import { Share } from 'react-native';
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

test('text is shared as `message`, the field that both platforms send', async () => {
    jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.dismissedAction });

    await createLinking().shareText('tacet://invite');

    expect(Share.share).toHaveBeenCalledWith({ message: 'tacet://invite' });
});
