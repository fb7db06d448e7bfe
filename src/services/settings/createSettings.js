import pLimit from 'p-limit';

export const SETTINGS_DATABASE_NAME = 'settings';
const RECORD_NAME = 'settings';

export const DEFAULT_SETTINGS = {
    /** @type {'system' | 'light' | 'dark'} */
    themeMode: 'system',
    accent: 'teal',
    /** @type {'unasked' | 'on' | 'off'} */
    notificationChoice: 'unasked',
    /** The server chosen on Welcome, or `null` for the build's default. */
    serverUrl: null,
    /** iOS keeps secure storage across an uninstall but not this store, so `false` also detects a reinstall. */
    isInstalled: false,
};

/** The non-secret settings, stored as plain JSON. They never hold a username, an ID or a key. */
export function createSettings({ keyValueStorage, events }) {
    const database = keyValueStorage.open(SETTINGS_DATABASE_NAME);
    const runSerially = pLimit(1);
    let settings = DEFAULT_SETTINGS;

    function publishSettings(newSettings) {
        settings = newSettings;
        events.emit('settingsChanged', settings);
    }

    async function load() {
        const records = await database.getMany([RECORD_NAME]);
        publishSettings({ ...DEFAULT_SETTINGS, ...JSON.parse(records[RECORD_NAME] ?? '{}') });
    }

    function update(patch) {
        return runSerially(async () => {
            const newSettings = { ...settings, ...patch };
            await database.setMany({ [RECORD_NAME]: JSON.stringify(newSettings) });
            publishSettings(newSettings);
        });
    }

    return { load, get: () => settings, update };
}
