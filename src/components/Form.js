import { Formik, useFormikContext } from 'formik';

import { getErrorMessage } from '~/global/errors';
import { useAdapters } from '~/store/hooks';

import AppButton from './AppButton';
import Banner from './Banner';
import FormScreen from './FormScreen';

/** The refusal that belongs at field `name`, for as long as that field holds the refused value. */
export function useFieldRefusal(name) {
    const { status, values } = useFormikContext();
    return status?.fieldName === name && status.value === values[name] ? status.message : undefined;
}

function FormFooter({ submitLabel, isDestructive }) {
    const { status, isSubmitting, submitForm } = useFormikContext();

    return (
        <>
            {status && !status.fieldName && <Banner tone="error" text={status.message} />}
            <AppButton
                label={submitLabel}
                variant={isDestructive ? 'danger' : 'primary'}
                isLoading={isSubmitting}
                onPress={submitForm}
            />
        </>
    );
}

/**
 * A formik form on its own screen. A failed `onSubmit` keeps what was typed and shows the error: at the field that
 * `fieldNamesByErrorCode` names for it, or else above the button.
 *
 * @param {object} props
 * @param {(values: object) => Record<string, string | undefined>} props.validate
 */
export default function Form({
    title,
    description,
    initialValues,
    validate,
    onSubmit,
    fieldNamesByErrorCode = {},
    submitLabel,
    isDestructive,
    children,
}) {
    const { haptics } = useAdapters();

    function findErrors(values) {
        return Object.fromEntries(Object.entries(validate(values)).filter(([, message]) => message));
    }

    async function handleSubmit(values, { setStatus }) {
        setStatus(undefined);
        try {
            await onSubmit(values);
        } catch (error) {
            const fieldName = fieldNamesByErrorCode[error.code];
            haptics.play('error');
            setStatus({ message: getErrorMessage(error), fieldName, value: values[fieldName] });
        }
    }

    return (
        <Formik initialValues={initialValues} validate={findErrors} onSubmit={handleSubmit}>
            <FormScreen
                title={title}
                description={description}
                footer={<FormFooter submitLabel={submitLabel} isDestructive={isDestructive} />}
            >
                {children}
            </FormScreen>
        </Formik>
    );
}
