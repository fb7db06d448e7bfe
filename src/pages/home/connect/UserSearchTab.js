import { Keyboard, StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { Formik } from 'formik';

import AppButton from '~/components/AppButton';
import Avatar from '~/components/Avatar';
import EmptyState from '~/components/EmptyState';
import ErrorState from '~/components/ErrorState';
import Fingerprint from '~/components/Fingerprint';
import FormField from '~/components/FormField';
import ListRow from '~/components/ListRow';
import ListSection from '~/components/ListSection';
import { findInviteCodes } from '~/global/inviteCodes';
import { SPACING } from '~/global/theme';
import { normalizeUsername, validateUsername } from '~/global/validation';
import { useMessenger } from '~/store/hooks';

import StartChatButton from './StartChatButton';

function UserMatch({ contact }) {
    return (
        <View style={styles.match}>
            <ListSection style={styles.matchCard}>
                <ListRow
                    left={<Avatar id={contact.accountId} name={contact.username} />}
                    title={contact.username}
                    description={contact.isBlocked && 'You blocked this person'}
                >
                    {contact.keys.map(key => (
                        <Fingerprint
                            key={key.id}
                            value={key.fingerprint}
                            color="textSecondary"
                            isCompact
                            style={styles.fingerprint}
                        />
                    ))}
                </ListRow>
            </ListSection>
            <StartChatButton contact={contact} />
        </View>
    );
}

/**
 * Looks a username up only on submit, so that the server never receives partly typed names. The field also takes a
 * pasted invite, because many apps show a `tacet://` link as plain text.
 */
export default function UserSearchTab() {
    const navigation = useNavigation();
    const { contacts, identity } = useMessenger();
    const lookup = useMutation({ mutationFn: username => contacts.findByUsername(username) });

    function validateValues({ username }) {
        if (findInviteCodes(username).length > 0) {
            return {};
        }
        const isOwn = normalizeUsername(username) === identity.username;
        const error = isOwn ? 'That’s your own username' : validateUsername(username);
        return error ? { username: error } : {};
    }

    function submitSearch({ username }) {
        Keyboard.dismiss();
        const [invite] = findInviteCodes(username);
        if (invite) {
            navigation.navigate('Profile', { code: invite.code });
        } else {
            lookup.mutate(username);
        }
    }

    function renderResult(submitForm) {
        if (lookup.isError) {
            return <ErrorState title="Couldn’t search" error={lookup.error} onRetry={submitForm} />;
        }
        if (!lookup.isSuccess) {
            return <AppButton label="Find user" isLoading={lookup.isPending} onPress={submitForm} />;
        }
        if (!lookup.data) {
            return (
                <EmptyState
                    icon="account-question-outline"
                    tone="neutral"
                    title="No user found"
                    description="Check the spelling, or ask for their QR code."
                />
            );
        }
        return <UserMatch contact={lookup.data} />;
    }

    return (
        <Formik
            initialValues={{ username: '' }}
            validate={validateValues}
            onSubmit={async values => submitSearch(values)}
        >
            {({ submitForm }) => (
                <View style={styles.tab}>
                    <FormField
                        name="username"
                        label="Username"
                        hint="Type an exact username, or paste an invite."
                        autoFocus
                        autoCapitalize="none"
                        autoCorrect={false}
                        autoComplete="off"
                        returnKeyType="search"
                        onChangeText={lookup.reset}
                        onSubmitEditing={submitForm}
                    />
                    {renderResult(submitForm)}
                </View>
            )}
        </Formik>
    );
}

const styles = StyleSheet.create({
    tab: { flexGrow: 1, gap: SPACING.lg, padding: SPACING.lg },
    match: { gap: SPACING.md },
    matchCard: { marginHorizontal: 0, marginBottom: 0 },
    fingerprint: { marginTop: SPACING.xs },
});
