import { StyleSheet } from 'react-native';

import AppButton from '~/components/AppButton';
import FormScreen from '~/components/FormScreen';
import { openConversation } from '~/pages/openConversation';

import RoomInvite from './RoomInvite';

export default function RoomCreatedScreen({ navigation, route }) {
    const { conversationId } = route.params;
    return (
        <FormScreen
            title="Your room is ready"
            description="People can ask to join with this code. You’ll find it again in Room settings."
            footer={<AppButton label="Open room" onPress={() => openConversation(navigation, conversationId)} />}
        >
            <RoomInvite roomId={conversationId} style={styles.invite} />
        </FormScreen>
    );
}

const styles = StyleSheet.create({
    invite: { flexGrow: 1, justifyContent: 'center' },
});
