/** Each text names its sending device and its position among that device's sends. */
export function formatText(senderId, sequenceNumber) {
    return `${senderId} ${sequenceNumber}`;
}

function countReordered(texts) {
    const highestSequenceNumbers = new Map();
    let reorderedCount = 0;
    for (const [senderId, sequenceNumber] of texts.map(text => text.split(' '))) {
        if (Number(sequenceNumber) < (highestSequenceNumbers.get(senderId) ?? 0)) {
            reorderedCount += 1;
        } else {
            highestSequenceNumbers.set(senderId, Number(sequenceNumber));
        }
    }
    return reorderedCount;
}

/**
 * Compares the timelines that the devices of one conversation hold. A text is expected on all of them if the app
 * accepted it, or if it is on any of them.
 *
 * @param {string[]} acceptedTexts
 * @param {string[][]} timelines
 */
export function auditConversation(acceptedTexts, timelines) {
    const expectedCount = new Set([...acceptedTexts, ...timelines.flat()]).size;
    const sumOverTimelines = count => timelines.reduce((total, texts) => total + count(texts), 0);
    return {
        lostCount: sumOverTimelines(texts => expectedCount - new Set(texts).size),
        duplicateCount: sumOverTimelines(texts => texts.length - new Set(texts).size),
        reorderedCount: sumOverTimelines(texts => countReordered([...new Set(texts)])),
    };
}
