import { useState } from 'react';

import ListRow from '~/components/ListRow';
import TimerSheet from '~/components/TimerSheet';
import { showErrorToast } from '~/components/toast';
import { formatTimer } from '~/global/formatting';
import { useMessenger } from '~/store/hooks';

import { useConversation } from './hooks/useConversation';

/** The disappearing-message timer, as a row of a ListSection. In a room only admins can change it. */
export default function TimerRow({ conversationId, isReadOnly = false }) {
    const { composer } = useMessenger();
    const conversation = useConversation(conversationId);
    const [isSheetVisible, setIsSheetVisible] = useState(false);

    if (!conversation) {
        return null;
    }
    const { kind, role, closedReason, isRequest, expiresInSeconds } = conversation;
    const needsAdmin = kind === 'room' && role !== 'admin';
    const canChange = !isReadOnly && !needsAdmin && !closedReason && !isRequest;

    function selectTimer(seconds) {
        if (seconds !== expiresInSeconds) {
            composer.setTimer(conversationId, seconds).catch(showErrorToast);
        }
    }

    return (
        <>
            <ListRow
                icon="timer-outline"
                title="Disappearing messages"
                description={needsAdmin ? 'Set by admins' : 'For new messages'}
                value={formatTimer(expiresInSeconds)}
                hasChevron={canChange}
                onPress={canChange ? () => setIsSheetVisible(true) : undefined}
            />
            <TimerSheet
                isVisible={isSheetVisible}
                title="New messages disappear after"
                selectedSeconds={expiresInSeconds}
                onSelect={selectTimer}
                onDismiss={() => setIsSheetVisible(false)}
            />
        </>
    );
}
