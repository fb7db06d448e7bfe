import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useSignOut } from '~/components/account/useSignOut';
import AppButton from '~/components/AppButton';
import ConfirmDialog from '~/components/ConfirmDialog';
import FormScreen from '~/components/FormScreen';
import ListRow from '~/components/ListRow';
import ListSection from '~/components/ListSection';

export default function SignOutScreen() {
    const signOut = useSignOut();
    const [shouldErase, setShouldErase] = useState(false);
    const [isConfirming, setIsConfirming] = useState(false);

    const footer = shouldErase ? (
        <AppButton label="Erase and sign out" variant="danger" onPress={() => setIsConfirming(true)} />
    ) : (
        <AppButton label="Sign out" isLoading={signOut.isPending} onPress={() => signOut.mutate({ shouldErase })} />
    );

    return (
        <FormScreen
            title="Sign out"
            description="You’ll need your username and password to sign in again. Neither can be recovered."
            footer={footer}
        >
            <ListSection style={styles.choices}>
                <ListRow
                    icon="lock-outline"
                    title="Keep my chats"
                    description="They stay encrypted on this device until you sign in again."
                    isSelected={!shouldErase}
                    onPress={() => setShouldErase(false)}
                />
                <ListRow
                    icon="trash-can-outline"
                    title="Erase my chats"
                    description="Also removes this device from your account."
                    isSelected={shouldErase}
                    onPress={() => setShouldErase(true)}
                />
            </ListSection>
            <ConfirmDialog
                isVisible={isConfirming}
                title="Erase chats on this device?"
                message="The server has no copy of them. This can’t be undone."
                confirmLabel="Erase"
                isDestructive
                isLoading={signOut.isPending}
                onConfirm={() => signOut.mutate({ shouldErase })}
                onDismiss={() => setIsConfirming(false)}
            />
        </FormScreen>
    );
}

const styles = StyleSheet.create({
    choices: { marginHorizontal: 0 },
});
