import { expect } from '@playwright/test';

/**
 * Opens the preview in its own browser context, and returns the page with controls for its stand-ins.
 * Each `launch` keeps the storage of the device and resets the stand-ins.
 */
export async function createDevice({ context, previewUrl, serverUrl, name, platform = 'android' }) {
    const page = await context.newPage();
    const requestedUrls = [];
    const pageErrors = [];
    page.on('request', request => requestedUrls.push(request.url()));
    page.on('websocket', socket => requestedUrls.push(socket.url()));
    page.on('pageerror', error => pageErrors.push(error.stack ?? error.message));

    /** Calls `adapters[adapterName][methodName](...values)` in the page. */
    function callAdapter(adapterName, methodName, ...values) {
        return page.evaluate(call => window.preview.adapters[call.adapterName][call.methodName](...call.values), {
            adapterName,
            methodName,
            values,
        });
    }

    return {
        name,
        page,
        requestedUrls,
        pageErrors,
        callAdapter,

        /** Cold-starts the app. `link` is the URL that launched it; `parameters` join the preview's query. */
        async launch({ link, parameters } = {}) {
            const query = { device: name, server: serverUrl, platform, controls: 'hidden', ...parameters };
            await page.goto(`${previewUrl}/?${new URLSearchParams({ ...query, ...(link && { link }) })}`);
            expect(pageErrors, `uncaught errors while launching ${name}`).toEqual([]);
        },

        setAppState: state => callAdapter('appState', 'setState', state),
        setOnline: isOnline => callAdapter('network', 'setOnline', isOnline),
        setBiometricResult: result => callAdapter('biometrics', 'setResult', result),
        setBiometricAvailability: patch => callAdapter('biometrics', 'setAvailability', patch),
        setCameraPermission: status => callAdapter('cameraPermission', 'setStatus', status),
        openLink: url => callAdapter('linking', 'receiveUrl', url),
        getClipboardText: () => callAdapter('clipboard', 'getText'),
        getLinkingCalls: () => page.evaluate(() => window.preview.adapters.linking.calls),

        /** Holds a PNG, such as another device's screenshot, in front of the open scanner. */
        async showToScanner(image) {
            await expect(page.getByTestId('qr-scanner').last()).toBeVisible();
            await page.evaluate(
                base64 => window.preview.scanner.showImage(new Blob([Uint8Array.fromBase64(base64)])),
                image.toString('base64'),
            );
        },
    };
}
