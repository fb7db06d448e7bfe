export default {
    notification_permission_denied: 'Notifications are turned off for Tacet. Allow them in your phone’s settings.',
};
