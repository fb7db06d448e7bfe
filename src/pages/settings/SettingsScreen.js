import { useSelector } from 'react-redux';

import AppText from '~/components/AppText';
import Header from '~/components/Header';
import ListRow from '~/components/ListRow';
import ListSection from '~/components/ListSection';
import Screen from '~/components/Screen';
import { useAdapters } from '~/store/hooks';
import { selectSettings } from '~/store/reducers/settings';

import BiometricsRow from './BiometricsRow';
import DefaultTimerRow from './DefaultTimerRow';
import ProfileCard from './ProfileCard';

export default function SettingsScreen({ navigation }) {
    const { config } = useAdapters();
    const { notificationChoice } = useSelector(selectSettings);
    const getLinkProps = name => ({ hasChevron: true, onPress: () => navigation.navigate(name) });

    return (
        <Screen header={<Header title="Settings" />} isScrollable>
            <ProfileCard onPress={() => navigation.navigate('Connect', { tab: 'show' })} />
            <ListSection title="Security">
                <BiometricsRow />
                <ListRow
                    icon="form-textbox-password"
                    title="Change password"
                    description="Signs out your other devices"
                    {...getLinkProps('ChangePassword')}
                />
                <ListRow
                    icon="shield-key-outline"
                    title="Key fingerprint"
                    description="Lets others verify this device"
                    {...getLinkProps('DeviceFingerprint')}
                />
                <ListRow
                    icon="cellphone-link"
                    title="Devices"
                    description="Where you’re signed in"
                    {...getLinkProps('Devices')}
                />
            </ListSection>
            <ListSection title="Privacy">
                <DefaultTimerRow />
                <ListRow
                    icon="account-cancel-outline"
                    title="Blocked users"
                    description="People who can’t reach you"
                    {...getLinkProps('BlockedUsers')}
                />
            </ListSection>
            <ListSection title="App">
                <ListRow
                    icon="bell-outline"
                    title="Notifications"
                    description={notificationChoice === 'on' ? 'On' : 'Off'}
                    {...getLinkProps('Notifications')}
                />
                <ListRow
                    icon="palette-outline"
                    title="Appearance"
                    description="Theme and accent colour"
                    {...getLinkProps('Appearance')}
                />
            </ListSection>
            <ListSection title="Account">
                <ListRow
                    icon="logout"
                    title="Sign out"
                    description="Keep or erase your chats"
                    {...getLinkProps('SignOut')}
                />
                <ListRow
                    icon="trash-can-outline"
                    title="Delete account"
                    description="Removes it for good"
                    isDestructive
                    {...getLinkProps('DeleteAccount')}
                />
            </ListSection>
            <AppText variant="caption" color="textSecondary" align="center">
                Tacet {config.appVersion}
            </AppText>
        </Screen>
    );
}
