import { useFormikContext } from 'formik';

/** The props for the last field of a form. */
export function useSubmitOnReturn() {
    const { isSubmitting, submitForm } = useFormikContext();
    return { returnKeyType: 'go', onSubmitEditing: isSubmitting ? undefined : submitForm };
}
