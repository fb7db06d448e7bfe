import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppText from '~/components/AppText';
import ConnectionIndicator from '~/components/ConnectionIndicator';
import Header from '~/components/Header';
import IconButton from '~/components/IconButton';
import Screen from '~/components/Screen';
import { RADIUS, SPACING } from '~/global/theme';

import ConversationList from './ConversationList';
import ConversationMenu from './ConversationMenu';

const CONNECT_BUTTON_SIZE = 56;

export default function ChatsScreen({ navigation }) {
    const insets = useSafeAreaInsets();
    const [menu, setMenu] = useState(null);

    const header = (
        <Header
            isLarge
            hasBackButton={false}
            actions={
                <>
                    <IconButton icon="magnify" label="Search chats" onPress={() => navigation.navigate('Search')} />
                    <IconButton icon="cog-outline" label="Settings" onPress={() => navigation.navigate('Settings')} />
                </>
            }
        >
            <View style={styles.title}>
                <AppText role="heading" variant="largeTitle" maxFontSizeMultiplier={1.4}>
                    Chats
                </AppText>
                <ConnectionIndicator />
            </View>
        </Header>
    );

    return (
        <Screen header={header} edges={['left', 'right']}>
            <ConversationList paddingBottom={insets.bottom + CONNECT_BUTTON_SIZE + SPACING.xxl} onOpenMenu={setMenu} />

            <IconButton
                icon="plus"
                label="Connect"
                variant="filled"
                size={28}
                onPress={() => navigation.navigate('Connect')}
                style={[styles.connectButton, { bottom: insets.bottom + SPACING.lg }]}
            />
            <ConversationMenu menu={menu} onChange={setMenu} />
        </Screen>
    );
}

const styles = StyleSheet.create({
    title: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.md },
    connectButton: {
        position: 'absolute',
        right: SPACING.lg,
        width: CONNECT_BUTTON_SIZE,
        height: CONNECT_BUTTON_SIZE,
        borderRadius: RADIUS.bubble,
        boxShadow: '0 4px 14px rgba(0, 0, 0, 0.24)',
    },
});
