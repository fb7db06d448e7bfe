import { AppError } from '~/global/errors';

import { createFakeClock } from '../../../../dev/testing/fakeClock';
import { createNodeAdapters } from '../../../../dev/testing/nodeAdapters';
import { createSecrets } from '../../account/createSecrets';
import { createLockout } from '../createLockout';

const NAMESPACE = 'account-test';

let secrets;
let clock;
let lockout;

function restartDevice() {
    clock = createFakeClock();
    lockout = createLockout({ secrets, clock });
}

const rejectAttempt = code =>
    lockout.runAttempt(NAMESPACE, () => Promise.reject(new AppError(code))).catch(error => error.code);
const failAttempts = count => Promise.all(Array.from({ length: count }, () => rejectAttempt('password_incorrect')));
const getRemainingMs = async () => (await lockout.refresh(NAMESPACE)).remainingMs;

beforeEach(() => {
    secrets = createSecrets(createNodeAdapters());
    restartDevice();
});

test('four wrong passwords cause no delay', async () => {
    await failAttempts(4);

    expect(await lockout.refresh(NAMESPACE)).toEqual({ remainingMs: 0, remainingAttemptCount: 1 });
});

test('the delay starts at 30 seconds and doubles up to 15 minutes', async () => {
    await failAttempts(4);
    const delaysInSeconds = [];

    for (let index = 0; index < 7; index += 1) {
        await failAttempts(1);
        const delayMs = await getRemainingMs();
        delaysInSeconds.push(delayMs / 1000);
        await clock.advance(delayMs);
    }

    expect(delaysInSeconds).toEqual([30, 60, 120, 240, 480, 900, 900]);
});

test('parallel attempts get only five checks', async () => {
    const errorCodes = await failAttempts(20);

    expect(errorCodes.filter(code => code === 'password_incorrect')).toHaveLength(5);
});

test('a change of the wall clock does not shorten the delay', async () => {
    await failAttempts(5);

    clock.setWallTime(clock.now() + 86_400_000);

    expect(await getRemainingMs()).toBe(30_000);
});

test('a restart continues from the saved progress', async () => {
    await failAttempts(5);
    await clock.advance(20_000);
    await lockout.refresh(NAMESPACE);

    restartDevice();

    expect(await getRemainingMs()).toBe(10_000);
});

test('an attempt counts when the app is killed during the check', async () => {
    await failAttempts(4);
    await new Promise(onCheckStarted => {
        lockout.runAttempt(NAMESPACE, () => new Promise(() => onCheckStarted()));
    });

    restartDevice();

    expect(await getRemainingMs()).toBe(30_000);
});

test('no password is checked when the attempt cannot be saved', async () => {
    jest.spyOn(secrets, 'set').mockRejectedValue(new Error('storage is full'));
    const checkPassword = jest.fn();

    await expect(lockout.runAttempt(NAMESPACE, checkPassword)).rejects.toThrow('storage is full');

    expect(checkPassword).not.toHaveBeenCalled();
});

test('a network failure is not a wrong password', async () => {
    await rejectAttempt('network_unreachable');

    expect((await lockout.refresh(NAMESPACE)).remainingAttemptCount).toBe(5);
});

test('the right password resets the count', async () => {
    await failAttempts(4);

    await lockout.runAttempt(NAMESPACE, async () => {});

    expect((await lockout.refresh(NAMESPACE)).remainingAttemptCount).toBe(5);
});

test('a success on another account does not reset the delay', async () => {
    await failAttempts(5);

    await lockout.runAttempt('account-other', async () => {});

    expect(await getRemainingMs()).toBe(30_000);
});
