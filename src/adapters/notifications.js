import { Linking, Platform } from 'react-native';
import notifee, {
    AndroidCategory,
    AndroidForegroundServiceType,
    AndroidGroupAlertBehavior,
    AndroidImportance,
    AuthorizationStatus,
    EventType,
} from '@notifee/react-native';

const MESSAGE_CHANNEL = { id: 'messages', name: 'Messages', importance: AndroidImportance.HIGH, sound: 'default' };
const SERVICE_CHANNEL = {
    id: 'service',
    name: 'Background connection',
    importance: AndroidImportance.MIN,
    badge: false,
};

// Without a press action, pressing an Android notification does not open the app.
const ANDROID_DEFAULTS = { smallIcon: 'notification_icon', pressAction: { id: 'default' } };

const getSummaryId = conversationId => `${conversationId}/summary`;
const isAuthorized = settings => settings.authorizationStatus >= AuthorizationStatus.AUTHORIZED;

/** A later push replaces its conversation's notification and alerts again, since Android shows only 50 per app. */
async function display({ conversationId, title, body }) {
    const notification = { title, ...(body && { body }), data: { conversationId } };
    const android = {
        ...ANDROID_DEFAULTS,
        channelId: MESSAGE_CHANNEL.id,
        category: AndroidCategory.MESSAGE,
        groupId: conversationId,
        groupAlertBehavior: AndroidGroupAlertBehavior.CHILDREN,
        showTimestamp: true,
    };
    if (Platform.OS === 'android') {
        await notifee.createChannel(MESSAGE_CHANNEL);
        await notifee.displayNotification({
            ...notification,
            id: getSummaryId(conversationId),
            android: { ...android, groupSummary: true },
        });
    }
    await notifee.displayNotification({
        ...notification,
        id: conversationId,
        android,
        ios: { threadId: conversationId, sound: 'default' },
    });
}

async function hasPermission() {
    return (
        isAuthorized(await notifee.getNotificationSettings()) && !(await notifee.isChannelBlocked(MESSAGE_CHANNEL.id))
    );
}

function createPressSource() {
    let pressListener = null;
    let missedConversationId = null;

    function reportPress(notification) {
        const conversationId = notification?.data?.conversationId;
        if (conversationId && pressListener) {
            pressListener(conversationId);
        } else if (conversationId) {
            missedConversationId = conversationId;
        }
    }

    async function handleEvent({ type, detail }) {
        if (type !== EventType.PRESS) {
            return;
        }
        reportPress(detail.notification);
        if (Platform.OS === 'android') {
            // notifee keeps every press as the initial notification until it is read, also for a later activity.
            await notifee.getInitialNotification();
        }
    }

    // A press can start the app, so both handlers exist before any screen does.
    notifee.onBackgroundEvent(handleEvent);
    notifee.onForegroundEvent(handleEvent);

    return function subscribeToPresses(listener) {
        pressListener = listener;
        if (missedConversationId) {
            listener(missedConversationId);
            missedConversationId = null;
        } else if (Platform.OS === 'android') {
            notifee.getInitialNotification().then(initial => reportPress(initial?.notification));
        }
        return () => {
            pressListener = null;
        };
    };
}

function createForegroundService() {
    let controller = null;

    /** `runTask(signal)` runs while the service does, and the service stops when it settles. */
    function registerService(runTask) {
        notifee.registerForegroundService(async () => {
            controller?.abort();
            const taskController = new AbortController();
            controller = taskController;
            try {
                await runTask(taskController.signal);
            } finally {
                if (controller === taskController) {
                    await stopService();
                }
            }
        });
    }

    async function startService() {
        await notifee.createChannel(SERVICE_CHANNEL);
        await notifee.displayNotification({
            id: 'service',
            title: 'Ready for new messages',
            android: {
                ...ANDROID_DEFAULTS,
                channelId: SERVICE_CHANNEL.id,
                asForegroundService: true,
                foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_SPECIAL_USE],
                ongoing: true,
                autoCancel: false,
            },
        });
    }

    async function stopService() {
        controller?.abort();
        controller = null;
        await notifee.stopForegroundService();
    }

    return { registerService, startService, stopService, isServiceRunning: () => controller !== null };
}

export function createNotifications() {
    return {
        ...createForegroundService(),
        subscribeToPresses: createPressSource(),
        display,
        cancel: conversationId => notifee.cancelDisplayedNotifications([conversationId, getSummaryId(conversationId)]),
        cancelAll: () => notifee.cancelDisplayedNotifications(),
        hasPermission,
        requestPermission: async () => isAuthorized(await notifee.requestPermission()),
        openSettings: () => (Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings()),
        isBatteryRestricted: () => notifee.isBatteryOptimizationEnabled(),
        openBatterySettings: () => notifee.openBatteryOptimizationSettings(),
    };
}
