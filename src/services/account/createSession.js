import pLimit from 'p-limit';

import { createApi } from '../api/createApi';
import { createMessenger } from '../createMessenger';
import { INITIAL_SESSION_STATE } from './sessionState';

/**
 * The phase of the app, and the messenger that exists while it is unlocked.
 *
 * Transitions run one at a time, so two messengers never share a database. Only `lock` publishes its phase at once.
 * Events: 'sessionChanged' (state), 'messengerStarted' (messenger), 'messengerStopped'.
 */
export function createSession({ adapters, secrets, events, foreground, attachmentImporter }) {
    const { clock, crypto, network } = adapters;
    const runTransition = pLimit(1);
    let state = INITIAL_SESSION_STATE;
    let namespace = null;
    let messenger = null;

    function publishState(patch) {
        state = { ...state, ...patch };
        events.emit('sessionChanged', state);
    }

    async function loadIdentity() {
        const [profile, keys, token] = await Promise.all(
            ['profile', 'keys', 'token'].map(itemName => secrets.get(namespace, itemName)),
        );
        return {
            ...profile,
            deviceKeyId: keys.deviceKeyId,
            publicKey: crypto.decodeBase64(keys.publicKey),
            privateKey: crypto.decodeBase64(keys.privateKey),
            storageKey: crypto.decodeBase64(keys.storageKey),
            token,
            databaseName: namespace,
        };
    }

    async function startMessenger(statePatch) {
        const identity = await loadIdentity();
        const { serverUrl, token } = identity;
        const onUnauthorized = reason => handleUnauthorized(token, reason);
        const newMessenger = await createMessenger({
            adapters,
            api: createApi({ serverUrl, token, httpAdapter: network.httpAdapter, onUnauthorized }),
            identity,
            attachmentImporter,
            runSystemDialog: foreground.runSystemDialog,
            onUnauthorized,
        });
        if (foreground.hasUserLeft()) {
            publishState({ ...statePatch, phase: 'locked' });
            await newMessenger.stop();
            return;
        }
        messenger = newMessenger;
        publishState({ ...statePatch, phase: 'unlocked' });
        events.emit('messengerStarted', newMessenger);
        await newMessenger.start();
    }

    /** Takes the messenger from the views at once, and returns the function that stops it. */
    function detachMessenger(statePatch) {
        const oldMessenger = messenger;
        messenger = null;
        publishState(statePatch);
        if (!oldMessenger) {
            return async () => {};
        }
        events.emit('messengerStopped');
        return async () => {
            // Views save their drafts as they unmount, which needs the storage key.
            await clock.yieldToEventLoop();
            await oldMessenger.stop();
        };
    }

    async function clearSession(signOutReason) {
        const oldNamespace = namespace;
        await secrets.clearCurrentNamespace();
        await secrets.remove(oldNamespace, 'token');
        namespace = null;
        await detachMessenger({ ...INITIAL_SESSION_STATE, phase: 'signedOut', signOutReason })();
    }

    /** A refusal can arrive late, after `token` has been replaced by a new sign-in. */
    function handleUnauthorized(token, reason) {
        runTransition(async () => {
            if (namespace !== null && (await secrets.get(namespace, 'token')) === token) {
                await clearSession(reason === 'revoked' ? 'revoked' : 'unauthorized');
            }
        }).catch(lock);
    }

    function restore() {
        return runTransition(async () => {
            namespace = await secrets.getCurrentNamespace();
            const profile = namespace && (await secrets.get(namespace, 'profile'));
            publishState(profile ? { ...profile, phase: 'locked' } : { phase: 'signedOut' });
        });
    }

    /** Saves the `items` of a successful sign-up or sign-in, makes that account the current one and unlocks it. */
    function begin(newNamespace, items) {
        return runTransition(async () => {
            // The app can be unlocked by other means while a sign-in waits for the server.
            if (messenger) {
                await detachMessenger({ phase: 'locked' })();
            }
            await secrets.save(newNamespace, items);
            await secrets.setCurrentNamespace(newNamespace);
            namespace = newNamespace;
            const statePatch = { ...items.profile, isOnboarding: true, signOutReason: null };
            try {
                await startMessenger(statePatch);
            } catch (error) {
                await detachMessenger({ ...statePatch, phase: 'locked' })();
                throw error;
            }
        });
    }

    /**
     * Signs out on this device. Both callbacks are part of the transition, so the 401 that `prepare` may cause is
     * ignored, and no sign-in can start before `cleanUp` has finished. If `prepare` fails, nothing changes.
     */
    function end({ prepare, cleanUp }) {
        return runTransition(async () => {
            const oldNamespace = namespace;
            if (oldNamespace === null) {
                return;
            }
            await prepare?.();
            await clearSession(null);
            await cleanUp?.(oldNamespace);
        });
    }

    function unlock() {
        return runTransition(async () => {
            if (state.phase === 'locked') {
                await startMessenger({});
            }
        });
    }

    /** Resolves when the messenger has stopped, also if an earlier call began to stop it. */
    function lock() {
        return runTransition(messenger ? detachMessenger({ phase: 'locked' }) : () => {});
    }

    return {
        runTransition,
        restore,
        begin,
        end,
        unlock,
        lock,
        finishOnboarding: () => publishState({ isOnboarding: false }),
        getState: () => state,
        getNamespace: () => namespace,
        getMessenger: () => messenger,
    };
}
