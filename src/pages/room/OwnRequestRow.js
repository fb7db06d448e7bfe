import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import AppButton from '~/components/AppButton';
import IconBadge from '~/components/IconBadge';
import IconButton from '~/components/IconButton';
import ListRow from '~/components/ListRow';
import { SPACING } from '~/global/theme';
import { selectConversation } from '~/store/reducers/conversations';

import { REQUEST_STATUSES } from './requestStatuses';
import { useCancelJoinRequest } from './roomQueries';

export default function OwnRequestRow({ request }) {
    const cancellation = useCancelJoinRequest();
    const roomName = useSelector(state => selectConversation(state, request.roomId)?.title);
    const { icon, tone, title } = REQUEST_STATUSES[request.status];
    const cancelRequest = () => cancellation.mutate(request.id);

    return (
        <ListRow
            left={<IconBadge icon={icon} tone={tone} size={40} />}
            title={title}
            description={roomName ?? `Room ${request.roomId.slice(0, 8)}`}
            right={
                request.status === 'pending' ? (
                    <AppButton
                        label="Cancel"
                        style={styles.cancel}
                        variant="text"
                        isCompact
                        isLoading={cancellation.isPending}
                        onPress={cancelRequest}
                    />
                ) : (
                    <IconButton
                        icon="close"
                        label="Dismiss"
                        size={20}
                        color="textSecondary"
                        disabled={cancellation.isPending}
                        onPress={cancelRequest}
                    />
                )
            }
            style={styles.row}
        />
    );
}

const styles = StyleSheet.create({
    cancel: { paddingHorizontal: SPACING.sm },
    row: { paddingRight: SPACING.xs },
});
