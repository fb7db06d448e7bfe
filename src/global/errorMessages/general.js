import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

/** Formats a `retry_after_seconds` value as "30 seconds" or "2 minutes". */
export function formatRetryDelay(seconds) {
    return formatDistanceStrict(0, seconds * 1000, { roundingMethod: 'ceil' });
}

export default {
    network_unreachable: 'Can’t reach the server. Check your connection and try again.',
    timeout: 'The server took too long to answer. Try again.',
    request_timeout: 'Your connection is too slow right now. Try again.',
    unexpected_response: 'That doesn’t look like a Tacet server. Check the address and your connection.',
    invalid_request: 'The server couldn’t accept that. Check what you entered.',
    unauthorized: 'You’ve been signed out. Sign in again.',
    forbidden: 'You don’t have permission to do that.',
    not_found: 'That no longer exists.',
    payload_too_large: 'That’s too large to send.',
    rate_limited: ({ retry_after_seconds: seconds }) =>
        `Too many attempts. Try again in ${seconds ? formatRetryDelay(seconds) : 'a moment'}.`,
    server_busy: 'The server is busy. Try again in a moment.',
    internal_error: 'The server had a problem. Try again.',
};
