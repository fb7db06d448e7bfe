import { inspect } from 'node:util';
import { AxiosError } from 'axios';

import openApiDocument from '../../../../server/openapi.json';
import { createApi } from '../createApi';

const SERVER_URL = 'https://chat.example.org';

function createTestApi({ status = 200, data = '' } = {}) {
    const onUnauthorized = jest.fn();
    const requests = [];
    async function httpAdapter(request) {
        requests.push(request);
        const response = { status, data, headers: {}, config: request };
        if (status >= 400) {
            throw new AxiosError('Request failed', AxiosError.ERR_BAD_RESPONSE, request, null, response);
        }
        return response;
    }
    const api = createApi({ serverUrl: SERVER_URL, token: 'secret-token', httpAdapter, onUnauthorized });
    return { api, requests, onUnauthorized };
}

test('every request is an operation of the OpenAPI document', async () => {
    const { api, requests } = createTestApi();
    const methods = Object.values(api).filter(member => typeof member === 'function');
    const operations = Object.entries(openApiDocument.paths).flatMap(([path, pathItem]) =>
        Object.keys(pathItem).map(method => `${method} ${path.replace(/{\w+}/g, 'ID')}`),
    );

    await Promise.all(methods.map(method => method('ID', 'ID')));

    expect(requests.map(({ method, url }) => `${method} ${url}`).filter(name => !operations.includes(name))).toEqual(
        [],
    );
});

test('the timeout is 10 seconds', async () => {
    const { api, requests } = createTestApi();

    await api.listRooms();

    expect(requests[0].timeout).toBe(10_000);
});

test('a path parameter cannot change the route', async () => {
    const { api, requests } = createTestApi();

    await api.findUser('../blocks?');

    expect(requests[0].url).toBe('/users/..%2Fblocks%3F');
});

test.each([
    [200, 'unexpected_response'],
    [401, 'unexpected_response'],
    [502, 'server_busy'],
])('a web page with status %i fails as %s and ends no session', async (status, code) => {
    const { api, onUnauthorized } = createTestApi({ status, data: '<html>Sign in to this network</html>' });

    await expect(api.listRooms()).rejects.toMatchObject({ code });

    expect(onUnauthorized).not.toHaveBeenCalled();
});

test('an error holds neither the token nor the password', async () => {
    const { api } = createTestApi({ status: 403, data: { error_code: 'password_incorrect' } });

    const error = await api.deleteAccount('secret-password').catch(refusal => refusal);

    expect(inspect(error, { depth: null })).not.toContain('secret-');
});
