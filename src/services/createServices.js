import EventEmitter from 'eventemitter3';

import { createAccountManagement } from './account/createAccountManagement';
import { createAuthentication } from './account/createAuthentication';
import { createLocalData } from './account/createLocalData';
import { createSecrets } from './account/createSecrets';
import { createServerAddress } from './account/createServerAddress';
import { createSession } from './account/createSession';
import { clearTemporaryFiles, createAttachmentImporter } from './attachments';
import { createForegroundMonitor } from './lock/createForegroundMonitor';
import { createLock } from './lock/createLock';
import { createLockout } from './lock/createLockout';
import { createNotifications } from './notifications/createNotifications';
import { createSettings } from './settings/createSettings';

/**
 * Builds the services that exist in every phase. The messenger, which holds the keys, exists only while unlocked.
 *
 * Events: 'settingsChanged' (settings), 'sessionChanged' (state), 'messengerStarted' (messenger), 'messengerStopped'.
 */
export function createServices(adapters) {
    const events = new EventEmitter();
    const settings = createSettings({ keyValueStorage: adapters.keyValueStorage, events });
    const secrets = createSecrets(adapters);
    const foreground = createForegroundMonitor(adapters);
    const lockout = createLockout({ secrets, clock: adapters.clock });
    const attachmentImporter = createAttachmentImporter({ adapters });
    const localData = createLocalData({ adapters, secrets, settings, attachmentImporter });
    const session = createSession({ adapters, secrets, events, foreground, attachmentImporter });
    const serverAddress = createServerAddress({ adapters, settings, session });
    const lock = createLock({ adapters, secrets, session, lockout, foreground });
    const notifications = createNotifications({ adapters, settings, events, runSystemDialog: lock.runSystemDialog });

    const account = {
        ...createAuthentication({ adapters, secrets, session, lockout, serverAddress }),
        ...createAccountManagement({ adapters, secrets, session, localData }),
        getServerUrl: serverAddress.getServerUrl,
        chooseServer: serverAddress.chooseServer,
        hasLocalData: () => session.runTransition(localData.hasAny),
        eraseLocalData: () => session.runTransition(localData.eraseAll),
        finishOnboarding: session.finishOnboarding,
        getState: session.getState,
    };

    let stopLock = null;

    /** Leaves the loading phase. It can be called again after a failure. */
    async function start() {
        // iOS also launches the app for background tasks, when the keychain may be locked.
        await foreground.waitForForeground();
        stopLock ??= lock.start();
        await settings.load();
        await Promise.all([
            adapters.screenPrivacy.enable(),
            clearTemporaryFiles(adapters),
            localData.eraseIfReinstalled(),
        ]);
        notifications.start();
        await session.restore();
    }

    async function stop() {
        stopLock?.();
        stopLock = null;
        notifications.stop();
        await session.lock();
    }

    return {
        adapters,
        events,
        settings,
        account,
        lock,
        notifications,
        getMessenger: session.getMessenger,
        start,
        stop,
    };
}
