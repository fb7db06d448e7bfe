export const PADDING_BLOCK_BYTES = 512;

const PADDING_MARKER = 0x80;

/** Pads `bytes` to a multiple of 512 as in ISO/IEC 7816-4: one 0x80 byte, then zeros. */
export function addPadding(bytes) {
    const blockCount = Math.floor(bytes.length / PADDING_BLOCK_BYTES) + 1;
    const paddedBytes = new Uint8Array(blockCount * PADDING_BLOCK_BYTES);
    paddedBytes.set(bytes);
    paddedBytes[bytes.length] = PADDING_MARKER;
    return paddedBytes;
}

/** Reverses `addPadding`. Returns null when `paddedBytes` is not an output of it. */
export function removePadding(paddedBytes) {
    if (paddedBytes.length === 0 || paddedBytes.length % PADDING_BLOCK_BYTES !== 0) {
        return null;
    }
    const lastBlockOffset = paddedBytes.length - PADDING_BLOCK_BYTES;
    let markerIndex = paddedBytes.length - 1;
    while (markerIndex > lastBlockOffset && paddedBytes[markerIndex] === 0) {
        markerIndex -= 1;
    }
    return paddedBytes[markerIndex] === PADDING_MARKER ? paddedBytes.subarray(0, markerIndex) : null;
}
