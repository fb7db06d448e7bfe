import { createMatcher } from './matching';

const MAX_TASK_DURATION_MS = 10;

const joinTexts = texts => texts.filter(Boolean).join(' ');

function getSearchableText({ type, content }) {
    if (type === 'attachment') {
        return joinTexts([content.text, content.kind === 'file' && content.file_name]);
    }
    return type === 'text' ? content.text : '';
}

/** Searches by scanning the encrypted pages, so there is no index that could outlive a deleted message. */
export function createSearch({ conversations, reader, clock }) {
    /**
     * Calls `onResults({ conversations, messages })` with each new batch: first the conversations whose name matches,
     * then messages, from the most recently active conversation on. Resolves at the end, or once `signal` is aborted.
     */
    async function run(query, { signal, onResults }) {
        const matchesText = createMatcher(query);
        const report = results => signal?.aborted || onResults({ conversations: [], messages: [], ...results });

        const allConversations = await conversations.loadAll();
        allConversations.sort((left, right) => right.lastMessageAt - left.lastMessageAt);
        const matchesName = createMatcher(query.trim().replace(/^@/, ''));
        report({
            conversations: allConversations.filter(({ title, nickname }) => matchesName(joinTexts([title, nickname]))),
        });

        let messages = [];
        let taskStartTime = clock.getMonotonicTime();
        for (const conversation of allConversations) {
            for await (const batch of reader.scanMessages(conversation.id)) {
                if (signal?.aborted) {
                    return;
                }
                messages.push(...batch.filter(message => matchesText(getSearchableText(message))));
                if (clock.getMonotonicTime() - taskStartTime >= MAX_TASK_DURATION_MS) {
                    if (messages.length > 0) {
                        report({ messages });
                        messages = [];
                    }
                    await clock.yieldToEventLoop();
                    taskStartTime = clock.getMonotonicTime();
                }
            }
        }
        if (messages.length > 0) {
            report({ messages });
        }
    }

    return { run };
}
