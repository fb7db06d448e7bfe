import BlockedBar from './BlockedBar';
import ClosedBar from './ClosedBar';
import Composer from './Composer';
import EditComposer from './EditComposer';
import KeyApprovalBar from './KeyApprovalBar';
import RequestBar from './RequestBar';

/** The composer, or the bar that says why there is none. */
export default function ConversationFooter({ conversation, contact, inputRef }) {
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
            {conversation.editedMessageKey ? (
                <EditComposer messageKey={conversation.editedMessageKey} />
            ) : (
                <Composer inputRef={inputRef} />
            )}
        </>
    );
}
