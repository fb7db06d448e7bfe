export default {
    store_too_new: 'Your chats were saved by a newer version of Tacet. Update the app to open them.',
    store_closed: 'Tacet locked before that finished. Check whether it worked.',
    conversation_closed: 'You can no longer send messages in this chat.',
    message_empty: 'Type a message first.',
    message_too_long: 'This message is too long. Shorten it, or send it in parts.',
    message_not_found: 'That message has been deleted.',
    message_not_modifiable: 'You can change your own messages for 24 hours after sending them.',
    timer_admin_only: 'Only admins can change disappearing messages in a room.',
};
