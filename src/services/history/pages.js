// A message's sequence number decides its page. A large message lives in a record of its own, with a reference in
// the page, so a page stays bounded however its messages grow through edits and reactions.

export const MESSAGES_PER_PAGE = 32;
const MAX_INLINE_MESSAGE_CHARACTERS = 4096;

const getPageName = (conversationId, pageIndex) => `page/${conversationId}/${pageIndex}`;
const getLargeMessageName = messageKey => `large-message/${messageKey}`;

export function getPageIndex(sequence) {
    return Math.floor(sequence / MESSAGES_PER_PAGE);
}

/** Returns the page's messages, oldest first. `reader` is the record store or a transaction. */
export async function readPage(reader, conversationId, pageIndex) {
    const entries = (await reader.get(getPageName(conversationId, pageIndex))) ?? [];
    const references = entries.filter(entry => entry.isReference);
    if (references.length === 0) {
        return entries;
    }
    const largeMessages = await reader.getMany(references.map(reference => getLargeMessageName(reference.key)));
    // Outside a transaction, a large message can be deleted between the two reads.
    return entries.map(entry => (entry.isReference ? largeMessages[references.indexOf(entry)] : entry)).filter(Boolean);
}

async function updatePage(transaction, { conversationId, sequence, key }, updateEntries) {
    const pageName = getPageName(conversationId, getPageIndex(sequence));
    const entries = (await transaction.get(pageName)) ?? [];
    if (entries.some(entry => entry.isReference && entry.key === key)) {
        transaction.remove(getLargeMessageName(key));
    }

    const updatedEntries = updateEntries(entries);
    if (updatedEntries.length === 0) {
        transaction.remove(pageName);
    } else {
        transaction.set(pageName, updatedEntries);
    }
    return updatedEntries.length;
}

function createEntry(transaction, message) {
    if (JSON.stringify(message).length <= MAX_INLINE_MESSAGE_CHARACTERS) {
        return message;
    }
    transaction.set(getLargeMessageName(message.key), message);
    return { key: message.key, isReference: true };
}

export function appendToPage(transaction, message) {
    return updatePage(transaction, message, entries => [...entries, createEntry(transaction, message)]);
}

export function replaceInPage(transaction, message) {
    return updatePage(transaction, message, entries =>
        entries.map(entry => (entry.key === message.key ? createEntry(transaction, message) : entry)),
    );
}

/** Returns the number of messages left in the page. */
export function removeFromPage(transaction, message) {
    return updatePage(transaction, message, entries => entries.filter(entry => entry.key !== message.key));
}
