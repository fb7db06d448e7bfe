import accountMessages from './errorMessages/account';
import attachmentMessages from './errorMessages/attachments';
import generalMessages from './errorMessages/general';
import historyMessages from './errorMessages/history';
import messagingMessages from './errorMessages/messaging';
import notificationMessages from './errorMessages/notifications';

const TRANSIENT_ERROR_CODES = [
    'network_unreachable',
    'timeout',
    'request_timeout',
    'rate_limited',
    'server_busy',
    'internal_error',
];
const FALLBACK_MESSAGE = 'Something went wrong. Try again.';

/** Error code to user-facing text, or to a function from the error's `details` to that text. */
const MESSAGES = new Map(
    Object.entries({
        ...generalMessages,
        ...accountMessages,
        ...attachmentMessages,
        ...historyMessages,
        ...messagingMessages,
        ...notificationMessages,
    }),
);

/** A failure that the user can be told about. Its `message` holds only the code, never user data. */
export class AppError extends Error {
    /**
     * @param {string} code A server `error_code`, or a code of the app's own.
     * @param {object} [details] For a server error, the response body in wire format, plus `status`.
     */
    constructor(code, details = {}) {
        super(`Operation failed with code "${code}"`);
        this.name = 'AppError';
        this.code = code;
        this.details = details;
    }
}

export function hasErrorCode(error, ...codes) {
    return error instanceof AppError && codes.includes(error.code);
}

/** Resolves like `promise`, but to null where it rejects with `code`. */
export async function ignoreErrorCode(promise, code) {
    try {
        return await promise;
    } catch (error) {
        if (hasErrorCode(error, code)) {
            return null;
        }
        throw error;
    }
}

/** True when the same request can succeed later with no change. */
export function isTransientError(error) {
    return hasErrorCode(error, ...TRANSIENT_ERROR_CODES);
}

/** @param {{code?: string, details?: object} | null} error Any thrown value, or `{code}` for a stored code. */
export function getErrorMessage(error) {
    const message = MESSAGES.get(error?.code) ?? FALLBACK_MESSAGE;
    return typeof message === 'function' ? message(error.details ?? {}) : message;
}
