import { isNewerTimer } from '../payloads/timer';
import { readPreferences } from '../storage/preferences';

// Lower than any revision that a person sets, so a default never overrides a choice made in the chat.
const DEFAULT_TIMER_REVISION = 1;

/** Keeps a conversation's disappearing-message timer, which every payload states. */
export function createTimerApplier({ conversations, writer, identity, clock }) {
    async function setTimer(transaction, conversation, { expiresInSeconds, timerRevision, username, isOwn }) {
        await conversations.patch(transaction, conversation.id, { expiresInSeconds, timerRevision });
        if (expiresInSeconds !== conversation.expiresInSeconds) {
            const notice = { kind: 'timer_changed', username, isOwn, expiresInSeconds };
            await writer.addNotice(transaction, conversation.id, notice);
        }
    }

    /**
     * A member's new device has heard from no admin. It takes the timer of the members' messages provisionally, since
     * its own messages would otherwise never disappear, and the first payload from an admin replaces that.
     */
    async function applyProvisionalTimer(transaction, conversation, timer, { payload, isSenderAdmin }) {
        if (isSenderAdmin) {
            await setTimer(transaction, conversation, { ...timer, timerRevision: 0 });
            await conversations.patch(transaction, conversation.id, { isTimerConfirmed: true });
        } else if (payload.payload_type !== 'timer' && conversation.expiresInSeconds === null) {
            await setTimer(transaction, conversation, { ...timer, timerRevision: 0 });
        }
    }

    async function applyTimer(transaction, delivery) {
        const { payload, senderUsername, isSenderAdmin } = delivery;
        const conversation = await conversations.get(payload.conversation_id, transaction);
        const timer = {
            expiresInSeconds: payload.expires_in_seconds,
            timerRevision: payload.timer_revision ?? 0,
            username: senderUsername,
            isOwn: payload.sender_account_id === identity.accountId,
        };
        const isRoom = conversation.kind === 'room';
        const isTimerUnknown = isRoom && conversation.timerRevision === 0 && !conversation.isTimerConfirmed;

        if ((!isRoom || isSenderAdmin) && isNewerTimer(timer, conversation, clock.now())) {
            await setTimer(transaction, conversation, timer);
        } else if (isTimerUnknown && payload.sender_key_id !== identity.deviceKeyId) {
            await applyProvisionalTimer(transaction, conversation, timer, delivery);
        }
    }

    /** Gives a conversation that the user starts on this device their default timer, unless it has had one. */
    async function applyDefaultTimer(transaction, conversationId) {
        const { defaultExpiresInSeconds } = await readPreferences(transaction);
        const conversation = await conversations.patch(transaction, conversationId, { isTimerConfirmed: true });
        if (defaultExpiresInSeconds !== null && conversation.timerRevision === 0) {
            await setTimer(transaction, conversation, {
                expiresInSeconds: defaultExpiresInSeconds,
                timerRevision: DEFAULT_TIMER_REVISION,
                username: identity.username,
                isOwn: true,
            });
        }
    }

    return { applyTimer, applyDefaultTimer };
}
