import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';

import Banner from '~/components/Banner';
import ListRow from '~/components/ListRow';
import ListSection from '~/components/ListSection';
import { getErrorMessage } from '~/global/errors';
import { SPACING } from '~/global/theme';

import { usePendingJoinRequests } from '../roomQueries';
import DecisionButtons from './DecisionButtons';
import RequesterRow from './RequesterRow';

const MAX_INLINE_REQUEST_COUNT = 3;

/** The first pending requests. JoinRequestsScreen lists them all and decides several at once. */
export default function RequestsSection({ roomId }) {
    const navigation = useNavigation();
    const { query, decision } = usePendingJoinRequests(roomId);
    const requests = query.data ?? [];

    if (query.isError) {
        return (
            <Banner
                tone="error"
                title="Join requests didn’t load"
                text={getErrorMessage(query.error)}
                actions={[{ label: 'Retry', onPress: () => query.refetch() }]}
                style={styles.banner}
            />
        );
    }
    if (requests.length === 0) {
        return null;
    }
    return (
        <ListSection title="Asking to join">
            {requests.slice(0, MAX_INLINE_REQUEST_COUNT).map(request => (
                <View key={request.id}>
                    <RequesterRow request={request} />
                    <DecisionButtons
                        requestIds={[request.id]}
                        subject={request.username}
                        decision={decision}
                        isCompact
                        style={styles.buttons}
                    />
                </View>
            ))}
            {requests.length > 1 && (
                <ListRow
                    description="Approve or reject several at once"
                    title={`See all ${requests.length} requests`}
                    hasChevron
                    onPress={() => navigation.navigate('JoinRequests', { conversationId: roomId })}
                />
            )}
        </ListSection>
    );
}

const styles = StyleSheet.create({
    banner: { marginHorizontal: SPACING.lg, marginBottom: SPACING.lg },
    buttons: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
