import { AppError, isTransientError } from '~/global/errors';

import { createPushReceiver } from './pushReceiver';
import { createPushSubscription } from './pushSubscription';

// Background upkeep has no screen to report to. It is idempotent and runs again at the next connection or launch.
const ignoreError = () => {};

/**
 * The user's side of notifications: the toggle, the permission and presses.
 * Event: 'notificationPressed', after which `takePressedConversationId` has a value.
 */
export function createNotifications({ adapters, settings, events, runSystemDialog }) {
    const { notifications } = adapters;
    const subscription = createPushSubscription(adapters);
    const receiver = createPushReceiver(adapters);
    let pressedConversationId = null;
    let unsubscribeFromPresses = null;

    const isEnabled = () => settings.get().notificationChoice === 'on';

    /** With no connection, the choice is saved and reaches the server at the next one. */
    async function saveChoice(messenger, notificationChoice) {
        await settings.update({ notificationChoice });
        try {
            await applyChoice(messenger);
        } catch (error) {
            if (!isTransientError(error)) {
                throw error;
            }
        }
    }

    function applyChoice(messenger) {
        return isEnabled() ? subscription.subscribe(messenger) : subscription.unsubscribe(messenger);
    }

    async function enable(messenger) {
        if (!(await runSystemDialog(notifications.requestPermission))) {
            throw new AppError('notification_permission_denied');
        }
        await saveChoice(messenger, 'on');
    }

    async function getDeviceStatus() {
        return {
            hasPermission: await notifications.hasPermission(),
            isBatteryRestricted: await notifications.isBatteryRestricted(),
        };
    }

    /** Sends a push through the server and the push socket, as a message would. */
    async function sendTest(messenger) {
        await subscription.subscribe(messenger);
        await messenger.api.sendTestPush();
        await receiver.checkOnce();
    }

    function handleMessengerStarted(messenger) {
        const muteStates = new Map();
        messenger.events.on('conversationChanged', conversation => {
            if (muteStates.get(conversation.id) !== conversation.isMuted) {
                muteStates.set(conversation.id, conversation.isMuted);
                subscription.updateMuteState(conversation).catch(() => muteStates.delete(conversation.id));
            }
        });
        messenger.events.on('connectionChanged', state => {
            if (state === 'online') {
                applyChoice(messenger).catch(ignoreError);
            }
        });
    }

    function handleSessionChanged({ phase }) {
        if (phase === 'signedOut') {
            pressedConversationId = null;
            subscription.discard().catch(ignoreError);
            settings.update({ notificationChoice: 'unasked' }).catch(ignoreError);
        }
    }

    function handlePress(conversationId) {
        pressedConversationId = conversationId;
        events.emit('notificationPressed');
    }

    /** Returns the conversation of the last pressed notification once. It waits here while the app is locked. */
    function takePressedConversationId() {
        const conversationId = pressedConversationId;
        pressedConversationId = null;
        return conversationId;
    }

    function stop() {
        events.off('messengerStarted', handleMessengerStarted);
        events.off('sessionChanged', handleSessionChanged);
        unsubscribeFromPresses?.();
    }

    function start() {
        stop();
        events.on('messengerStarted', handleMessengerStarted);
        events.on('sessionChanged', handleSessionChanged);
        unsubscribeFromPresses = notifications.subscribeToPresses(handlePress);
    }

    return {
        start,
        stop,
        enable,
        disable: messenger => saveChoice(messenger, 'off'),
        getDeviceStatus,
        sendTest,
        takePressedConversationId,
        clearConversation: conversationId => notifications.cancel(conversationId).catch(ignoreError),
    };
}
