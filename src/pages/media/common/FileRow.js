import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import ActionSheet from '~/components/ActionSheet';
import AppText from '~/components/AppText';
import Touchable from '~/components/Touchable';
import { SPACING } from '~/global/theme';

import { useFileExport } from '../hooks/useFileExport';
import { getFileIcon } from './fileIcons';
import { describeFile, describeProgress } from './labels';
import RoundControl from './RoundControl';
import StatusLine from './StatusLine';
import TransferControl from './TransferControl';

/** A file's icon, name and size. A tap downloads it, or offers to open or save it once it is stored. */
export default function FileRow({ message, transfer, palette, detail, footer, style, pressableProps }) {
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

    // The row's button lies behind its content, so that Cancel and the footer stay separate for screen readers.
    return (
        <View style={[styles.row, style]}>
            <Touchable
                aria-label={`${transfer.isDownloadable ? 'Download' : 'Open'} ${content.file_name}, ${status}`}
                onPress={handlePress}
                style={StyleSheet.absoluteFill}
                {...pressableProps}
            />
            {transfer.phase === 'stored' ? (
                <RoundControl icon={getFileIcon(content)} tone={palette.control} />
            ) : (
                <TransferControl transfer={transfer} content={content} tone={palette.quietControl} isDecorative />
            )}
            <View style={styles.text}>
                <AppText aria-hidden variant="label" color={palette.text} numberOfLines={2}>
                    {content.file_name}
                </AppText>
                <StatusLine text={status} palette={palette} footer={footer} isTextHidden />
            </View>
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
    text: { flex: 1, gap: SPACING.xs, pointerEvents: 'none' },
});
