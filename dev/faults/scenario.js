import { waitUntil } from '../testing/waitUntil';
import { auditConversation } from './audit';
import { injectFaults } from './faults';
import { createConversations } from './population';
import { createRandom } from './random';
import { sendMessages } from './workload';

const DRAIN_TIMEOUT_MS = 120_000;

const sumValues = values => values.reduce((total, value) => total + value, 0);

/** Resolves to the texts of a conversation on `device`, and to how many of its own are not "delivered". */
async function readTimeline(device, conversationId) {
    const messages = (await (await device.getDevice()).listMessages(conversationId)).filter(
        ({ type }) => type === 'text',
    );
    const ownMessages = messages.filter(message => message.content.text.startsWith(device.deviceKeyId));
    return {
        texts: messages.map(message => message.content.text),
        undeliveredCount: ownMessages.filter(message => message.status !== 'delivered').length,
    };
}

async function auditConversations(conversations, acceptedSends) {
    const audits = [];
    for (const { id, devices } of conversations) {
        const timelines = await Promise.all(devices.map(device => readTimeline(device, id)));
        const acceptedTexts = acceptedSends.filter(send => send.conversationId === id).map(send => send.text);
        audits.push({
            ...auditConversation(
                acceptedTexts,
                timelines.map(timeline => timeline.texts),
            ),
            undeliveredCount: sumValues(timelines.map(timeline => timeline.undeliveredCount)),
        });
    }
    return {
        lost_count: sumValues(audits.map(audit => audit.lostCount)),
        duplicate_count: sumValues(audits.map(audit => audit.duplicateCount)),
        reordered_count: sumValues(audits.map(audit => audit.reorderedCount)),
        undelivered_count: sumValues(audits.map(audit => audit.undeliveredCount)),
    };
}

/** Waits until the outboxes and the server's queues are empty. What is still queued at the timeout counts as lost. */
async function waitUntilDrained({ postgres, devices }) {
    async function isDrained() {
        const testDevices = await Promise.all(devices.map(device => device.getDevice()));
        const outboxStates = await Promise.all(testDevices.map(({ messenger }) => messenger.outbox.isEmpty()));
        const sql = 'SELECT 1 FROM envelopes UNION ALL SELECT 1 FROM receipts LIMIT 1';
        return outboxStates.every(Boolean) && (await postgres.query(sql)).length === 0;
    }
    await waitUntil(isDrained, { timeoutMs: DRAIN_TIMEOUT_MS }).catch(error => console.error(error.message));
}

/** Sends `messageCount` messages while faults are injected, and then compares every device's history. */
export async function runScenario({ postgres, nodes, devices, messageCount, seed }) {
    const conversations = await createConversations(devices);
    const faultController = new AbortController();
    const workloads = devices.map((device, index) =>
        sendMessages({
            device,
            conversations,
            messageCount: Math.ceil(messageCount / devices.length),
            random: createRandom(seed, `workload ${index}`),
        }),
    );
    const { signal } = faultController;
    const faults = injectFaults({ postgres, nodes, devices, signal, random: createRandom(seed, 'faults') });
    const sends = Promise.all(workloads).finally(() => faultController.abort());

    // Both end before either's failure is thrown, so that no fault restarts a process during the clean-up.
    await Promise.allSettled([faults, sends]);
    const [faultCounts, acceptedSends] = [await faults, (await sends).flat()];
    await waitUntilDrained({ postgres, devices });

    return {
        sent_count: acceptedSends.length,
        ...(await auditConversations(conversations, acceptedSends)),
        fault_counts: { ...faultCounts, device_kill: sumValues(devices.map(device => device.getKillCount())) },
    };
}
