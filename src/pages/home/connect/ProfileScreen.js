import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useQuery } from '@tanstack/react-query';

import AppText from '~/components/AppText';
import Avatar from '~/components/Avatar';
import Banner from '~/components/Banner';
import EmptyState from '~/components/EmptyState';
import ErrorState from '~/components/ErrorState';
import Fingerprint from '~/components/Fingerprint';
import Header from '~/components/Header';
import ListSection from '~/components/ListSection';
import LoadingState from '~/components/LoadingState';
import ProfileHeader from '~/components/ProfileHeader';
import Screen from '~/components/Screen';
import Tag from '~/components/Tag';
import { formatCount } from '~/global/formatting';
import { parseInviteCode } from '~/global/inviteCodes';
import { formatServerName } from '~/global/serverName';
import { SPACING } from '~/global/theme';
import { useMessenger } from '~/store/hooks';

import StartChatButton from './StartChatButton';

/** Returns the EmptyState props of a resolution that offers no chat. */
function describeRefusal({ status, serverUrl }, invite) {
    switch (status) {
        case 'mismatch':
            return {
                icon: 'shield-alert-outline',
                tone: 'error',
                title: 'Fingerprints don’t match',
                description: `This code doesn’t match any device of ${invite.username}. It may be out of date, or someone may be posing as them. Ask them for a new code before you chat.`,
            };
        case 'own':
            return {
                icon: 'account-outline',
                title: 'That’s your own code',
                description: 'Show it to someone else, or scan theirs.',
            };
        case 'unknown_user':
            return {
                icon: 'account-question-outline',
                tone: 'neutral',
                title: 'No user found',
                description: 'The account behind this code is no longer available.',
            };
        case 'other_server':
            return {
                icon: 'web',
                tone: 'warning',
                title: 'This invite is for another server',
                description: `It only works with an account on ${formatServerName(serverUrl)}. To use it, sign out and choose that server.`,
            };
        default:
            return {
                icon: 'qrcode-remove',
                tone: 'neutral',
                title: 'That’s not a Tacet code',
                description: 'Ask them to open Connect in Tacet and show their QR code.',
            };
    }
}

function VerifiedProfile({ contact, fingerprint }) {
    const unverifiedKeyCount = contact.keys.filter(key => !key.isVerified).length;
    return (
        <>
            <View style={styles.profile}>
                <ProfileHeader
                    avatar={<Avatar id={contact.accountId} name={contact.username} size={96} />}
                    title={contact.username}
                >
                    <Tag
                        icon="shield-check"
                        label={unverifiedKeyCount > 0 ? 'Device verified' : 'Verified'}
                        style={styles.tag}
                    />
                </ProfileHeader>
                <ListSection>
                    <View style={styles.fingerprint}>
                        <Fingerprint value={fingerprint} align="center" />
                        <AppText variant="subhead" color="textSecondary" align="center">
                            The fingerprint in the code matches their device, so nobody is in between.
                        </AppText>
                    </View>
                </ListSection>
                {unverifiedKeyCount > 0 && (
                    <Banner
                        tone="warning"
                        text={`They use ${formatCount(unverifiedKeyCount, 'other device')} that you haven’t verified. You can do that in Contact info.`}
                        style={styles.inset}
                    />
                )}
                {contact.isBlocked && (
                    <Banner
                        tone="neutral"
                        icon="cancel"
                        text="You blocked this person. You can unblock them in the chat."
                        style={styles.inset}
                    />
                )}
            </View>
            <StartChatButton contact={contact} style={styles.startButton} />
        </>
    );
}

/** Shows what a scanned code or an opened invite link refers to. A room's code continues to JoinRoom. */
export default function ProfileScreen({ navigation, route }) {
    const { code } = route.params;
    const { contacts } = useMessenger();
    const invite = parseInviteCode(code);
    // With no cache time, a repeated scan never shows the verdict of an earlier one.
    const {
        data: resolution,
        error,
        refetch,
    } = useQuery({ queryKey: ['resolvedCode', code], queryFn: () => contacts.resolveCode(code), gcTime: 0 });

    useEffect(() => {
        if (resolution?.status === 'room') {
            navigation.replace('JoinRoom', { roomId: resolution.roomId });
        }
    }, [resolution, navigation]);

    function renderContent() {
        if (error) {
            return <ErrorState title="Couldn’t check the code" error={error} onRetry={() => refetch()} />;
        }
        if (!resolution || resolution.status === 'room') {
            return <LoadingState label="Checking the code…" />;
        }
        if (resolution.status === 'verified') {
            return <VerifiedProfile contact={resolution.contact} fingerprint={invite.fingerprint} />;
        }
        return (
            <EmptyState
                {...describeRefusal(resolution, invite)}
                actionLabel="Close"
                onAction={() => navigation.goBack()}
            />
        );
    }

    return (
        <Screen header={<Header />} isScrollable>
            {renderContent()}
        </Screen>
    );
}

const styles = StyleSheet.create({
    profile: { flexGrow: 1, justifyContent: 'center', paddingBottom: SPACING.xxl },
    tag: { marginTop: SPACING.xs, paddingVertical: SPACING.xs },
    fingerprint: { gap: SPACING.md, padding: SPACING.xl },
    inset: { marginHorizontal: SPACING.lg, marginBottom: SPACING.lg },
    startButton: { marginHorizontal: SPACING.lg },
});
