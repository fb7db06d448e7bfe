import { AppError, hasErrorCode } from '~/global/errors';
import { normalizeServerUrl, validateServerUrl } from '~/global/validation';

import { createApi } from '../api/createApi';

/** Any valid username will do: only a Tacet server answers this route with `is_available`. */
const PROBE_USERNAME = 'tacet';

/** The server that sign-up and sign-in use. */
export function createServerAddress({ adapters, settings, session }) {
    const { config, network } = adapters;

    /** @returns {string | null} Null in a build with no default server, until the user has chosen one. */
    function getServerUrl() {
        return (
            session.getState().serverUrl ??
            settings.get().serverUrl ??
            normalizeServerUrl(config.defaultServerUrl ?? '')
        );
    }

    function createPublicApi(address = getServerUrl() ?? '') {
        if (validateServerUrl(address, config)) {
            throw new AppError('server_address_invalid');
        }
        return createApi({ serverUrl: normalizeServerUrl(address), httpAdapter: network.httpAdapter });
    }

    /** Saves `address` once a Tacet server has answered there. */
    async function chooseServer(address) {
        const api = createPublicApi(address);
        const response = await api.getUsernameAvailability(PROBE_USERNAME).catch(error => {
            throw hasErrorCode(error, 'not_found') ? new AppError('unexpected_response') : error;
        });
        if (typeof response?.is_available !== 'boolean') {
            throw new AppError('unexpected_response');
        }
        await settings.update({ serverUrl: api.serverUrl });
    }

    return { getServerUrl, createPublicApi, chooseServer };
}
