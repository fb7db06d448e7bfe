import { countGraphemes } from 'unicode-segmenter/grapheme';
import * as v from 'valibot';

import { countSchema, messageKeySchema } from './schemas';
import { isNewerVersion } from './version';

const MAX_EMOJI_CODE_UNITS = 32;

const emojiSchema = v.pipe(
    v.string(),
    v.maxLength(MAX_EMOJI_CODE_UNITS),
    v.check(text => countGraphemes(text) === 1),
);

/** Sets the sender's one reaction to a message; a null `emoji` withdraws it. */
export const reactionPayload = {
    type: 'reaction',
    isSilent: true,
    contentSchema: v.object({ target: messageKeySchema, revision: countSchema, emoji: v.nullable(emojiSchema) }),

    getTargetKey: payload => payload.content.target,

    amendMessage(message, { payload, senderUsername }) {
        const accountId = payload.sender_account_id;
        const { revision, emoji } = payload.content;
        const version = { revision, senderKeyId: payload.sender_key_id };
        if (!isNewerVersion(version, message.reactionVersions?.[accountId])) {
            return message;
        }

        const reactions = message.reactions.filter(reaction => reaction.accountId !== accountId);
        if (emoji !== null) {
            reactions.push({ accountId, username: senderUsername, emoji });
            reactions.sort((left, right) => (left.username < right.username ? -1 : 1));
        }
        return { ...message, reactions, reactionVersions: { ...message.reactionVersions, [accountId]: version } };
    },
};
