import { StyleSheet, View } from 'react-native';

import AppIcon from '~/components/AppIcon';
import AppText from '~/components/AppText';
import IconButton from '~/components/IconButton';
import { useAppTheme } from '~/components/useAppTheme';
import { getErrorMessage } from '~/global/errors';
import { formatFileSize } from '~/global/formatting';
import { RADIUS, SPACING } from '~/global/theme';

/** Says why the most recent of the failed imports in `errors` was not attached. Dismissing it dismisses them all. */
export default function ImportErrorBanner({ errors, onDismiss }) {
    const { colors } = useAppTheme();
    if (errors.length === 0) {
        return null;
    }
    const { errorCode, content } = errors[errors.length - 1];
    const size = content.size_bytes > 0 ? ` · ${formatFileSize(content.size_bytes)}` : '';
    const others = errors.length > 1 ? ` and ${errors.length - 1} more` : '';

    return (
        <View role="alert" style={[styles.banner, { backgroundColor: colors.errorContainer }]}>
            <AppIcon name="alert-circle-outline" size={20} color="error" />
            <View style={styles.text}>
                <AppText variant="label" color="error">
                    {getErrorMessage({ code: errorCode })}
                </AppText>
                <AppText variant="caption" color="textSecondary" numberOfLines={1} ellipsizeMode="middle">
                    {`${content.file_name}${size}${others}`}
                </AppText>
            </View>
            <IconButton
                icon="close"
                label="Dismiss"
                size={20}
                color="textSecondary"
                onPress={() => onDismiss(errors.map(error => error.fileId))}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    banner: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.md,
        marginHorizontal: SPACING.sm,
        marginTop: SPACING.sm,
        paddingLeft: 14,
        paddingRight: SPACING.xs,
        borderRadius: RADIUS.lg,
    },
    text: { flex: 1, paddingVertical: 10 },
});
