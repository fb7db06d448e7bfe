import * as Clipboard from 'expo-clipboard';

import { createClipboard } from '../clipboard';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(), getStringAsync: async () => 'pasted' }));

test('text is copied as a plain string', async () => {
    await createClipboard().setText('copied');

    expect(Clipboard.setStringAsync).toHaveBeenCalledWith('copied');
});

test("reading returns the clipboard's text", async () => {
    expect(await createClipboard().getText()).toBe('pasted');
});
