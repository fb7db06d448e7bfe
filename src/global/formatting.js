import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameYear } from 'date-fns/isSameYear';

// The device's locale selects the 12- or 24-hour clock and the order of day and month.
const TIME_FORMAT = new Intl.DateTimeFormat(undefined, { hour: 'numeric', minute: '2-digit' });
const SHORT_WEEKDAY_FORMAT = new Intl.DateTimeFormat(undefined, { weekday: 'short' });
const WEEKDAY_FORMAT = new Intl.DateTimeFormat(undefined, { weekday: 'long' });
const MONTH_DAY_FORMAT = new Intl.DateTimeFormat(undefined, { month: 'short', day: 'numeric' });
const DATE_FORMAT = new Intl.DateTimeFormat(undefined, { year: 'numeric', month: 'short', day: 'numeric' });

const TIMER_UNITS = [
    { name: 'week', seconds: 604_800 },
    { name: 'day', seconds: 86_400 },
    { name: 'hour', seconds: 3_600 },
    { name: 'minute', seconds: 60 },
    { name: 'second', seconds: 1 },
];

const ATTACHMENT_KINDS = {
    image: { label: 'Photo', icon: 'image-outline' },
    video: { label: 'Video', icon: 'video-outline' },
    voice: { label: 'Voice message', icon: 'microphone-outline' },
    file: { label: 'File', icon: 'file-outline' },
};

const UNSENT_CHANGE_SENTENCES = {
    deletion: 'Your deletion couldn’t be sent, so others may still see that message',
    edit: 'Your edit couldn’t be sent, so others still see the earlier text',
    reaction: 'Your reaction couldn’t be sent',
    timer: 'Your change to disappearing messages couldn’t be sent',
};

export function formatTime(timestamp) {
    return TIME_FORMAT.format(new Date(timestamp));
}

/** @param {number | string} timestamp Milliseconds, or an RFC 3339 string. */
export function formatDate(timestamp) {
    return DATE_FORMAT.format(new Date(timestamp));
}

function formatPastDay(timestamp, now, weekdayFormat) {
    const dayCount = differenceInCalendarDays(now, timestamp);
    if (dayCount === 1) {
        return 'Yesterday';
    }
    if (dayCount > 1 && dayCount < 7) {
        return weekdayFormat.format(timestamp);
    }
    return isSameYear(timestamp, now) ? MONTH_DAY_FORMAT.format(timestamp) : formatDate(timestamp);
}

/** The time for today, then "Yesterday", a weekday, or a date. */
export function formatListTime(timestamp, now) {
    const isToday = differenceInCalendarDays(now, timestamp) === 0;
    return isToday ? formatTime(timestamp) : formatPastDay(timestamp, now, SHORT_WEEKDAY_FORMAT);
}

/** "Today", "Yesterday", a weekday, or a date. */
export function formatDay(timestamp, now) {
    const isToday = differenceInCalendarDays(now, timestamp) === 0;
    return isToday ? 'Today' : formatPastDay(timestamp, now, WEEKDAY_FORMAT);
}

/** Formats a playback length or countdown as m:ss, or h:mm:ss from one hour. */
export function formatDuration(totalSeconds) {
    const roundedSeconds = Math.round(totalSeconds);
    const hours = Math.floor(roundedSeconds / 3600);
    const minutes = Math.floor(roundedSeconds / 60) % 60;
    const seconds = String(roundedSeconds % 60).padStart(2, '0');
    return hours > 0 ? `${hours}:${String(minutes).padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}

/** @param {string} noun A singular noun whose plural ends in "s". */
export function formatCount(count, noun) {
    return `${count.toLocaleString()} ${noun}${count === 1 ? '' : 's'}`;
}

/** Formats a disappearing-message timer in the largest unit that divides it. */
export function formatTimer(expiresInSeconds) {
    if (!expiresInSeconds) {
        return 'Off';
    }
    const unit = TIMER_UNITS.find(({ seconds }) => expiresInSeconds % seconds === 0);
    return formatCount(expiresInSeconds / unit.seconds, unit.name);
}

/** Uses binary units, so that the attachment limit of 104,857,600 bytes reads "100 MB". */
export function formatFileSize(sizeBytes) {
    const units = ['B', 'KB', 'MB', 'GB'];
    let value = sizeBytes;
    let unitIndex = 0;
    while (value >= 1024 && unitIndex < units.length - 1) {
        value /= 1024;
        unitIndex += 1;
    }
    return `${Number(value.toFixed(value < 10 ? 1 : 0))} ${units[unitIndex]}`;
}

/** Separates a hexadecimal fingerprint into groups of 4 characters. */
export function formatFingerprint(fingerprint) {
    return fingerprint.match(/.{1,4}/g).join(' ');
}

/** A room has no `title` until this device receives the room key. */
export function getConversationName({ nickname, title }) {
    return nickname || title || 'Private room';
}

/** Returns the sentence for the `content` of a notice message. */
export function describeNotice({ kind, username, isOwn, expiresInSeconds, payloadType }) {
    const subject = isOwn ? 'You' : (username ?? 'Someone');
    switch (kind) {
        case 'key_changed':
            return `${subject}’s safety fingerprint changed`;
        case 'undecryptable':
            return `A message from ${username ?? 'someone'} couldn’t be decrypted`;
        case 'account_deleted':
            return `${subject} deleted their account`;
        case 'timer_changed':
            return expiresInSeconds
                ? `${subject} set messages to disappear after ${formatTimer(expiresInSeconds)}`
                : `${subject} turned off disappearing messages`;
        case 'change_not_sent':
            return UNSENT_CHANGE_SENTENCES[payloadType];
        case 'room_created':
            return 'You created this room';
        case 'room_joined':
            return 'You joined this room';
        case 'room_left':
            return 'You left this room';
        case 'room_removed':
            return 'You were removed from this room';
        case 'member_joined':
            return `${subject} joined`;
        case 'member_left':
            return `${subject} left`;
        case 'member_removed':
            return `${subject} was removed`;
        case 'member_promoted':
            return `${subject} ${isOwn ? 'are' : 'is'} now an admin`;
        default:
            throw new Error(`Unknown notice kind: ${kind}`);
    }
}

/** Returns a plain-text summary of a message, for previews, quotes and screen readers. */
export function describeMessage({ type, content }) {
    switch (type) {
        case 'text':
            return content.text;
        case 'attachment':
            return (
                content.text || (content.kind === 'file' && content.file_name) || ATTACHMENT_KINDS[content.kind].label
            );
        case 'notice':
            return describeNotice(content);
        case 'deleted':
            return 'This message was deleted';
        default:
            return 'Update Tacet to see this';
    }
}

/** Returns the name of the icon that precedes `describeMessage(message)`, or null. */
export function getMessageIcon({ type, content }) {
    if (type === 'attachment') {
        return ATTACHMENT_KINDS[content.kind].icon;
    }
    return type === 'deleted' ? 'cancel' : null;
}
