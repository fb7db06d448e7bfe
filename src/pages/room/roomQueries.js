import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { showErrorToast } from '~/components/toast';
import { useMessenger, useMessengerEvent } from '~/store/hooks';

export const OWN_REQUESTS_KEY = ['ownJoinRequests'];

/** The user's pending join requests, and the decided ones that are not yet dismissed. */
export function useOwnJoinRequests() {
    const { rooms } = useMessenger();
    const query = useQuery({ queryKey: OWN_REQUESTS_KEY, queryFn: () => rooms.listOwnRequests() });
    useMessengerEvent('joinRequestsChanged', () => query.refetch());
    return query;
}

/** Cancels a pending request, or dismisses a decided one. `mutate` takes the request ID. */
export function useCancelJoinRequest() {
    const { rooms } = useMessenger();
    const queryClient = useQueryClient();
    return useMutation({
        mutationFn: requestId => rooms.cancelRequest(requestId),
        onSuccess: () => queryClient.invalidateQueries({ queryKey: OWN_REQUESTS_KEY }),
        onError: showErrorToast,
    });
}

/** The room as stored on this device, so that it also loads offline. */
export function useRoom(roomId) {
    const { rooms } = useMessenger();
    const query = useQuery({ queryKey: ['room', roomId], queryFn: () => rooms.get(roomId) });
    useMessengerEvent('roomChanged', changedRoomId => changedRoomId === roomId && query.refetch());
    return query;
}

/** The pending requests of a room that the user administers, and the mutation `{requestIds, status}` that decides them. */
export function usePendingJoinRequests(roomId) {
    const { rooms } = useMessenger();
    const query = useQuery({ queryKey: ['pendingJoinRequests', roomId], queryFn: () => rooms.listRequests(roomId) });
    useMessengerEvent('joinRequestsChanged', () => query.refetch());

    const decision = useMutation({
        mutationFn: ({ requestIds, status }) => rooms.decide(roomId, requestIds, status),
        onError: showErrorToast,
        onSettled: () => query.refetch(),
    });
    return { query, decision };
}
