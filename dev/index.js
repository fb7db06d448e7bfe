// Entry point of the browser preview: the app with stand-ins for everything that needs a phone.
// Query parameters: device (a separate device per name), server, platform, link (the launch URL), controls=hidden.
import { registerRootComponent } from 'expo';

import { registerPushTasks } from '~/services/notifications/pushReceiver';

import App from '../App';
import { showControls } from './preview/controls';
import { loadFonts } from './preview/fonts';
import { importTestLogin } from './preview/importTestLogin';
import { createBrowserAdapters } from './standIns/browserAdapters';
import { createQrScannerStandIn } from './standIns/qrScanner';

const parameters = new URLSearchParams(location.search);
const deviceName = parameters.get('device') ?? 'default';
const scanner = createQrScannerStandIn();
const adapters = createBrowserAdapters({
    deviceName,
    serverUrl: parameters.get('server') ?? process.env.EXPO_PUBLIC_SERVER_URL,
    platform: parameters.get('platform') ?? 'android',
    initialUrl: parameters.get('link'),
    QrScanner: scanner.QrScanner,
});

// Playwright drives the stand-ins through this object.
window.preview = { adapters, scanner };

if (parameters.get('controls') !== 'hidden') {
    showControls({ adapters, scanner, deviceName });
}

async function startPreview() {
    // Only `npm run dev` creates the test logins; the static preview starts every device empty.
    if (__DEV__) {
        await importTestLogin({ adapters, deviceName });
    }
    registerPushTasks(adapters);
    await loadFonts();
    registerRootComponent(() => <App adapters={adapters} />);
}

startPreview();
