/** Opens a conversation directly above Chats, so that Back skips the screens that led to it. */
export function openConversation(navigation, conversationId) {
    const [chatsRoute] = navigation.getState().routes;
    navigation.reset({ index: 1, routes: [chatsRoute, { name: 'Conversation', params: { conversationId } }] });
}
