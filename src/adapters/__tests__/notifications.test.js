import { Platform } from 'react-native';
import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native';

import { createNotifications } from '../notifications';

jest.mock('@notifee/react-native', () => ({
    ...require('@notifee/react-native/dist/types/Notification'),
    ...require('@notifee/react-native/dist/types/NotificationAndroid'),
    __esModule: true,
    default: require('@notifee/react-native/jest-mock').default,
}));

const validateNotification = require('@notifee/react-native/dist/validators/validateNotification').default;

const CONVERSATION_ID = '0f8fad5b-d9cb-469f-a165-70867728950e';
const PRESS_EVENT = { type: EventType.PRESS, detail: { notification: { data: { conversationId: CONVERSATION_ID } } } };

let notifications;
beforeEach(() => {
    jest.clearAllMocks();
    notifications = createNotifications();
});

const getDisplayedOptions = () => notifee.displayNotification.mock.calls.map(([options]) => options);

test('the conversation ID is the group key, with a summary on Android', async () => {
    await notifications.display({ conversationId: CONVERSATION_ID, title: 'New message' });

    const expected = {
        android: [
            { android: { groupId: CONVERSATION_ID, groupSummary: true } },
            { android: { groupId: CONVERSATION_ID } },
        ],
        ios: [{ ios: { threadId: CONVERSATION_ID } }],
    };
    expect(getDisplayedOptions().map(validateNotification)).toMatchObject(expected[Platform.OS]);
});

test('cancel removes everything that display showed', async () => {
    await notifications.display({ conversationId: CONVERSATION_ID, title: 'New message' });

    await notifications.cancel(CONVERSATION_ID);

    const displayedIds = getDisplayedOptions().map(options => options.id);
    expect(notifee.cancelDisplayedNotifications).toHaveBeenCalledWith(expect.arrayContaining(displayedIds));
});

test('the service has the specialUse type that the manifest declares', async () => {
    await notifications.startService();

    const [options] = getDisplayedOptions();
    expect(options.android).toMatchObject({ asForegroundService: true, foregroundServiceTypes: [0x40000000] });
    expect(() => validateNotification(options)).not.toThrow();
});

test('stopping the service aborts its task', async () => {
    notifications.registerService(signal => new Promise(resolve => signal.addEventListener('abort', resolve)));
    const task = notifee.registerForegroundService.mock.calls[0][0]();
    expect(notifications.isServiceRunning()).toBe(true);

    await notifications.stopService();
    await task;

    expect(notifications.isServiceRunning()).toBe(false);
});

test('a press before any listener exists is delivered to the first one', async () => {
    const listener = jest.fn();
    await notifee.onBackgroundEvent.mock.calls[0][0](PRESS_EVENT);

    notifications.subscribeToPresses(listener);

    expect(listener.mock.calls).toEqual([[CONVERSATION_ID]]);
});

test('a press is not repeated when the app is opened again in the same process', async () => {
    notifee.getInitialNotification.mockResolvedValue(null);
    const unsubscribe = notifications.subscribeToPresses(jest.fn());
    notifee.getInitialNotification.mockResolvedValueOnce(PRESS_EVENT.detail);
    await notifee.onBackgroundEvent.mock.calls[0][0](PRESS_EVENT);
    unsubscribe();
    const laterListener = jest.fn();

    notifications.subscribeToPresses(laterListener);
    await Promise.resolve();

    expect(laterListener).not.toHaveBeenCalled();
});

test('a blocked message channel counts as no permission', async () => {
    notifee.getNotificationSettings.mockResolvedValueOnce({ authorizationStatus: AuthorizationStatus.AUTHORIZED });
    notifee.isChannelBlocked.mockResolvedValueOnce(true);

    expect(await notifications.hasPermission()).toBe(false);
});
