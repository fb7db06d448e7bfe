import { MAX_DEVICE_KEY_COUNT } from '../limits';
import { formatRetryDelay } from './general';

export default {
    username_unavailable: 'Username unavailable',
    server_address_invalid: 'Choose a server with an https:// address first.',
    invalid_credentials: 'Wrong username or password',
    other_account_signed_in: 'This device is signed in to a different account.',
    password_incorrect: 'Wrong password',
    device_limit_reached: `You can use up to ${MAX_DEVICE_KEY_COUNT} devices. Remove one to add this one.`,
    locked_out: ({ remainingMs }) =>
        `Too many wrong passwords. Try again in ${formatRetryDelay(Math.ceil(remainingMs / 1000))}.`,
    biometrics_locked_out: 'Biometrics are paused after too many tries.',
    biometrics_failed: 'We couldn’t confirm it’s you. Try again.',
};
