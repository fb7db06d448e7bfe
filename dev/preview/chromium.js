import fs from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
    const directories = process.env.PATH.split(path.delimiter);
    const candidates = EXECUTABLE_NAMES.flatMap(name => directories.map(directory => path.join(directory, name)));
    const executablePath = process.env.TACET_CHROMIUM_PATH ?? candidates.find(candidate => fs.existsSync(candidate));
    if (!executablePath) {
        throw new Error('Chromium is not on PATH. Install it, or set TACET_CHROMIUM_PATH to its executable.');
    }
    return executablePath;
}

export function getChromiumLaunchOptions() {
    return {
        executablePath: findChromium(),
        args: [
            '--disable-gpu',
            '--disable-quic',
            '--use-fake-device-for-media-stream',
            '--autoplay-policy=no-user-gesture-required',
        ],
    };
}
