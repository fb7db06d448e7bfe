import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';

import AppText from '~/components/AppText';
import ConfirmDialog from '~/components/ConfirmDialog';
import IconButton from '~/components/IconButton';
import Touchable from '~/components/Touchable';
import { useAppTheme } from '~/components/useAppTheme';
import { RADIUS, SPACING } from '~/global/theme';

import { describeItems } from './common/labels';
import { listFileIds, useDraftAttachments } from './hooks/useDraftAttachments';
import DraftThumbnail from './preview/DraftThumbnail';
import ImportErrorBanner from './preview/ImportErrorBanner';

const THUMBNAIL_SIZE = 40;

/** Above the composer: the files that were attached but not sent, and those that could not be attached. */
export default function DraftAttachmentsBar({ conversationId }) {
    const { colors } = useAppTheme();
    const navigation = useNavigation();
    const { items, errors, remove } = useDraftAttachments(conversationId);
    const [isConfirming, setIsConfirming] = useState(false);

    function discardItems() {
        setIsConfirming(false);
        remove(listFileIds(items));
    }

    return (
        <>
            <ImportErrorBanner errors={errors} onDismiss={remove} />
            {items.length > 0 && (
                <View style={[styles.bar, { backgroundColor: colors.surface }]}>
                    <Touchable
                        aria-label={`Review ${describeItems(items)}`}
                        onPress={() => navigation.navigate('AttachmentPreview', { conversationId })}
                        style={styles.summary}
                    >
                        <DraftThumbnail item={items[0]} size={THUMBNAIL_SIZE} />
                        <View style={styles.text}>
                            <AppText variant="label">{`${describeItems(items)} not sent yet`}</AppText>
                            <AppText variant="caption" color="accent">
                                Review and send
                            </AppText>
                        </View>
                    </Touchable>
                    <IconButton
                        icon="close"
                        label="Discard attachments"
                        size={20}
                        color="textSecondary"
                        onPress={() => setIsConfirming(true)}
                    />
                    <ConfirmDialog
                        isVisible={isConfirming}
                        title={`Discard ${describeItems(items)}?`}
                        message="Anything you took with Tacet’s camera isn’t saved anywhere else."
                        confirmLabel="Discard"
                        isDestructive
                        onConfirm={discardItems}
                        onDismiss={() => setIsConfirming(false)}
                    />
                </View>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    bar: {
        flexDirection: 'row',
        alignItems: 'center',
        marginHorizontal: SPACING.sm,
        marginTop: SPACING.sm,
        paddingRight: SPACING.xs,
        borderRadius: RADIUS.lg,
    },
    summary: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.md,
        padding: SPACING.sm,
        borderRadius: RADIUS.lg,
    },
    text: { flex: 1 },
});
