import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '~/global/theme';
import { getMenuAccessibilityProps, LONG_PRESS_DELAY_MS } from '~/pages/conversation/bubble/bubbleStyle';

import DownloadError from './common/DownloadError';
import FileRow from './common/FileRow';
import { isVisual } from './common/labels';
import MediaBadge from './common/MediaBadge';
import { DEFAULT_PALETTE, OUTGOING_PALETTE } from './common/palettes';
import VisualTile from './common/VisualTile';
import { useTransfer } from './hooks/useTransfer';
import VoiceRow from './voice/VoiceRow';

const MAX_WIDTH = 240;
const MAX_WINDOW_FRACTION = 0.68;
const MAX_HEIGHT_RATIO = 4 / 3;
// A picture beyond these ratios is cropped, so that its controls and its time still fit.
const MIN_ASPECT_RATIO = 9 / 16;
const MAX_ASPECT_RATIO = 2;

/** A tall picture gets narrower, unless a caption, quote or error needs the full width. */
function getTileSize({ width = 4, height = 3 }, { maxWidth, isFullWidth }) {
    const aspectRatio = Math.min(MAX_ASPECT_RATIO, Math.max(MIN_ASPECT_RATIO, width / height));
    const tileHeight = Math.round(Math.min(maxWidth / aspectRatio, maxWidth * MAX_HEIGHT_RATIO));
    return { width: isFullWidth ? maxWidth : Math.round(tileHeight * aspectRatio), height: tileHeight };
}

/** The attachment inside a message bubble. `footer` holds the time and status, and is null when there is a caption. */
export default function AttachmentContent({ message, footer, onLongPress }) {
    const transfer = useTransfer(message);
    const maxWidth = Math.min(MAX_WIDTH, Math.round(useWindowDimensions().width * MAX_WINDOW_FRACTION));
    const { content, local } = message;
    const palette = message.isOutgoing ? OUTGOING_PALETTE : DEFAULT_PALETTE;
    const pressableProps = {
        onLongPress,
        delayLongPress: LONG_PRESS_DELAY_MS,
        ...getMenuAccessibilityProps(onLongPress),
    };
    const rowProps = { message, transfer, palette, pressableProps };

    if (isVisual(message)) {
        const isFullWidth = Boolean(content.text || content.reply_to || local.downloadErrorCode);
        const { width, height } = getTileSize(content, { maxWidth, isFullWidth });
        return (
            <View style={{ minWidth: width }}>
                <VisualTile message={message} transfer={transfer} pressableProps={pressableProps} style={{ height }}>
                    {footer && <MediaBadge style={styles.mediaFooter}>{footer}</MediaBadge>}
                </VisualTile>
                <DownloadError
                    message={message}
                    palette={palette}
                    style={[styles.error, styles.errorBelowMedia, { width }]}
                />
            </View>
        );
    }
    const Row = content.kind === 'voice' ? VoiceRow : FileRow;
    return (
        <View style={{ minWidth: maxWidth }}>
            <Row
                {...rowProps}
                footer={footer}
                style={[styles.row, !footer && styles.rowAboveCaption, { width: maxWidth }]}
            />
            <DownloadError message={message} palette={palette} style={[styles.error, { width: maxWidth }]} />
        </View>
    );
}

const styles = StyleSheet.create({
    mediaFooter: { position: 'absolute', right: SPACING.sm, bottom: SPACING.sm },
    row: { paddingLeft: SPACING.sm, paddingRight: SPACING.md, paddingVertical: SPACING.sm },
    rowAboveCaption: { paddingBottom: 0 },
    error: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.sm },
    errorBelowMedia: { paddingTop: SPACING.sm },
});
