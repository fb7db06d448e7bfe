import { StyleSheet, View } from 'react-native';
import { useQuery } from '@tanstack/react-query';

import AppText from '~/components/AppText';
import Fingerprint from '~/components/Fingerprint';
import Header from '~/components/Header';
import IconBadge from '~/components/IconBadge';
import ListRow from '~/components/ListRow';
import ListSection from '~/components/ListSection';
import QueryResult from '~/components/QueryResult';
import Screen from '~/components/Screen';
import { showErrorToast, showToast } from '~/components/toast';
import { formatFingerprint } from '~/global/formatting';
import { SPACING } from '~/global/theme';
import { useAdapters, useMessenger } from '~/store/hooks';

export default function DeviceFingerprintScreen({ navigation }) {
    const { clipboard } = useAdapters();
    const { contacts } = useMessenger();
    const query = useQuery({ queryKey: ['ownCode'], queryFn: () => contacts.getOwnCode() });

    function copyFingerprint(fingerprint) {
        clipboard.setText(formatFingerprint(fingerprint)).then(() => showToast('Fingerprint copied'), showErrorToast);
    }

    return (
        <Screen header={<Header title="Key fingerprint" />} isScrollable>
            <QueryResult query={query}>
                {({ fingerprint }) => (
                    <>
                        <ListSection style={styles.section}>
                            <View style={styles.card}>
                                <IconBadge icon="shield-key-outline" />
                                <Fingerprint value={fingerprint} align="center" style={styles.fingerprint} />
                                <AppText variant="subhead" color="textSecondary" align="center">
                                    If a contact sees the same fingerprint for you, nobody is listening in between.
                                </AppText>
                            </View>
                        </ListSection>
                        <ListSection footer="Each of your devices has its own key. The private half never leaves the device.">
                            <ListRow
                                icon="qrcode"
                                title="Show as QR code"
                                hasChevron
                                onPress={() => navigation.navigate('Connect', { tab: 'show' })}
                            />
                            <ListRow icon="content-copy" title="Copy" onPress={() => copyFingerprint(fingerprint)} />
                        </ListSection>
                    </>
                )}
            </QueryResult>
        </Screen>
    );
}

const styles = StyleSheet.create({
    section: { marginTop: SPACING.xs },
    card: { alignItems: 'center', gap: SPACING.lg, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xl },
    fingerprint: { fontSize: 19, lineHeight: 30 },
});
