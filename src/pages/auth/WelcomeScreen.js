import { StyleSheet, useWindowDimensions, View } from 'react-native';

import PointList from '~/components/account/PointList';
import AppButton from '~/components/AppButton';
import Banner from '~/components/Banner';
import Mark from '~/components/Mark';
import { parseInviteCode } from '~/global/inviteCodes';
import { formatServerName } from '~/global/serverName';
import { SPACING } from '~/global/theme';

import EraseLocalDataButton from './EraseLocalDataButton';
import HeroLayout from './HeroLayout';
import { useServerUrl } from './useServerUrl';

/** Below this window height, in text-scaled points, the benefits would push the buttons off the screen. */
const MIN_HEIGHT_FOR_BENEFITS = 720;

const BENEFITS = [
    { icon: 'incognito', title: 'No phone number, no e-mail', text: 'Just a username and a password.' },
    { icon: 'lock-outline', title: 'End-to-end encrypted', text: 'Only the people in a chat can read it.' },
    { icon: 'cloud-off-outline', title: 'Nothing left behind', text: 'The server deletes what it has delivered.' },
];

function InviteBanner({ invite, serverUrl, onChooseServer }) {
    const title = invite.kind === 'user' ? `${invite.username} invited you` : 'You’re invited to a room';
    if (invite.serverUrl === serverUrl) {
        return <Banner tone="info" icon="email-open-outline" title={title} text="Sign up or sign in to continue." />;
    }
    return (
        <Banner
            tone="warning"
            icon="email-open-outline"
            title={title}
            text={`To accept, you need an account on ${formatServerName(invite.serverUrl)}.`}
            actions={[{ label: 'Use that server', onPress: () => onChooseServer(invite.serverUrl) }]}
        />
    );
}

export default function WelcomeScreen({ navigation, pendingLink }) {
    const serverUrl = useServerUrl();
    const { height, fontScale } = useWindowDimensions();
    const invite = pendingLink ? parseInviteCode(pendingLink) : null;

    const openServerForm = params => navigation.navigate('Server', params);
    const openForm = name => (serverUrl ? navigation.navigate(name) : openServerForm({ nextScreen: name }));

    return (
        <HeroLayout
            symbol={<Mark size={88} />}
            title="Tacet"
            description="Private, anonymous messaging."
            footer={
                <>
                    <AppButton label="Sign up" onPress={() => openForm('SignUp')} />
                    <AppButton label="Sign in" variant="secondary" onPress={() => openForm('SignIn')} />
                    <AppButton
                        label={serverUrl ? `Server: ${formatServerName(serverUrl)}` : 'Choose a server'}
                        variant="text"
                        isCompact
                        onPress={() => openServerForm()}
                    />
                    <EraseLocalDataButton />
                </>
            }
        >
            {invite && (
                <InviteBanner
                    invite={invite}
                    serverUrl={serverUrl}
                    onChooseServer={address => openServerForm({ address })}
                />
            )}
            {!invite && height / fontScale >= MIN_HEIGHT_FOR_BENEFITS && (
                <View style={styles.benefits}>
                    <PointList points={BENEFITS} />
                </View>
            )}
        </HeroLayout>
    );
}

const styles = StyleSheet.create({
    benefits: { alignSelf: 'center', width: '100%', maxWidth: 330, marginTop: SPACING.lg },
});
