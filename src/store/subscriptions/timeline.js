export function subscribeToTimeline() {
    return () => {};
}
