import { formatRetryDelay } from './general';

function formatRetryAdvice({ retry_after_seconds: seconds }) {
    return seconds ? `Try again in ${formatRetryDelay(seconds)}.` : 'Try again later.';
}

export default {
    user_not_found: 'No user found',
    own_account: 'That’s you. Choose someone else to chat with.',
    account_not_found: 'This account has been deleted.',
    send_expired: 'This couldn’t be sent for 24 hours.',
    queue_full: 'They have too many messages waiting. Try again after they’ve been online.',
    message_too_large: 'This message is too long for a room of this size.',
    device_key_invalid: 'One of the devices in this chat has an unsafe key, so nothing was sent.',
    not_a_member: 'You’re no longer in this room.',
    room_not_found: 'Room not found. Check the ID, or ask for a new invite.',
    room_full: 'This room is full.',
    room_limit_reached: 'You can be in up to 1,000 rooms. Leave one first.',
    already_member: 'You’re already in this room.',
    code_phrase_incorrect: 'Code phrase incorrect',
    join_blocked: details => `Too many wrong code phrases. ${formatRetryAdvice(details)}`,
    recently_rejected: details => `Your last request was rejected. ${formatRetryAdvice(details)}`,
};
