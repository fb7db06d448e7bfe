import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Formik } from 'formik';

import AppButton from '~/components/AppButton';
import Banner from '~/components/Banner';
import FormField from '~/components/FormField';
import FormScreen from '~/components/FormScreen';
import { FONTS } from '~/global/theme';
import { validateRoomId } from '~/global/validation';

import CodePhraseField from '../CodePhraseField';
import RoomScanner from './RoomScanner';
import { useJoinRoom } from './useJoinRoom';

function validateValues({ roomId }) {
    const error = validateRoomId(roomId);
    return error ? { roomId: error } : {};
}

export default function JoinRoomForm({ initialRoomId = '', onShowStatus }) {
    const [isScanning, setIsScanning] = useState(false);
    const join = useJoinRoom({ initialRoomId, onShowStatus });

    function renderForm({ submitForm, setFieldValue }) {
        function handleScan(roomId) {
            setFieldValue('roomId', roomId);
            join.changeRoomId(roomId);
            setIsScanning(false);
        }

        if (isScanning) {
            return <RoomScanner onScan={handleScan} onClose={() => setIsScanning(false)} />;
        }
        return (
            <FormScreen
                title="Join room"
                description="An admin reviews your request. If you get in, members will see your username."
                footer={<AppButton label="Ask to join" isLoading={join.isSubmitting} onPress={submitForm} />}
            >
                <FormField
                    name="roomId"
                    label="Room ID"
                    hint={join.isRoomFound ? 'Room found' : 'Paste the ID or the whole invite link.'}
                    hintColor={join.isRoomFound ? 'accent' : undefined}
                    error={join.errors.roomId}
                    autoCapitalize="none"
                    autoCorrect={false}
                    autoComplete="off"
                    returnKeyType="go"
                    onChangeText={join.changeRoomId}
                    onSubmitEditing={submitForm}
                    style={styles.roomId}
                />
                {!join.isRoomFound && (
                    <AppButton
                        label="Scan room QR"
                        icon="qrcode-scan"
                        variant="secondary"
                        onPress={() => setIsScanning(true)}
                    />
                )}
                {join.hasCodePhrase && (
                    <CodePhraseField
                        hint="This room has one. Capital letters don’t matter."
                        error={join.errors.codePhrase}
                        autoFocus
                        onChangeText={join.clearErrors}
                    />
                )}
                {join.errors.form && <Banner tone="error" text={join.errors.form} />}
            </FormScreen>
        );
    }

    return (
        <Formik
            initialValues={{ roomId: initialRoomId, codePhrase: '' }}
            validate={validateValues}
            onSubmit={async values => join.submit(values.codePhrase)}
        >
            {renderForm}
        </Formik>
    );
}

const styles = StyleSheet.create({
    roomId: { fontFamily: FONTS.mono, fontSize: 14 },
});
