export const SYSTEM_DIALOG_TIMEOUT_MS = 60_000;

/**
 * Decides when the user has left the app. That is every `background` state, except on Android while a picker or a
 * dialog that the app opened is in front, for up to `SYSTEM_DIALOG_TIMEOUT_MS`.
 */
export function createForegroundMonitor({ appState, clock, config }) {
    let openDialogCount = 0;
    /** Set from the `background` state that a dialog caused until the next `active`, which follows its result. */
    let dialogPause = null;

    /** The monotonic clock stops while the phone sleeps, and the wall clock can be set back, so both are checked. */
    function hasDialogTimedOut() {
        const wallTimeMs = Math.abs(clock.now() - dialogPause.wallTime);
        const monotonicTimeMs = clock.getMonotonicTime() - dialogPause.monotonicTime;
        return Math.max(wallTimeMs, monotonicTimeMs) >= SYSTEM_DIALOG_TIMEOUT_MS;
    }

    function endDialogPause() {
        if (dialogPause) {
            clock.clearTimeout(dialogPause.timer);
            dialogPause = null;
        }
    }

    function hasUserLeft() {
        return dialogPause ? hasDialogTimedOut() : appState.getState() === 'background';
    }

    function handleBackground(onLeave) {
        if (openDialogCount === 0 || config.platform !== 'android') {
            endDialogPause();
            onLeave();
            return;
        }
        dialogPause ??= {
            wallTime: clock.now(),
            monotonicTime: clock.getMonotonicTime(),
            timer: clock.setTimeout(onLeave, SYSTEM_DIALOG_TIMEOUT_MS),
        };
    }

    /** Android pauses timers in the background, so the timeout may be noticed only here. */
    function handleActive(onLeave) {
        if (dialogPause && hasDialogTimedOut()) {
            onLeave();
        }
        endDialogPause();
    }

    /** Calls `onLeave` each time the user leaves, until the returned function is called. */
    function start(onLeave) {
        const unsubscribe = appState.subscribe(state => {
            if (state === 'background') {
                handleBackground(onLeave);
            } else if (state === 'active') {
                handleActive(onLeave);
            }
        });
        return () => {
            unsubscribe();
            endDialogPause();
        };
    }

    function waitForForeground() {
        return new Promise(resolve => {
            const unsubscribe = appState.subscribe(resolveIfForeground);
            resolveIfForeground(appState.getState());

            function resolveIfForeground(state) {
                if (state !== 'background') {
                    unsubscribe();
                    resolve();
                }
            }
        });
    }

    /** Wraps a call that opens a picker, a share sheet, a permission dialog or the biometric prompt. */
    async function runSystemDialog(openDialog) {
        openDialogCount += 1;
        try {
            return await openDialog();
        } finally {
            openDialogCount -= 1;
        }
    }

    return { start, hasUserLeft, waitForForeground, runSystemDialog };
}
