import { useRef } from 'react';

import Form from '~/components/Form';
import FormField from '~/components/FormField';
import { validateCodePhrase, validateRoomName } from '~/global/validation';
import { useMessenger } from '~/store/hooks';

import CodePhraseField from './CodePhraseField';

function validateValues({ name, codePhrase }) {
    return { name: validateRoomName(name), codePhrase: codePhrase.trim() ? validateCodePhrase(codePhrase) : undefined };
}

export default function CreateRoomScreen({ navigation }) {
    const { rooms } = useMessenger();
    const codePhraseRef = useRef(null);

    async function createRoom(values) {
        navigation.replace('RoomCreated', { conversationId: await rooms.create(values) });
    }

    return (
        <Form
            title="Create room"
            description="You’ll be its admin. Nobody gets in until you approve them."
            initialValues={{ name: '', codePhrase: '' }}
            validate={validateValues}
            submitLabel="Create room"
            onSubmit={createRoom}
        >
            <FormField
                name="name"
                label="Room name"
                hint="Only members can read it."
                autoFocus
                autoComplete="off"
                returnKeyType="next"
                submitBehavior="submit"
                onSubmitEditing={() => codePhraseRef.current.focus()}
            />
            <CodePhraseField
                ref={codePhraseRef}
                label="Code phrase (optional)"
                hint="People have to enter it before they can ask to join."
            />
        </Form>
    );
}
