import AppText from '~/components/AppText';
import { getErrorMessage } from '~/global/errors';

/** Says why a message's download failed, and renders nothing when it has not. */
export default function DownloadError({ message, palette, style }) {
    const code = message.local.downloadErrorCode;
    if (!code) {
        return null;
    }
    return (
        <AppText variant="caption" color={palette.error} style={style}>
            {getErrorMessage({ code })}
        </AppText>
    );
}
