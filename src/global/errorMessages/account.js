import { MAX_DEVICE_KEY_COUNT } from '../limits';
import { formatRetryDelay } from './general';

export default {
    username_unavailable: 'Username unavailable',
    invalid_credentials: 'Wrong username or password',
    password_incorrect: 'Wrong password',
    device_limit_reached: `You can use up to ${MAX_DEVICE_KEY_COUNT} devices. Remove one to add this one.`,
    locked_out: ({ remainingMs }) =>
        `Too many wrong passwords. Try again in ${formatRetryDelay(Math.ceil(remainingMs / 1000))}.`,
    biometrics_locked_out: 'Too many tries. Use your password for now.',
    biometrics_failed: 'That didn’t work. Try again or use your password.',
};
