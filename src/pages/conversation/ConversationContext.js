import { createContext, useContext } from 'react';

/**
 * What a timeline row needs from its screen. Every row reads it, so it holds nothing that changes with typing
 * or with a receipt.
 *
 * @typedef {object} ConversationContextValue
 * @property {string} conversationId
 * @property {string} timelineId
 * @property {boolean} isRoom
 * @property {boolean} isRequest Links are inert until the request is accepted.
 * @property {boolean} canPost
 * @property {boolean} isEditing No reply or second edit can start, since either would discard the unsaved edit.
 * @property {(overlay: {type: string, messageKey?: string, url?: string}) => void} openOverlay
 * @property {(message: object) => void} startReply
 */
export const ConversationContext = createContext(null);

/** @returns {ConversationContextValue} */
export function useConversationContext() {
    return useContext(ConversationContext);
}
