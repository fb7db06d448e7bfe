import AppearanceScreen from './AppearanceScreen';
import BlockedUsersScreen from './BlockedUsersScreen';
import ChangePasswordScreen from './ChangePasswordScreen';
import DeleteAccountScreen from './DeleteAccountScreen';
import DeviceFingerprintScreen from './DeviceFingerprintScreen';
import DevicesScreen from './DevicesScreen';
import SettingsScreen from './SettingsScreen';
import SignOutScreen from './SignOutScreen';

export default [
    { name: 'Settings', component: SettingsScreen },
    { name: 'ChangePassword', component: ChangePasswordScreen },
    { name: 'DeviceFingerprint', component: DeviceFingerprintScreen },
    { name: 'Devices', component: DevicesScreen },
    { name: 'BlockedUsers', component: BlockedUsersScreen },
    { name: 'Appearance', component: AppearanceScreen },
    { name: 'SignOut', component: SignOutScreen },
    { name: 'DeleteAccount', component: DeleteAccountScreen },
];
