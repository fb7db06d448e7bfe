import { StyleSheet } from 'react-native';

import Avatar from '~/components/Avatar';
import Fingerprint from '~/components/Fingerprint';
import ListRow from '~/components/ListRow';
import { SPACING } from '~/global/theme';

/** The requester's username, and the fingerprint of each of their devices. */
export default function RequesterRow({ request, ...rowProps }) {
    return (
        <ListRow
            left={<Avatar id={request.accountId} name={request.username} size={40} />}
            title={request.username}
            {...rowProps}
        >
            {request.fingerprints.map(fingerprint => (
                <Fingerprint
                    key={fingerprint}
                    value={fingerprint}
                    color="textSecondary"
                    isCompact
                    style={styles.fingerprint}
                />
            ))}
        </ListRow>
    );
}

const styles = StyleSheet.create({
    fingerprint: { marginTop: SPACING.xs },
});
