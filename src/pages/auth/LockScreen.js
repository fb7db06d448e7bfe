import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMutation } from '@tanstack/react-query';
import { Formik } from 'formik';

import CurrentPasswordField from '~/components/account/CurrentPasswordField';
import { useBiometrics } from '~/components/account/useBiometrics';
import AppButton from '~/components/AppButton';
import Banner from '~/components/Banner';
import Mark from '~/components/Mark';
import { getErrorMessage, hasErrorCode } from '~/global/errors';
import { formatDuration } from '~/global/formatting';
import { SPACING } from '~/global/theme';
import { validateCurrentPassword } from '~/global/validation';
import { useServices } from '~/store/hooks';

import HeroLayout from './HeroLayout';
import LockHelpButton from './LockHelpButton';
import { useLockout } from './useLockout';

const ATTEMPT_WARNING_THRESHOLD = 2;

function describePasswordError(error, remainingAttemptCount) {
    const message = getErrorMessage(error);
    const shouldWarn = remainingAttemptCount > 0 && remainingAttemptCount <= ATTEMPT_WARNING_THRESHOLD;
    if (!hasErrorCode(error, 'password_incorrect') || !shouldWarn) {
        return message;
    }
    return `${message}. ${remainingAttemptCount === 1 ? '1 try' : `${remainingAttemptCount} tries`} left before a wait.`;
}

/** Prompts once on each return to the app, and again only when `prompt` is called. */
function useBiometricPrompt() {
    const { adapters, lock } = useServices();
    const { mutate, error } = useMutation({ mutationFn: lock.unlockWithBiometrics });

    useEffect(() => {
        const promptIfDue = () => lock.isPromptDue() && mutate();
        promptIfDue();
        return adapters.appState.subscribe(promptIfDue);
    }, [adapters, lock, mutate]);

    return { prompt: () => mutate(), promptError: error };
}

/** Shows nothing that identifies the account. */
export default function LockScreen({ navigation }) {
    const { adapters, lock } = useServices();
    const { biometrics } = useBiometrics();
    const { prompt, promptError } = useBiometricPrompt();
    const { remainingSeconds, refreshLockout } = useLockout();
    const isLockedOut = remainingSeconds > 0;
    const canPrompt = biometrics?.isEnabled && biometrics.status === 'available';
    const isPasswordRequired = biometrics !== undefined && !canPrompt && !isLockedOut;
    const passwordFieldRef = useRef(null);

    useEffect(() => {
        if (isPasswordRequired && navigation.isFocused()) {
            passwordFieldRef.current.focus();
        }
    }, [isPasswordRequired, navigation]);

    async function unlock({ password }, { resetForm }) {
        try {
            await lock.unlockWithPassword(password);
        } catch (error) {
            adapters.haptics.play('error');
            const { remainingMs, remainingAttemptCount } = await refreshLockout();
            const message = remainingMs > 0 ? undefined : describePasswordError(error, remainingAttemptCount);
            resetForm({ status: { fieldName: 'password', value: '', message } });
        }
    }

    function validate({ password }) {
        const message = validateCurrentPassword(password);
        return message ? { password: message } : {};
    }

    return (
        <HeroLayout
            symbol={<Mark size={72} />}
            title="Tacet is locked"
            description="Unlock to see your chats."
            footer={<LockHelpButton onSignIn={() => navigation.navigate('SignIn')} />}
        >
            <Formik initialValues={{ password: '' }} validate={validate} validateOnBlur={false} onSubmit={unlock}>
                {({ isSubmitting, submitForm }) => (
                    <View style={styles.form}>
                        {isLockedOut && (
                            <Banner
                                tone="error"
                                icon="timer-sand"
                                title="Too many wrong passwords"
                                text={`Try again in ${formatDuration(remainingSeconds)}`}
                            />
                        )}
                        {promptError && !isLockedOut && <Banner tone="warning" text={getErrorMessage(promptError)} />}
                        <CurrentPasswordField ref={passwordFieldRef} editable={!isLockedOut} />
                        <AppButton
                            label="Unlock"
                            isLoading={isSubmitting}
                            disabled={isLockedOut}
                            onPress={submitForm}
                        />
                        {canPrompt && (
                            <AppButton
                                label={`Use ${biometrics.name}`}
                                icon={biometrics.icon}
                                variant="secondary"
                                disabled={isLockedOut}
                                onPress={prompt}
                            />
                        )}
                    </View>
                )}
            </Formik>
        </HeroLayout>
    );
}

const styles = StyleSheet.create({
    form: { gap: SPACING.md },
});
