export function subscribeToTransfers() {
    return () => {};
}
