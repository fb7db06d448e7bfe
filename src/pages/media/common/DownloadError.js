import { StyleSheet } from 'react-native';

import AppText from '~/components/AppText';
import { getErrorMessage } from '~/global/errors';
import { SPACING } from '~/global/theme';

/** Says why a message's download failed, and renders nothing when it has not. */
export default function DownloadError({ message, palette, style }) {
    const code = message.local.downloadErrorCode;
    if (!code) {
        return null;
    }
    return (
        <AppText variant="caption" color={palette.error} style={[styles.text, style]}>
            {getErrorMessage({ code })}
        </AppText>
    );
}

const styles = StyleSheet.create({
    text: { paddingTop: SPACING.sm },
});
