export function subscribeToRooms() {
    return () => {};
}
