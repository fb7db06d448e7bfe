/** Uses XMLHttpRequest because fetch reports no upload progress. */
function sendRequest({ method, url, headers, body, responseType, signal, onProgress }) {
    return new Promise((resolve, reject) => {
        const request = new XMLHttpRequest();
        request.open(method, url);
        request.responseType = responseType;
        Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));
        (body ? request.upload : request).onprogress = event => onProgress(event.loaded);
        request.onload = () => resolve(request);
        request.onerror = () => reject(new Error(`${method} request failed`));
        request.onabort = () => reject(new Error(`${method} request aborted`));
        signal.throwIfAborted();
        signal.addEventListener('abort', () => request.abort());
        request.send(body);
    });
}

export function createBrowserTransfers({ files }) {
    return {
        async upload({ path, fieldName, ...options }) {
            const body = new FormData();
            body.append(fieldName, await files.getBlob(path));
            const { status, response } = await sendRequest({ ...options, method: 'POST', body, responseType: 'text' });
            return { status, body: response };
        },

        async download({ path, ...options }) {
            const { status, response } = await sendRequest({ ...options, method: 'GET', responseType: 'blob' });
            if (status >= 300) {
                return { errorStatus: status };
            }
            files.setBlob(path, response);
            return { errorStatus: null };
        },
    };
}
