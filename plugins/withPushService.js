const { AndroidConfig, withPlugins } = require('expo/config-plugins');

const { setComponent, withApplicationElement, withResourceFile } = require('./androidProject');

const SPECIAL_USE_REASON = "Keeps the connection to the user's own server that announces new messages.";

// notifee declares its service as `shortService`, which Android ends after three minutes.
function declareSpecialUseService(application) {
    setComponent(application, 'service', {
        $: {
            'android:name': 'app.notifee.core.ForegroundService',
            'android:exported': 'false',
            'android:foregroundServiceType': 'specialUse',
            'tools:replace': 'android:foregroundServiceType',
        },
        property: [
            {
                $: {
                    'android:name': 'android.app.PROPERTY_SPECIAL_USE_FGS_SUBTYPE',
                    'android:value': SPECIAL_USE_REASON,
                },
            },
        ],
    });
}

/** Prepares Android for the foreground service that holds the push socket, and adds its status bar icon. */
module.exports = function withPushService(config, { icon }) {
    return withPlugins(config, [
        [AndroidConfig.Permissions.withPermissions, ['android.permission.FOREGROUND_SERVICE_SPECIAL_USE']],
        [withApplicationElement, declareSpecialUseService],
        [withResourceFile, { sourcePath: icon, resourcePath: 'drawable-xxxhdpi/notification_icon.png' }],
    ]);
};
