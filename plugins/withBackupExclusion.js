const { CodeGenerator, withAppDelegate, withPlugins } = require('expo/config-plugins');

const { withApplicationElement, withResourceFile } = require('./androidProject');

const SWIFT_BACKUP_EXCLUSION = `    for directory in [FileManager.SearchPathDirectory.documentDirectory, .applicationSupportDirectory] {
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      var url = try? FileManager.default.url(for: directory, in: .userDomainMask, appropriateFor: nil, create: true)
      try? url?.setResourceValues(resourceValues)
    }`;

// iOS has no backup setting: an app marks its directories at run time.
function markIosDirectories(modConfig) {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
        src: modConfig.modResults.contents,
        newSrc: SWIFT_BACKUP_EXCLUSION,
        tag: 'backup-exclusion',
        anchor: /let delegate = ReactNativeDelegate\(\)/,
        offset: 0,
        comment: '//',
    }).contents;
    return modConfig;
}

// Since Android 12, `allowBackup="false"` no longer stops a transfer to a new phone.
function setExtractionRules(application) {
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
}

/** Keeps the app's data out of backups and phone-to-phone transfers, where its keys would be missing. */
module.exports = function withBackupExclusion(config) {
    return withPlugins(config, [
        [withAppDelegate, markIosDirectories],
        [withApplicationElement, setExtractionRules],
        [
            withResourceFile,
            { sourcePath: './plugins/dataExtractionRules.xml', resourcePath: 'xml/data_extraction_rules.xml' },
        ],
    ]);
};
