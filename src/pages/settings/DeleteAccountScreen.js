import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import CurrentPasswordField from '~/components/account/CurrentPasswordField';
import PointList from '~/components/account/PointList';
import ConfirmDialog from '~/components/ConfirmDialog';
import Form from '~/components/Form';
import { showToast } from '~/components/toast';
import { SPACING } from '~/global/theme';
import { validateCurrentPassword } from '~/global/validation';
import { useServices } from '~/store/hooks';
import { selectSession } from '~/store/reducers/session';

const CONSEQUENCES = [
    {
        icon: 'cloud-off-outline',
        tone: 'error',
        title: 'The server forgets you',
        text: 'Your keys, room memberships and undelivered messages are deleted.',
    },
    {
        icon: 'cellphone-remove',
        tone: 'error',
        title: 'This device is wiped',
        text: 'Other devices are signed out. Your contacts keep what you sent them.',
    },
    {
        icon: 'calendar-clock-outline',
        tone: 'error',
        title: 'Your username is released',
        text: 'After 30 days, anyone can take it.',
    },
];

export default function DeleteAccountScreen() {
    const { account } = useServices();
    const { username } = useSelector(selectSession);
    const [confirmation, setConfirmation] = useState(null);

    async function requestConfirmation() {
        Keyboard.dismiss();
        const isConfirmed = await new Promise(resolve => setConfirmation({ resolve }));
        setConfirmation(null);
        return isConfirmed;
    }

    async function deleteAccount({ password }) {
        if (await requestConfirmation()) {
            await account.deleteAccount(password);
            showToast('Account deleted');
        }
    }

    return (
        <Form
            title="Delete account"
            initialValues={{ password: '' }}
            validate={({ password }) => ({ password: validateCurrentPassword(password) })}
            onSubmit={deleteAccount}
            fieldNamesByErrorCode={{ password_incorrect: 'password' }}
            submitLabel="Delete account"
            isDestructive
        >
            <View style={styles.consequences}>
                <PointList points={CONSEQUENCES} />
            </View>
            <CurrentPasswordField />
            <ConfirmDialog
                isVisible={confirmation !== null}
                title="Delete your account?"
                message={`${username} will be deleted for good. This can’t be undone.`}
                confirmLabel="Delete"
                isDestructive
                onConfirm={() => confirmation?.resolve(true)}
                onDismiss={() => confirmation?.resolve(false)}
            />
        </Form>
    );
}

const styles = StyleSheet.create({
    consequences: { marginBottom: SPACING.sm },
});
