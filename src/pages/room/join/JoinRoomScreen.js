import { useSelector } from 'react-redux';

import AppButton from '~/components/AppButton';
import EmptyState from '~/components/EmptyState';
import Header from '~/components/Header';
import Screen from '~/components/Screen';
import { getConversationName } from '~/global/formatting';
import { openConversation } from '~/pages/openConversation';
import { selectConversation } from '~/store/reducers/conversations';

import { REQUEST_STATUSES } from '../requestStatuses';
import { useCancelJoinRequest, useOwnJoinRequests } from '../roomQueries';
import JoinRoomForm from './JoinRoomForm';

/** The join form, replaced by the state of the user's request or membership once `roomId` has one. */
export default function JoinRoomScreen({ navigation, route }) {
    const roomId = route.params?.roomId;
    const conversation = useSelector(state => selectConversation(state, roomId));
    const { data: requests = [] } = useOwnJoinRequests();
    const cancellation = useCancelJoinRequest();
    const request = requests.findLast(candidate => candidate.roomId === roomId);
    const isMember = Boolean(conversation) && !conversation.closedReason;

    function openRoom() {
        if (request) {
            cancellation.mutate(request.id);
        }
        openConversation(navigation, roomId);
    }

    function renderStatus() {
        if (isMember) {
            const status = request
                ? REQUEST_STATUSES.approved
                : { icon: 'check', title: 'You’re already a member', description: getConversationName(conversation) };
            return <EmptyState {...status} actionLabel="Open room" onAction={openRoom} />;
        }
        if (request.status === 'rejected') {
            const dismissOutcome = () => cancellation.mutate(request.id, { onSuccess: () => navigation.popToTop() });
            return <EmptyState {...REQUEST_STATUSES.rejected} actionLabel="Done" onAction={dismissOutcome} />;
        }
        return (
            <EmptyState {...REQUEST_STATUSES.pending} actionLabel="Done" onAction={() => navigation.popToTop()}>
                <AppButton
                    label="Cancel request"
                    variant="text"
                    isCompact
                    isLoading={cancellation.isPending}
                    onPress={() => cancellation.mutate(request.id)}
                />
            </EmptyState>
        );
    }

    // An approval from before the user left the room, or was removed, no longer describes their membership.
    const isRequestCurrent = Boolean(request) && !(request.status === 'approved' && conversation?.closedReason);
    if (isMember || isRequestCurrent) {
        return (
            <Screen header={<Header />} isScrollable>
                {renderStatus()}
            </Screen>
        );
    }
    return (
        <JoinRoomForm
            key={roomId}
            initialRoomId={roomId ?? route.params?.enteredRoomId}
            // Route params outlast a lock, which follows when the user leaves to look up the code phrase.
            onRoomIdChange={enteredRoomId => navigation.setParams({ enteredRoomId })}
            onRequested={id => navigation.setParams({ roomId: id })}
        />
    );
}
