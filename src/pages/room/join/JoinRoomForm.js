import { StyleSheet } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { Formik } from 'formik';

import AppButton from '~/components/AppButton';
import Banner from '~/components/Banner';
import FormField from '~/components/FormField';
import FormScreen from '~/components/FormScreen';
import { FONTS } from '~/global/theme';
import { parseRoomId, validateRoomId } from '~/global/validation';

import CodePhraseField from '../CodePhraseField';
import { useJoinRoom } from './useJoinRoom';

function validateValues({ roomId }) {
    const error = validateRoomId(roomId);
    return error ? { roomId: error } : {};
}

export default function JoinRoomForm({ initialRoomId = '', onRoomIdChange, onRequested }) {
    const navigation = useNavigation();
    const join = useJoinRoom({ initialRoomId, onRequested });

    function changeRoomId(text) {
        join.changeRoomId(text);
        onRoomIdChange(parseRoomId(text) ?? '');
    }

    function renderForm({ isSubmitting, submitForm }) {
        const footer = (
            <>
                {join.errors.form && <Banner tone="error" text={join.errors.form} />}
                <AppButton label="Ask to join" isLoading={isSubmitting} onPress={submitForm} />
            </>
        );
        return (
            <FormScreen
                title="Join room"
                description="If an admin lets you in, members will see your username."
                footer={footer}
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
                    onChangeText={changeRoomId}
                    onSubmitEditing={submitForm}
                    style={styles.roomId}
                />
                {!join.isRoomFound && (
                    <AppButton
                        label="Scan room QR"
                        icon="qrcode-scan"
                        variant="secondary"
                        onPress={() => navigation.navigate('ScanRoom')}
                    />
                )}
                {join.hasCodePhrase && (
                    <CodePhraseField
                        hint="Capital letters don’t matter."
                        error={join.errors.codePhrase}
                        autoFocus
                        onChangeText={join.clearErrors}
                    />
                )}
            </FormScreen>
        );
    }

    return (
        <Formik
            initialValues={{ roomId: initialRoomId, codePhrase: '' }}
            validate={validateValues}
            onSubmit={values => join.submit(values.codePhrase)}
        >
            {renderForm}
        </Formik>
    );
}

const styles = StyleSheet.create({
    roomId: { fontFamily: FONTS.mono, fontSize: 14 },
});
