const { setComponent, withApplicationElement } = require('./androidProject');

const PACKAGE_NAME = 'com.google.android.datatransport.runtime';
const UPLOAD_COMPONENTS = [
    { tagName: 'service', className: 'backends.TransportBackendDiscovery' },
    { tagName: 'service', className: 'scheduling.jobscheduling.JobInfoSchedulerService' },
    { tagName: 'receiver', className: 'scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver' },
];

/** expo-camera scans with ML Kit on Android, which uploads usage metrics through these components. */
module.exports = function withMetricsRemoval(config) {
    return withApplicationElement(config, application => {
        for (const { tagName, className } of UPLOAD_COMPONENTS) {
            setComponent(application, tagName, {
                $: { 'android:name': `${PACKAGE_NAME}.${className}`, 'tools:node': 'remove' },
            });
        }
    });
};
