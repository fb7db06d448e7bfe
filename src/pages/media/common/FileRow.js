import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import ActionSheet from '~/components/ActionSheet';
import AppText from '~/components/AppText';
import { SPACING } from '~/global/theme';

import { useFileExport } from '../hooks/useFileExport';
import { getFileIcon } from './fileIcons';
import { describeFile, describeProgress } from './labels';
import RoundControl from './RoundControl';
import TransferControl from './TransferControl';

/** A file's icon, name and size. A tap downloads it, or offers to open or save it once it is stored. */
export default function FileRow({ message, transfer, palette, detail, style, pressableProps }) {
    const { share, save, isExporting } = useFileExport();
    const [sheetMessageKey, setSheetMessageKey] = useState(null);
    const { content, local } = message;
    const description = [describeFile(content), detail].filter(Boolean).join(' · ');
    const status = isExporting ? 'Opening…' : (describeProgress(transfer) ?? description);

    function handlePress() {
        if (local.isStored && !isExporting) {
            setSheetMessageKey(message.key);
        } else if (transfer.isDownloadable) {
            transfer.download();
        }
    }

    const control =
        transfer.phase === 'stored' ? (
            <RoundControl icon={getFileIcon(content)} tone={palette.control} />
        ) : (
            <TransferControl transfer={transfer} content={content} tone={palette.quietControl} isDecorative />
        );

    // The Cancel button stays outside the row's own button, where screen readers can reach it.
    return (
        <View style={[styles.row, style]}>
            {transfer.isRunning && control}
            <Pressable
                role="button"
                aria-label={`${transfer.isDownloadable ? 'Download' : 'Open'} ${content.file_name}, ${status}`}
                onPress={handlePress}
                style={({ pressed }) => [styles.row, styles.button, pressed && styles.pressed]}
                {...pressableProps}
            >
                {!transfer.isRunning && control}
                <View style={styles.text}>
                    <AppText variant="label" color={palette.text} numberOfLines={2}>
                        {content.file_name}
                    </AppText>
                    <AppText variant="caption" color={palette.secondary} style={styles.status}>
                        {status}
                    </AppText>
                </View>
            </Pressable>
            <ActionSheet
                isVisible={sheetMessageKey === message.key}
                onDismiss={() => setSheetMessageKey(null)}
                title={content.file_name}
                actions={[
                    { icon: 'open-in-new', label: 'Open in another app', onPress: () => share(message) },
                    { icon: 'tray-arrow-down', label: 'Save to files', onPress: () => save(message) },
                ]}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md - 2 },
    button: { flex: 1, minHeight: 44 },
    pressed: { opacity: 0.7 },
    text: { flex: 1 },
    status: { fontVariant: ['tabular-nums'] },
});
