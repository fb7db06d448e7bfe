import { useFormikContext } from 'formik';

import FormField from '~/components/FormField';

/** The Formik field `codePhrase`, last in its form. Autocorrection is off so that the keyboard never changes it. */
export default function CodePhraseField(fieldProps) {
    const { isSubmitting, submitForm } = useFormikContext();
    return (
        <FormField
            name="codePhrase"
            label="Code phrase"
            autoCapitalize="none"
            autoCorrect={false}
            autoComplete="off"
            returnKeyType="done"
            onSubmitEditing={() => isSubmitting || submitForm()}
            {...fieldProps}
        />
    );
}
