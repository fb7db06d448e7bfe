import fc from 'fast-check';

import { addPadding, removePadding } from '../padding';

const PROPERTY_OPTIONS = { seed: 7816 };

test.each([
    [0, 512],
    [511, 512],
    [512, 1024],
    [16_384, 16_896],
])('pads %i bytes to %i', (byteCount, expectedByteCount) => {
    expect(addPadding(new Uint8Array(byteCount))).toHaveLength(expectedByteCount);
});

test('removing the padding restores any input', () => {
    const property = fc.property(fc.uint8Array({ maxLength: 2000, size: 'max' }), bytes => {
        expect(removePadding(addPadding(bytes))).toEqual(bytes);
    });

    fc.assert(property, PROPERTY_OPTIONS);
});

test('accepts only what padding can produce', () => {
    const block = fc.array(fc.constantFrom(0, 0, 0, 0x80, 1), { minLength: 512, maxLength: 512 });
    const property = fc.property(fc.array(block, { maxLength: 2 }), blocks => {
        const paddedBytes = Uint8Array.from(blocks.flat());
        const bytes = removePadding(paddedBytes);
        return bytes === null || Buffer.from(addPadding(bytes)).equals(paddedBytes);
    });

    fc.assert(property, PROPERTY_OPTIONS);
});

test('refuses a length that is not a multiple of 512', () => {
    expect(removePadding(Uint8Array.of(1, 0x80))).toBeNull();
});

test('refuses a final block of zeros', () => {
    expect(removePadding(Uint8Array.from([...addPadding(Uint8Array.of(1)), ...new Uint8Array(512)]))).toBeNull();
});
