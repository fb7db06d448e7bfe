import { use } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { NavigationContext } from '@react-navigation/native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '~/global/theme';

import AppText from './AppText';
import IconButton from './IconButton';

const BACK_ICON = Platform.select({
    ios: { icon: 'chevron-left', size: 32 },
    default: { icon: 'arrow-left', size: 24 },
});

/** `children` replace the title. `onBack` defaults to popping the stack. */
export default function Header({
    title,
    subtitle,
    isLarge = false,
    hasBackButton = true,
    onBack,
    actions,
    style,
    children,
}) {
    const navigation = use(NavigationContext);
    const insets = useSafeAreaInsets();
    const titleVariant = isLarge ? 'largeTitle' : 'title';

    return (
        <View style={[{ paddingTop: insets.top }, style]}>
            <View style={[styles.bar, isLarge && styles.largeBar]}>
                {hasBackButton && (
                    <IconButton {...BACK_ICON} label="Back" onPress={onBack ?? (() => navigation.goBack())} />
                )}
                <View style={[styles.content, !hasBackButton && styles.leadingContent]}>
                    {children}
                    {!children && Boolean(title) && (
                        <AppText
                            role="heading"
                            variant={subtitle ? 'headline' : titleVariant}
                            numberOfLines={1}
                            maxFontSizeMultiplier={1.4}
                        >
                            {title}
                        </AppText>
                    )}
                    {!children && Boolean(subtitle) && (
                        <AppText variant="caption" color="textSecondary" numberOfLines={1}>
                            {subtitle}
                        </AppText>
                    )}
                </View>
                {actions}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { flexDirection: 'row', alignItems: 'center', minHeight: 56, paddingHorizontal: SPACING.xs },
    largeBar: { minHeight: 64 },
    content: { flex: 1, paddingHorizontal: SPACING.xs },
    leadingContent: { paddingLeft: SPACING.md },
});
