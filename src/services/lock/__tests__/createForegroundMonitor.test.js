import { createFakeClock } from '../../../../dev/testing/fakeClock';
import { createNodeAdapters } from '../../../../dev/testing/nodeAdapters';
import { createForegroundMonitor, SYSTEM_DIALOG_TIMEOUT_MS } from '../createForegroundMonitor';

function startMonitor(platform = 'android') {
    const adapters = createNodeAdapters({ clock: createFakeClock(), config: { platform } });
    const monitor = createForegroundMonitor(adapters);
    const onLeave = jest.fn();
    monitor.start(onLeave);
    const openDialog = () => monitor.runSystemDialog(() => new Promise(() => adapters.appState.setState('background')));
    return { ...adapters, monitor, onLeave, openDialog };
}

test('the background state means that the user has left', () => {
    const { appState, onLeave } = startMonitor();

    appState.setState('background');

    expect(onLeave).toHaveBeenCalledTimes(1);
});

test('the inactive state does not', () => {
    const { appState, onLeave } = startMonitor('ios');

    appState.setState('inactive');

    expect(onLeave).not.toHaveBeenCalled();
});

test('on Android, a dialog that ends within the timeout is not leaving', async () => {
    const { appState, clock, onLeave, openDialog } = startMonitor();
    openDialog();

    await clock.advance(SYSTEM_DIALOG_TIMEOUT_MS - 1);
    appState.setState('active');
    await clock.advance(SYSTEM_DIALOG_TIMEOUT_MS);

    expect(onLeave).not.toHaveBeenCalled();
});

test('on Android, a result that precedes the active state is still part of the dialog', async () => {
    const { appState, monitor } = startMonitor();

    await monitor.runSystemDialog(async () => appState.setState('background'));

    expect(monitor.hasUserLeft()).toBe(false);
});

test('on Android, a dialog that exceeds the timeout is leaving', async () => {
    const { clock, onLeave, openDialog } = startMonitor();
    openDialog();

    await clock.advance(SYSTEM_DIALOG_TIMEOUT_MS);

    expect(onLeave).toHaveBeenCalled();
});

test('a timeout that passed while timers were paused is noticed on return', () => {
    const { appState, clock, onLeave, openDialog } = startMonitor();
    openDialog();

    clock.setWallTime(clock.now() + SYSTEM_DIALOG_TIMEOUT_MS);
    appState.setState('active');

    expect(onLeave).toHaveBeenCalled();
});

test('a dialog that failed no longer defers the lock', async () => {
    const { appState, monitor, onLeave } = startMonitor();
    await expect(monitor.runSystemDialog(() => Promise.reject(new Error('no picker')))).rejects.toThrow('no picker');

    appState.setState('background');

    expect(onLeave).toHaveBeenCalled();
});

test('on iOS, the background state is leaving even while a dialog is open', () => {
    const { onLeave, openDialog } = startMonitor('ios');

    openDialog();

    expect(onLeave).toHaveBeenCalled();
});
