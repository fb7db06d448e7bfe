import { useFormikContext } from 'formik';

import { useSubmitOnReturn } from '~/components/account/useSubmitOnReturn';
import AppButton from '~/components/AppButton';
import Form, { useFieldRefusal } from '~/components/Form';
import FormField from '~/components/FormField';
import { formatServerName } from '~/global/serverName';
import { normalizeServerUrl, validateServerUrl } from '~/global/validation';
import { useAdapters, useServices } from '~/store/hooks';

import { useServerUrl } from './useServerUrl';

function ServerFields() {
    const { defaultServerUrl } = useAdapters().config;
    const { values, setFieldValue } = useFormikContext();
    const canReset = Boolean(defaultServerUrl) && normalizeServerUrl(values.address) !== defaultServerUrl;

    return (
        <>
            <FormField
                name="address"
                label="Server address"
                placeholder="chat.example.org"
                hint="You can only chat with people on the same server."
                error={useFieldRefusal('address')}
                inputMode="url"
                autoCapitalize="none"
                autoCorrect={false}
                {...useSubmitOnReturn()}
            />
            {canReset && (
                <AppButton
                    label="Reset to default"
                    variant="text"
                    isCompact
                    onPress={() => setFieldValue('address', formatServerName(defaultServerUrl))}
                />
            )}
        </>
    );
}

/** Route params: `address` to suggest, and `nextScreen` to open in place of going back. */
export default function ServerScreen({ navigation, route }) {
    const { account, adapters } = useServices();
    const serverUrl = useServerUrl();
    const { address, nextScreen } = route.params ?? {};

    async function chooseServer(values) {
        await account.chooseServer(values.address);
        if (nextScreen) {
            navigation.replace(nextScreen);
        } else {
            navigation.popToTop();
        }
    }

    return (
        <Form
            title="Choose a server"
            description="Anyone can run a Tacet server. It passes your messages on and can’t read them."
            initialValues={{ address: formatServerName(address ?? serverUrl ?? '') }}
            validate={values => ({ address: validateServerUrl(values.address, adapters.config) })}
            onSubmit={chooseServer}
            fieldNamesByErrorCode={{ unexpected_response: 'address' }}
            submitLabel="Use this server"
        >
            <ServerFields />
        </Form>
    );
}
