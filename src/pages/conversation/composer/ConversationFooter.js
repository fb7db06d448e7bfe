import BlockedBar from './BlockedBar';
import ClosedBar from './ClosedBar';
import Composer from './Composer';
import EditComposer from './EditComposer';
import KeyApprovalBar from './KeyApprovalBar';
import RequestBar from './RequestBar';

/** The composer, or the bar that says why there is none. */
export default function ConversationFooter({ conversation, contact, inputRef, editedMessage, onEditEnd }) {
    if (conversation.closedReason) {
        return <ClosedBar conversation={conversation} />;
    }
    if (contact?.isBlocked) {
        return <BlockedBar conversation={conversation} />;
    }
    if (conversation.isRequest) {
        return <RequestBar conversation={conversation} />;
    }
    return (
        <>
            <KeyApprovalBar />
            {editedMessage ? (
                <EditComposer key={editedMessage.key} message={editedMessage} onEnd={onEditEnd} />
            ) : (
                <Composer inputRef={inputRef} />
            )}
        </>
    );
}
