/** How each status of the user's own join request is presented. */
export const REQUEST_STATUSES = {
    pending: {
        icon: 'clock-outline',
        tone: 'neutral',
        title: 'Request pending',
        description: 'An admin will review it. Once you’re in, the room appears in Chats.',
    },
    approved: {
        icon: 'check',
        tone: 'info',
        title: 'Request approved',
        description: 'You’re in. You’ll see the messages that are sent from now on.',
    },
    rejected: {
        icon: 'cancel',
        tone: 'error',
        title: 'Request rejected',
        description: 'An admin turned it down. You can ask again 24 hours after their decision.',
    },
};
