export const PRIVACY_NOTE = 'Notifications say only “New message”, never who or what.';

export const DELIVERY_NOTES = {
    android:
        'Tacet uses no Google service. It keeps its own connection to the server, shown as one silent notification.',
    ios: 'Tacet uses no Apple push service. Your iPhone decides when it may check, so notifications can be hours late.',
};
