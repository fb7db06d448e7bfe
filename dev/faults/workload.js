import { waitUntil } from '../testing/waitUntil';
import { formatText } from './audit';

const MAX_BURST_LENGTH = 8;

// Longer than any outage plus the app's longest backoff, so reaching it means that sending has stalled.
const SEND_TIMEOUT_MS = 120_000;

/** Resolves to the result of `action(testDevice)`, or to null when the device was killed during it. */
async function runUnlessKilled(device, action) {
    const killCount = device.getKillCount();
    try {
        return await action(await device.getDevice());
    } catch (error) {
        if (device.getKillCount() === killCount) {
            throw error;
        }
        return null;
    }
}

function waitUntilSent(device, messageKey) {
    const isSent = async ({ messenger }) => (await messenger.history.getMessage(messageKey))?.status !== 'sending';
    return waitUntil(() => runUnlessKilled(device, isSent), { timeoutMs: SEND_TIMEOUT_MS });
}

/**
 * Sends `messageCount` texts from one device, in bursts, to random conversations. Resolves to the sends that the
 * app accepted. One that a kill interrupted is not counted, although it may have been stored.
 *
 * @returns {Promise<{conversationId: string, text: string}[]>}
 */
export async function sendMessages({ device, conversations, messageCount, random }) {
    const conversationIds = conversations.filter(({ devices }) => devices.includes(device)).map(({ id }) => id);
    const acceptedSends = [];
    let sequenceNumber = 0;

    while (acceptedSends.length < messageCount) {
        const burstLength = Math.min(random.drawInteger(1, MAX_BURST_LENGTH), messageCount - acceptedSends.length);
        const messageKeys = [];
        for (let index = 0; index < burstLength; index += 1) {
            const conversationId = random.drawItem(conversationIds);
            sequenceNumber += 1;
            const text = formatText(device.deviceKeyId, sequenceNumber);
            const message = await runUnlessKilled(device, ({ sendText }) => sendText(conversationId, text));
            if (message !== null) {
                acceptedSends.push({ conversationId, text });
                messageKeys.push(message.key);
            }
        }
        for (const messageKey of messageKeys) {
            await waitUntilSent(device, messageKey);
        }
    }
    return acceptedSends;
}
