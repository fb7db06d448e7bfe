import fc from 'fast-check';

import { getExportFileName, getViewingExtension } from '../fileTypes';

test.each([
    ['Résumé août.pdf', 'Résumé août.pdf'],
    ['../../etc/passwd', '_.._etc_passwd'],
    ['..', 'File'],
    ['.profile', 'File.profile'],
    ['invoice\u202Efdp.exe', 'invoicefdp.exe'],
    [`${'a'.repeat(200)}.pdf`, `${'a'.repeat(120)}.pdf`],
])('%j is exported as %j', (fileName, expectedName) => {
    expect(getExportFileName(fileName)).toBe(expectedName);
});

test('every exported name is one visible path component that fits a file system', () => {
    const fragment = fc.oneof(
        fc.constantFrom('.', '..', '/', '\\', '\0', '\u202E'),
        fc.string({ unit: 'binary', maxLength: 60 }),
    );
    fc.assert(
        fc.property(fc.array(fragment), fragments => {
            const exportName = getExportFileName(fragments.join(''));
            expect(exportName).toMatch(/^[^./\\\0\u202E][^/\\\0\u202E]*$/);
            expect(Buffer.byteLength(exportName)).toBeLessThanOrEqual(255);
        }),
        { seed: 1, numRuns: 1000 },
    );
});

test('the extension of a viewed file does not come from its name', () => {
    expect(getViewingExtension({ kind: 'video', mime_type: 'application/x-mpegurl', file_name: 'a.m3u8' })).toBe('mp4');
});
