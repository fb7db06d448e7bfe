// The indexes of a conversation's non-empty pages, as sorted inclusive [first, last] ranges. Readers skip the gaps
// that deleted and expired messages leave, and a conversation with no gaps needs one range at any length.

/** `pageIndex` must not precede the last range. */
export function addPageIndex(ranges, pageIndex) {
    const lastRange = ranges[ranges.length - 1];
    if (lastRange && pageIndex <= lastRange[1] + 1) {
        return [...ranges.slice(0, -1), [lastRange[0], pageIndex]];
    }
    return [...ranges, [pageIndex, pageIndex]];
}

export function removePageIndex(ranges, pageIndex) {
    return ranges
        .flatMap(([first, last]) => [
            [first, Math.min(last, pageIndex - 1)],
            [Math.max(first, pageIndex + 1), last],
        ])
        .filter(([first, last]) => first <= last);
}

/** Returns the greatest index that is at most `pageIndex`, or null. */
export function findPageIndexAtOrBefore(ranges, pageIndex) {
    const range = ranges.filter(([first]) => first <= pageIndex).pop();
    return range ? Math.min(range[1], pageIndex) : null;
}

/** Returns the least index that is at least `pageIndex`, or null. */
export function findPageIndexAtOrAfter(ranges, pageIndex) {
    const range = ranges.find(([, last]) => last >= pageIndex);
    return range ? Math.max(range[0], pageIndex) : null;
}
