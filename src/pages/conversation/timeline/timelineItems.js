import { startOfDay } from 'date-fns/startOfDay';

const GROUP_INTERVAL_MS = 3 * 60 * 1000;

function canGroup(previousEntry, entry) {
    return (
        previousEntry.senderAccountId === entry.senderAccountId &&
        Math.abs(entry.time - previousEntry.time) <= GROUP_INTERVAL_MS
    );
}

/**
 * Converts a timeline window to the list's rows, oldest first. Each row has a unique `key` and a `type`:
 * 'start', 'date' (with `time`), 'unread', 'notice' or 'message' (with `sequence`, `isFirstInGroup` and `isLastInGroup`).
 */
export function buildTimelineItems({ entries, hasOlder, firstUnreadKey }) {
    const items = hasOlder ? [] : [{ type: 'start', key: 'start' }];
    // A window that starts in the middle of history has no leading date: it would move when a page is prepended.
    let latestDay = hasOlder && entries.length > 0 ? startOfDay(entries[0].time).getTime() : -Infinity;

    entries.forEach((entry, index) => {
        // Order is by arrival, so a delayed message can carry an earlier day. Dates only move forward.
        const day = startOfDay(entry.time).getTime();
        if (day > latestDay) {
            latestDay = day;
            items.push({ type: 'date', key: `date:${day}`, time: day });
        }
        // Above the very first message a divider would separate nothing.
        if (entry.key === firstUnreadKey && (index > 0 || hasOlder)) {
            items.push({ type: 'unread', key: 'unread' });
        }
        if (entry.isNotice) {
            items.push({ type: 'notice', key: entry.key });
            return;
        }
        const previousItem = items.at(-1);
        const continuesGroup = previousItem?.type === 'message' && canGroup(entries[index - 1], entry);
        if (continuesGroup) {
            previousItem.isLastInGroup = false;
        }
        items.push({
            type: 'message',
            key: entry.key,
            sequence: entry.sequence,
            isFirstInGroup: !continuesGroup,
            isLastInGroup: true,
        });
    });
    return items;
}
