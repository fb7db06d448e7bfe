export function subscribeToConversations() {
    return () => {};
}
