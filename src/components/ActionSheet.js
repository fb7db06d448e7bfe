import { StyleSheet } from 'react-native';

import { SPACING } from '~/global/theme';

import AppText from './AppText';
import BottomSheet from './BottomSheet';
import ListRow from './ListRow';

/**
 * `actions` is a list of `{icon, label, description, onPress, isDestructive, isSelected}`; falsy entries are skipped.
 * A press calls `onDismiss`, then the action's `onPress`.
 */
export default function ActionSheet({ isVisible, onDismiss, title, header, actions }) {
    function runAction(action) {
        onDismiss();
        action();
    }

    return (
        <BottomSheet isVisible={isVisible} onDismiss={onDismiss} label={title}>
            {Boolean(title) && (
                <AppText role="heading" variant="headline" numberOfLines={2} style={styles.title}>
                    {title}
                </AppText>
            )}
            {header}
            {actions.filter(Boolean).map(({ label, onPress, ...rowProps }) => (
                <ListRow key={label} title={label} onPress={() => runAction(onPress)} {...rowProps} />
            ))}
        </BottomSheet>
    );
}

const styles = StyleSheet.create({
    title: { marginHorizontal: SPACING.lg, marginTop: SPACING.md, marginBottom: SPACING.sm },
});
