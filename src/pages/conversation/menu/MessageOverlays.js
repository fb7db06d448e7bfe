import { useState } from 'react';

import { useStoredMessage } from '../hooks/useStoredMessage';
import { useTimelineMessage } from '../hooks/useTimelineMessage';
import CustomReactionDialog from './CustomReactionDialog';
import DeleteMessageDialog from './DeleteMessageDialog';
import LinkDialog from './LinkDialog';
import MessageMenu from './MessageMenu';
import ReactionsSheet from './ReactionsSheet';

/**
 * The sheets and dialogs of a conversation, one at a time. `overlay` is null, `{type: 'link', url}`, or
 * `{type, messageKey}` with the type 'menu', 'reactions', 'customReaction', 'deleteLocally' or 'deleteForEveryone'.
 */
export default function MessageOverlays({ overlay, onChange }) {
    // The previous overlay's content stays rendered while it animates out.
    const [lastOverlay, setLastOverlay] = useState(overlay);
    if (overlay && overlay !== lastOverlay) {
        setLastOverlay(overlay);
    }
    const onDismiss = () => onChange(null);

    if (!lastOverlay) {
        return null;
    }
    if (lastOverlay.url) {
        return <LinkDialog url={lastOverlay.url} isVisible={Boolean(overlay)} onDismiss={onDismiss} />;
    }
    return <OverlaysOfMessage messageKey={lastOverlay.messageKey} overlay={overlay} onDismiss={onDismiss} />;
}

function OverlaysOfMessage({ messageKey, overlay, onDismiss }) {
    const timelineMessage = useTimelineMessage(messageKey);
    // A burst can drop the message from the timeline while its overlay is open.
    const storedMessage = useStoredMessage(messageKey);
    const message = timelineMessage ?? storedMessage;

    if (!message) {
        return null;
    }
    const getProps = type => ({ message, isVisible: overlay?.type === type, onDismiss });
    return (
        <>
            <MessageMenu {...getProps('menu')} />
            <ReactionsSheet {...getProps('reactions')} />
            {overlay?.type === 'customReaction' && <CustomReactionDialog message={message} onDismiss={onDismiss} />}
            <DeleteMessageDialog {...getProps('deleteLocally')} />
            <DeleteMessageDialog {...getProps('deleteForEveryone')} isForEveryone />
        </>
    );
}
