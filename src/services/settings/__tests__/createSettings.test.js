import EventEmitter from 'eventemitter3';

import { createNodeAdapters } from '../../../../dev/testing/nodeAdapters';
import { createSettings } from '../createSettings';

test('parallel updates all survive a restart', async () => {
    const dependencies = { keyValueStorage: createNodeAdapters().keyValueStorage, events: new EventEmitter() };
    const settings = createSettings(dependencies);
    await Promise.all([settings.update({ themeMode: 'dark' }), settings.update({ accent: 'rose' })]);

    const restartedSettings = createSettings(dependencies);
    await restartedSettings.load();

    expect(restartedSettings.get()).toMatchObject({ themeMode: 'dark', accent: 'rose' });
});

test('a failed write leaves the settings unchanged', async () => {
    const keyValueStorage = { open: () => ({ setMany: () => Promise.reject(new Error('storage is full')) }) };
    const settings = createSettings({ keyValueStorage, events: new EventEmitter() });

    await expect(settings.update({ themeMode: 'dark' })).rejects.toThrow('storage is full');

    expect(settings.get().themeMode).toBe('system');
});
