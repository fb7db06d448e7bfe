import { StyleSheet, View } from 'react-native';

import AppText from '~/components/AppText';
import ConfirmDialog from '~/components/ConfirmDialog';
import { showErrorToast } from '~/components/toast';
import { useAppTheme } from '~/components/useAppTheme';
import { RADIUS, SPACING } from '~/global/theme';
import { useAdapters } from '~/store/hooks';

import { getLinkDestination } from '../bubble/textAnalysis';

export default function LinkDialog({ url, isVisible, onDismiss }) {
    const { colors } = useAppTheme();
    const { linking } = useAdapters();
    const { host, address, hasNonAsciiHost } = getLinkDestination(url);

    function openLink() {
        onDismiss();
        linking.openUrl(address).catch(showErrorToast);
    }

    return (
        <ConfirmDialog
            isVisible={isVisible}
            title="Open this link?"
            message="It opens in your browser, and the site will see your IP address."
            confirmLabel="Open"
            onConfirm={openLink}
            onDismiss={onDismiss}
        >
            <View style={[styles.address, { backgroundColor: colors.pressed }]}>
                <AppText variant="headline">{host}</AppText>
                <AppText variant="caption" color="textSecondary" numberOfLines={5}>
                    {address}
                </AppText>
            </View>
            {hasNonAsciiHost && (
                <AppText variant="subhead" color="warning">
                    This address has letters that can imitate another site.
                </AppText>
            )}
        </ConfirmDialog>
    );
}

const styles = StyleSheet.create({
    address: { gap: SPACING.xs, padding: SPACING.md, borderRadius: RADIUS.md },
});
