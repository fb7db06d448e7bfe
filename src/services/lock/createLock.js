import { AppError } from '~/global/errors';
import { normalizePassword } from '~/global/validation';

import { verifyPassword } from './passwordVerifier';

/** Locks the app when the user leaves, and unlocks it with the password or biometrics. It needs no network. */
export function createLock({ adapters, secrets, session, lockout, foreground }) {
    const { appState, biometrics, crypto } = adapters;
    let hasPromptedSinceReturn = false;

    function start() {
        return foreground.start(() => {
            hasPromptedSinceReturn = false;
            session.lock();
        });
    }

    const refreshLockout = () => lockout.refresh(session.getNamespace());

    /** @throws {AppError} `password_incorrect` or `locked_out`. */
    async function unlockWithPassword(password) {
        const namespace = session.getNamespace();
        await lockout.runAttempt(namespace, async () => {
            const verifier = await secrets.get(namespace, 'verifier');
            if (!(await verifyPassword(crypto, normalizePassword(password), verifier))) {
                throw new AppError('password_incorrect');
            }
        });
        await session.unlock();
    }

    /** @returns {Promise<{status: string, kind: string, isEnabled: boolean}>} The adapter's availability, and the flag. */
    async function getBiometrics() {
        const isEnabled = (await secrets.get(session.getNamespace(), 'isBiometricsEnabled')) === true;
        return { ...(await biometrics.getAvailability()), isEnabled };
    }

    /** @returns {Promise<boolean>} False if the user cancelled. */
    async function promptForBiometrics(promptMessage) {
        const result = await foreground.runSystemDialog(() => biometrics.authenticate({ promptMessage }));
        if (result === 'locked_out' || result === 'failed') {
            throw new AppError(`biometrics_${result}`);
        }
        return result === 'success';
    }

    /** Does nothing while biometrics are off or unavailable, or during a lockout. */
    async function unlockWithBiometrics() {
        hasPromptedSinceReturn = true;
        const { status, isEnabled } = await getBiometrics();
        const { remainingMs } = await refreshLockout();
        if (isEnabled && status === 'available' && remainingMs === 0 && (await promptForBiometrics('Unlock Tacet'))) {
            await lockout.reset(session.getNamespace());
            await session.unlock();
        }
    }

    /** True once per return to the app. The prompt itself changes the app state, and must not cause another. */
    function isPromptDue() {
        return !hasPromptedSinceReturn && appState.getState() === 'active';
    }

    /**
     * Turning biometrics on takes a successful prompt.
     *
     * @returns {Promise<boolean>} False if the user cancelled.
     */
    async function setBiometricsEnabled(isEnabled) {
        const namespace = session.getNamespace();
        if (isEnabled && !(await promptForBiometrics('Confirm it’s you'))) {
            return false;
        }
        await secrets.set(namespace, 'isBiometricsEnabled', isEnabled);
        return true;
    }

    return {
        start,
        refreshLockout,
        unlockWithPassword,
        unlockWithBiometrics,
        isPromptDue,
        getBiometrics,
        setBiometricsEnabled,
        runSystemDialog: foreground.runSystemDialog,
    };
}
