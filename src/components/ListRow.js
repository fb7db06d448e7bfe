import { StyleSheet, Switch, View } from 'react-native';

import { SPACING } from '~/global/theme';

import AppIcon from './AppIcon';
import AppText from './AppText';
import Touchable from './Touchable';
import { useAppTheme } from './useAppTheme';

/**
 * A row of a ListSection or a sheet. It is a button with `onPress`, a radio button with `onPress` and a boolean
 * `isSelected`, and a switch with `onSwitchChange`. `left` and `right` are elements.
 */
export default function ListRow({
    icon,
    left,
    title,
    description,
    value,
    right,
    onPress,
    isDestructive = false,
    disabled = false,
    hasChevron = false,
    isSelected,
    switchValue,
    onSwitchChange,
    style,
    children,
    ...touchableProps
}) {
    const { colors } = useAppTheme();
    const isSelectable = isSelected !== undefined;
    const rowStyle = [styles.row, disabled && styles.disabled, style];

    const content = (
        <>
            {icon ? <AppIcon name={icon} size={22} color={isDestructive ? 'error' : 'textSecondary'} /> : left}
            <View style={styles.text}>
                <AppText color={isDestructive ? 'error' : 'text'}>{title}</AppText>
                {Boolean(description) && (
                    <AppText variant="subhead" color="textSecondary">
                        {description}
                    </AppText>
                )}
                {children}
            </View>
            {Boolean(value) && (
                <AppText variant="subhead" color="textSecondary" numberOfLines={1} style={styles.value}>
                    {value}
                </AppText>
            )}
            {right}
            {isSelectable && (
                <AppIcon
                    name={isSelected ? 'check-circle' : 'circle-outline'}
                    size={22}
                    color={isSelected ? 'accent' : 'outline'}
                />
            )}
            {hasChevron && <AppIcon name="chevron-right" size={22} color="outline" style={styles.chevron} />}
        </>
    );

    if (onSwitchChange) {
        return (
            <View aria-disabled={disabled} style={rowStyle}>
                {content}
                <Switch
                    aria-label={title}
                    value={switchValue}
                    disabled={disabled}
                    onValueChange={onSwitchChange}
                    hitSlop={SPACING.md}
                    thumbColor={colors.switchThumb}
                    trackColor={{ false: colors.outline, true: colors.accent }}
                />
            </View>
        );
    }
    if (!onPress) {
        return <View style={rowStyle}>{content}</View>;
    }
    const radioProps = isSelectable ? { role: 'radio', 'aria-checked': isSelected } : {};
    return (
        <Touchable onPress={onPress} disabled={disabled} style={rowStyle} {...radioProps} {...touchableProps}>
            {content}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 14,
        minHeight: 52,
        paddingHorizontal: SPACING.lg,
        paddingVertical: SPACING.md,
    },
    disabled: { opacity: 0.5 },
    text: { flex: 1 },
    value: { maxWidth: '40%' },
    chevron: { marginHorizontal: -SPACING.sm + 2 },
});
