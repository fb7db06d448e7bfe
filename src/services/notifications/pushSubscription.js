import pLimit from 'p-limit';

import { createPushRegistrationStore } from './pushRegistration';

/** Keeps the server's push token, the stored registration and the background tasks in step. */
export function createPushSubscription(adapters) {
    const { notifications, backgroundTask, config } = adapters;
    const registrationStore = createPushRegistrationStore(adapters);
    const runSerially = pLimit(1);

    async function createRegistration({ api, conversations }) {
        const mutedConversations = (await conversations.loadAll()).filter(conversation => conversation.isMuted);
        return registrationStore.applyMuteStates(registrationStore.generate(api.serverUrl), mutedConversations);
    }

    /** Registers the token, which is idempotent, and starts listening. */
    async function subscribe(messenger) {
        const registration = (await registrationStore.read()) ?? (await createRegistration(messenger));
        await messenger.api.setPushToken({ token: registration.token, platform: config.platform });
        await registrationStore.write(registration);
        await backgroundTask.schedule();
        if (config.platform === 'android') {
            await notifications.startService();
        }
    }

    async function stopListening() {
        await notifications.stopService();
        await backgroundTask.cancel();
        await notifications.cancelAll();
    }

    /** Stops listening at once. The registration stays until the server has deleted the token, so a retry finds it. */
    async function unsubscribe({ api }) {
        if (await registrationStore.read()) {
            await stopListening();
            await api.deletePushToken();
            await registrationStore.remove();
        }
    }

    /** For a session that has ended: the server deleted the token with it. */
    async function discard() {
        if (await registrationStore.read()) {
            await registrationStore.remove();
            await stopListening();
        }
    }

    async function updateMuteState(conversation) {
        const registration = await registrationStore.read();
        if (registration && registrationStore.isMuted(registration, conversation.id) !== conversation.isMuted) {
            await registrationStore.write(registrationStore.applyMuteStates(registration, [conversation]));
        }
    }

    return {
        subscribe: messenger => runSerially(subscribe, messenger),
        unsubscribe: messenger => runSerially(unsubscribe, messenger),
        discard: () => runSerially(discard),
        updateMuteState: conversation => runSerially(updateMuteState, conversation),
    };
}
