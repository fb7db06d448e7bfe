import pLimit from 'p-limit';

import { createApi } from '../api/createApi';
import { createMessenger } from '../createMessenger';
import { INITIAL_SESSION_STATE } from './sessionState';

/**
 * The phase of the app, and the messenger that exists while it is unlocked.
 *
 * Transitions run one at a time, apart from `lock`, which acts at once. A transition that opens or erases a database
 * therefore first waits for `stopMessenger`.
 * Events: 'sessionChanged' (state), 'messengerStarted' (messenger), 'messengerStopped'.
 */
export function createSession({ adapters, secrets, events, foreground, attachmentImporter }) {
    const { clock, crypto, network } = adapters;
    const runTransition = pLimit(1);
    let state = INITIAL_SESSION_STATE;
    let namespace = null;
    let messenger = null;
    let messengerStopPromise = Promise.resolve();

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
        await messengerStopPromise;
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
        try {
            await newMessenger.start();
        } catch (error) {
            await newMessenger.stop();
            throw error;
        }
        if (foreground.hasUserLeft()) {
            publishState({ ...statePatch, phase: 'locked', lockCount: state.lockCount + 1 });
            await newMessenger.stop();
            return;
        }
        messenger = newMessenger;
        publishState({ ...statePatch, phase: 'unlocked' });
        events.emit('messengerStarted', newMessenger);
    }

    /** Takes the messenger from the views at once. Resolves when it has stopped, also if an earlier call stopped it. */
    function stopMessenger(statePatch) {
        const oldMessenger = messenger;
        messenger = null;
        publishState(statePatch);
        if (oldMessenger) {
            events.emit('messengerStopped');
            // Views save their drafts as they unmount, which needs the storage key.
            messengerStopPromise = clock.yieldToEventLoop().then(oldMessenger.stop);
        }
        return messengerStopPromise;
    }

    async function clearSession(signOutReason) {
        const oldNamespace = namespace;
        await secrets.clearCurrentNamespace();
        await secrets.remove(oldNamespace, 'token');
        namespace = null;
        await stopMessenger({ ...INITIAL_SESSION_STATE, phase: 'signedOut', signOutReason });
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
                await stopMessenger({ phase: 'locked' });
            }
            await secrets.save(newNamespace, items);
            await secrets.setCurrentNamespace(newNamespace);
            namespace = newNamespace;
            const statePatch = { ...items.profile, isOnboarding: true, signOutReason: null };
            try {
                await startMessenger(statePatch);
            } catch (error) {
                await stopMessenger({ ...statePatch, phase: 'locked' });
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
        if (messenger) {
            stopMessenger({ phase: 'locked', lockCount: state.lockCount + 1 });
        }
        return runTransition(() => messengerStopPromise);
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
