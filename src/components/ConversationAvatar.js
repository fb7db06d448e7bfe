import Avatar from './Avatar';

/** A direct conversation takes its colour from the peer's account ID, so that a person has one colour everywhere. */
export default function ConversationAvatar({ conversation, size }) {
    return (
        <Avatar
            id={conversation.peerAccountId ?? conversation.id}
            name={conversation.nickname || conversation.title}
            size={size}
            isRoom={conversation.kind === 'room'}
        />
    );
}
