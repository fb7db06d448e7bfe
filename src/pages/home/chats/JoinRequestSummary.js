import { useNavigation } from '@react-navigation/native';

import ListRow from '~/components/ListRow';
import ListSection from '~/components/ListSection';
import { formatCount } from '~/global/formatting';
import { useOwnJoinRequests } from '~/pages/room/roomQueries';

/** Links to Rooms while one of the user's join requests is pending or rejected. An approved room is its own row. */
export default function JoinRequestSummary() {
    const navigation = useNavigation();
    const { data: requests = [] } = useOwnJoinRequests();
    const rejectedCount = requests.filter(request => request.status === 'rejected').length;
    const pendingCount = requests.filter(request => request.status === 'pending').length;
    if (rejectedCount + pendingCount === 0) {
        return null;
    }

    return (
        <ListSection>
            <ListRow
                icon={rejectedCount > 0 ? 'cancel' : 'clock-outline'}
                title={
                    rejectedCount > 0
                        ? `${formatCount(rejectedCount, 'room request')} rejected`
                        : `Waiting to join ${formatCount(pendingCount, 'room')}`
                }
                hasChevron
                onPress={() => navigation.navigate('Rooms')}
            />
        </ListSection>
    );
}
