import axios from 'axios';

import { AppError } from '~/global/errors';
import { REQUEST_TIMEOUT_MS } from '~/global/limits';

const TIMEOUT_ERROR_CODES = [axios.AxiosError.ECONNABORTED, axios.AxiosError.ETIMEDOUT];

/** An AxiosError holds the request, with its token and password, so it is replaced and not kept as a cause. */
function convertToAppError({ code, response }) {
    if (TIMEOUT_ERROR_CODES.includes(code)) {
        return new AppError('timeout');
    }
    if (!response) {
        return new AppError('network_unreachable');
    }
    const { data, status } = response;
    if (typeof data?.error_code === 'string') {
        return new AppError(data.error_code, { ...data, status });
    }
    // Without the server's error shape, the response came from a proxy or from some other service.
    return new AppError(status >= 500 ? 'server_busy' : 'unexpected_response', { status });
}

/** Returns an axios instance whose calls resolve to the response body and reject with an `AppError`. */
export function createHttpClient({ serverUrl, httpAdapter, headers, timeoutMs = REQUEST_TIMEOUT_MS, onUnauthorized }) {
    const httpClient = axios.create({ baseURL: serverUrl, adapter: httpAdapter, headers, timeout: timeoutMs });

    httpClient.interceptors.response.use(
        ({ data, status }) => {
            // A captive portal answers every request with status 200 and a web page.
            if (typeof data === 'string' && data !== '') {
                throw new AppError('unexpected_response', { status });
            }
            return data;
        },
        axiosError => {
            const error = convertToAppError(axiosError);
            if (error.code === 'unauthorized') {
                onUnauthorized?.();
            }
            throw error;
        },
    );

    return httpClient;
}
