import * as v from 'valibot';

import { getMessageKey } from './messageKey';
import { isWithinModificationWindow } from './modificationWindow';
import { uuidSchema } from './schemas';

/** Delete for everyone: erases the content and leaves a placeholder. */
export const deletionPayload = {
    type: 'deletion',
    isSilent: true,
    contentSchema: v.object({ target_message_id: uuidSchema }),

    // The key is built from the authenticated sender, so nobody can address another person's message.
    getTargetKey: payload => getMessageKey(payload.sender_account_id, payload.content.target_message_id),

    amendMessage(message, { payload }) {
        if (!isWithinModificationWindow(message, payload.sent_at)) {
            return message;
        }
        return {
            ...message,
            type: 'deleted',
            content: {},
            local: {},
            status: null,
            failureCode: null,
            isEdited: false,
            editVersion: null,
            reactions: [],
            reactionVersions: {},
        };
    },
};
