import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import AppIcon from '~/components/AppIcon';
import AppText from '~/components/AppText';
import Header from '~/components/Header';
import ListRow from '~/components/ListRow';
import ListSection from '~/components/ListSection';
import Screen from '~/components/Screen';
import { showErrorToast } from '~/components/toast';
import Touchable from '~/components/Touchable';
import { useAppTheme } from '~/components/useAppTheme';
import { ACCENTS, MIN_TOUCH_SIZE, RADIUS, SPACING } from '~/global/theme';
import { useServices } from '~/store/hooks';
import { selectSettings } from '~/store/reducers/settings';

const THEME_MODES = [
    { value: 'system', title: 'Same as device', icon: 'theme-light-dark' },
    { value: 'light', title: 'Light', icon: 'white-balance-sunny' },
    { value: 'dark', title: 'Dark', icon: 'weather-night' },
];

function ChatPreview() {
    const { colors } = useAppTheme();

    return (
        <View aria-hidden style={[styles.preview, { borderColor: colors.divider }]}>
            <View style={[styles.bubble, styles.incoming, { backgroundColor: colors.incomingBubble }]}>
                <AppText>How does this one look?</AppText>
            </View>
            <View style={[styles.bubble, styles.outgoing, { backgroundColor: colors.outgoingBubble }]}>
                <AppText color="onOutgoingBubble">Just right</AppText>
            </View>
        </View>
    );
}

function AccentSwatch({ preset, isSelected, onPress }) {
    const { dark } = useAppTheme();
    const backgroundColor = (dark ? preset.dark : preset.light).accent;

    return (
        <Touchable
            role="radio"
            aria-label={preset.label}
            aria-checked={isSelected}
            onPress={onPress}
            style={styles.swatch}
        >
            <View style={[styles.swatchColor, { backgroundColor }]}>
                {isSelected && <AppIcon name="check" size={22} color="onAccent" />}
            </View>
        </Touchable>
    );
}

export default function AppearanceScreen() {
    const { settings } = useServices();
    const { themeMode, accent } = useSelector(selectSettings);
    const updateSettings = patch => settings.update(patch).catch(showErrorToast);

    return (
        <Screen header={<Header title="Appearance" />} isScrollable>
            <ChatPreview />
            <ListSection title="Theme">
                {THEME_MODES.map(({ value, ...rowProps }) => (
                    <ListRow
                        key={value}
                        {...rowProps}
                        isSelected={value === themeMode}
                        onPress={() => updateSettings({ themeMode: value })}
                    />
                ))}
            </ListSection>
            <ListSection title="Accent colour">
                <View role="radiogroup" aria-label="Accent colour" style={styles.swatches}>
                    {Object.entries(ACCENTS).map(([name, preset]) => (
                        <AccentSwatch
                            key={name}
                            preset={preset}
                            isSelected={name === accent}
                            onPress={() => updateSettings({ accent: name })}
                        />
                    ))}
                </View>
            </ListSection>
        </Screen>
    );
}

const styles = StyleSheet.create({
    preview: {
        gap: SPACING.md,
        margin: SPACING.lg,
        marginTop: SPACING.xs,
        padding: SPACING.lg,
        borderRadius: RADIUS.lg,
        borderWidth: 1,
    },
    bubble: { maxWidth: '90%', paddingHorizontal: SPACING.md, paddingVertical: 7, borderRadius: RADIUS.bubble },
    incoming: { alignSelf: 'flex-start' },
    outgoing: { alignSelf: 'flex-end' },
    swatches: { flexDirection: 'row', justifyContent: 'space-between', padding: SPACING.md },
    swatch: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, padding: SPACING.xs, borderRadius: RADIUS.pill },
    swatchColor: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
