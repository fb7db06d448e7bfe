import { StyleSheet } from 'react-native';
import { useMutation } from '@tanstack/react-query';

import Form from '~/components/Form';
import ListRow from '~/components/ListRow';
import ListSection from '~/components/ListSection';
import { showErrorToast, showToast } from '~/components/toast';
import { validateCodePhrase } from '~/global/validation';
import { useMessenger } from '~/store/hooks';

import CodePhraseField from '../CodePhraseField';
import { useRoom } from '../roomQueries';

export default function CodePhraseScreen({ navigation, route }) {
    const roomId = route.params.conversationId;
    const { rooms } = useMessenger();
    const { data: room } = useRoom(roomId);

    async function saveCodePhrase(codePhrase) {
        await rooms.setCodePhrase(roomId, codePhrase);
        showToast(codePhrase === null ? 'Code phrase removed' : 'Code phrase saved');
        if (navigation.isFocused()) {
            navigation.goBack();
        }
    }

    const removal = useMutation({ mutationFn: () => saveCodePhrase(null), onError: showErrorToast });

    return (
        <Form
            title="Code phrase"
            description="People have to enter it before they can ask to join. Current members aren’t affected."
            initialValues={{ codePhrase: '' }}
            validate={({ codePhrase }) => ({ codePhrase: validateCodePhrase(codePhrase) })}
            submitLabel="Save"
            onSubmit={({ codePhrase }) => saveCodePhrase(codePhrase)}
        >
            <CodePhraseField label="New code phrase" hint="Tacet can’t show it again, so note it down." />
            {room?.hasCodePhrase && (
                <ListSection style={styles.removal}>
                    <ListRow
                        icon="key-remove"
                        title="Remove code phrase"
                        description="Anyone with the ID can then ask to join"
                        isDestructive
                        disabled={removal.isPending}
                        onPress={() => removal.mutate()}
                    />
                </ListSection>
            )}
        </Form>
    );
}

const styles = StyleSheet.create({
    removal: { marginHorizontal: 0 },
});
