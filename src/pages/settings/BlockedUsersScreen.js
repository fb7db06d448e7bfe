import { useMutation, useQuery } from '@tanstack/react-query';

import AppButton from '~/components/AppButton';
import Avatar from '~/components/Avatar';
import EmptyState from '~/components/EmptyState';
import Header from '~/components/Header';
import ListRow from '~/components/ListRow';
import ListSection from '~/components/ListSection';
import QueryResult from '~/components/QueryResult';
import Screen from '~/components/Screen';
import { showErrorToast, showToast } from '~/components/toast';
import { useMessenger, useMessengerEvent } from '~/store/hooks';

function BlockedUserRow({ user: { accountId, username }, onUnblocked }) {
    const { contacts } = useMessenger();
    const unblocking = useMutation({
        mutationFn: () => contacts.unblock(accountId),
        onSuccess() {
            showToast(`${username} unblocked`);
            return onUnblocked();
        },
        onError: showErrorToast,
    });

    return (
        <ListRow
            left={<Avatar id={accountId} name={username} size={40} />}
            title={username}
            right={
                <AppButton
                    label="Unblock"
                    aria-label={`Unblock ${username}`}
                    variant="secondary"
                    isCompact
                    isLoading={unblocking.isPending}
                    onPress={() => unblocking.mutate()}
                />
            }
        />
    );
}

function BlockedUserList({ users, onUnblocked }) {
    if (users.length === 0) {
        return (
            <EmptyState
                icon="account-cancel-outline"
                title="Nobody is blocked"
                description="To block someone, open their chat and tap their name."
            />
        );
    }
    return (
        <ListSection footer="Blocked users can’t message you or find you by username. They aren’t told.">
            {users.map(user => (
                <BlockedUserRow key={user.accountId} user={user} onUnblocked={onUnblocked} />
            ))}
        </ListSection>
    );
}

export default function BlockedUsersScreen() {
    const { contacts } = useMessenger();
    const query = useQuery({ queryKey: ['blockedUsers'], queryFn: () => contacts.listBlocked() });
    const reload = () => query.refetch();
    useMessengerEvent('contactChanged', reload);

    return (
        <Screen header={<Header title="Blocked users" />} isScrollable>
            <QueryResult query={query}>{users => <BlockedUserList users={users} onUnblocked={reload} />}</QueryResult>
        </Screen>
    );
}
