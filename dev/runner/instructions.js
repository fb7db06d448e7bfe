import os from 'node:os';

import { TEST_LOGIN_PASSWORD, TEST_LOGIN_USERNAMES } from '../seed/testLogins';

function getLanAddress() {
    const addresses = Object.values(os.networkInterfaces()).flat();
    return addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address ?? os.hostname();
}

function listPhoneSteps({ serverPort, metroPort, isOnLan }) {
    if (isOnLan) {
        return [`On the same Wi-Fi, open http://${getLanAddress()}:${metroPort} in the development build.`];
    }
    return [
        `USB (Android): adb reverse tcp:${metroPort} tcp:${metroPort} && adb reverse tcp:${serverPort} tcp:${serverPort}`,
        `Then open http://localhost:${metroPort} in the development build.`,
        'Wi-Fi: restart with npm run dev -- --lan',
    ];
}

export function formatInstructions({ serverUrl, previewUrl, ...phoneOptions }) {
    const formatSection = (title, lines) => [title, ...lines.map(line => `  ${line}`)].join('\n');
    const sections = [
        `Tacet is running. The server is at ${serverUrl}.`,
        formatSection('Browser preview (each ?device=NAME is a separate device):', [
            `${previewUrl}?device=first`,
            'The page stays blank until Metro has built its first bundle, which can take a minute.',
        ]),
        formatSection(
            `Test logins with some history (password: ${TEST_LOGIN_PASSWORD}):`,
            TEST_LOGIN_USERNAMES.map(username => `${previewUrl}?device=${username}`),
        ),
        formatSection('Phone (needs a development build, see docs/phone-build.md):', listPhoneSteps(phoneOptions)),
        'Press Ctrl-C to stop.',
    ];
    return `\n${sections.join('\n\n')}\n`;
}
