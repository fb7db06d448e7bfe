import { act, screen } from '@testing-library/react-native';

import { AppError } from '~/global/errors';

import { createFakeClock } from '../../../../dev/testing/fakeClock';
import { fillFields, pressControl } from '../../../../dev/testing/formActions';
import { createNodeAdapters } from '../../../../dev/testing/nodeAdapters';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import LockScreen from '../LockScreen';

const ENABLED_BIOMETRICS = { status: 'available', kind: 'fingerprint', isEnabled: true };

async function renderLock({ lockoutMs = 0, biometrics = ENABLED_BIOMETRICS, ...overrides } = {}) {
    const clock = createFakeClock();
    const lock = {
        getBiometrics: async () => biometrics,
        isPromptDue: () => false,
        unlockWithBiometrics: jest.fn(),
        unlockWithPassword: jest.fn(),
        refreshLockout: async () => ({
            remainingMs: Math.max(lockoutMs - clock.getMonotonicTime(), 0),
            remainingAttemptCount: 2,
        }),
        ...overrides,
    };
    const account = { signOut: jest.fn(async () => ({ isServerNotified: true })) };
    const result = renderScreen(LockScreen, {
        services: { adapters: createNodeAdapters({ clock }), account, lock },
        preloadedState: { session: { phase: 'locked' } },
    });
    await act(async () => {});
    return { ...result, account, clock, lock };
}

test('submits the password', async () => {
    const { lock } = await renderLock();

    await fillFields({ Password: 'violet anchor drum' });
    await pressControl('Unlock');

    expect(lock.unlockWithPassword).toHaveBeenCalledWith('violet anchor drum');
});

test('an empty password uses up no attempt', async () => {
    const { lock } = await renderLock();

    await pressControl('Unlock');

    expect(lock.unlockWithPassword).not.toHaveBeenCalled();
});

test('a wrong password warns of the coming delay', async () => {
    await renderLock({ unlockWithPassword: () => Promise.reject(new AppError('password_incorrect')) });

    await fillFields({ Password: 'wrong' });
    await pressControl('Unlock');

    expect(screen.getByText('Wrong password. 2 tries left before a wait.')).toBeOnTheScreen();
});

test('a lockout disables input and counts down', async () => {
    const { clock } = await renderLock({ lockoutMs: 30_000 });

    await act(() => clock.advance(1000));

    expect(screen.getByText('Try again in 0:29')).toBeOnTheScreen();
    expect(screen.getByLabelText('Password')).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Unlock' })).toBeDisabled();
});

test('input is enabled again when the lockout ends', async () => {
    const { clock } = await renderLock({ lockoutMs: 1000 });

    await act(() => clock.advance(1000));

    expect(screen.getByLabelText('Password')).toBeEnabled();
});

test('locked-out biometrics are explained', async () => {
    await renderLock({ unlockWithBiometrics: () => Promise.reject(new AppError('biometrics_locked_out')) });

    await pressControl('Use fingerprint');

    expect(await screen.findByText('Biometrics are paused after too many tries.')).toBeOnTheScreen();
});

test('Sign in is offered for a password that was changed elsewhere', async () => {
    const { navigationActions } = await renderLock();

    await pressControl('Can’t unlock?');
    await pressControl(/^Sign in/);

    expect(navigationActions).toMatchObject([{ name: 'SignIn' }]);
});

test('erasing waits for a confirmation', async () => {
    const { account } = await renderLock();
    await pressControl('Can’t unlock?');
    await pressControl(/^Erase and start over/);
    expect(account.signOut).not.toHaveBeenCalled();

    await pressControl('Erase');

    expect(account.signOut).toHaveBeenCalledWith({ shouldErase: true });
});
