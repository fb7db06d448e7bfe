import * as v from 'valibot';

import { getMessageKey } from './messageKey';
import { isWithinModificationWindow } from './modificationWindow';
import { countSchema, textSchema, uuidSchema } from './schemas';
import { isNewerVersion } from './version';

/** Replaces a text or a caption. */
export const editPayload = {
    type: 'edit',
    isSilent: true,
    contentSchema: v.object({
        target_message_id: uuidSchema,
        revision: countSchema,
        text: v.pipe(textSchema, v.nonEmpty()),
    }),

    // The key is built from the authenticated sender, so nobody can address another person's message.
    getTargetKey: payload => getMessageKey(payload.sender_account_id, payload.content.target_message_id),

    amendMessage(message, { payload }) {
        const editVersion = { revision: payload.content.revision, senderKeyId: payload.sender_key_id };
        if (
            !isWithinModificationWindow(message, payload.sent_at) ||
            !isNewerVersion(editVersion, message.editVersion)
        ) {
            return message;
        }
        return { ...message, content: { ...message.content, text: payload.content.text }, isEdited: true, editVersion };
    },
};
