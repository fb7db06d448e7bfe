const fs = require('node:fs/promises');
const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

/** Calls `editApplication` with the manifest's `<application>` element. */
function withApplicationElement(config, editApplication) {
    return withAndroidManifest(config, modConfig => {
        AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults);
        editApplication(AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults));
        return modConfig;
    });
}

/** Adds `element` under `tagName`, replacing one of the same name from an earlier prebuild. */
function setComponent(application, tagName, element) {
    const others = (application[tagName] ?? []).filter(({ $ }) => $['android:name'] !== element.$['android:name']);
    application[tagName] = [...others, element];
}

/** Copies `sourcePath`, relative to the project, to `resourcePath`, relative to the app's res directory. */
function withResourceFile(config, { sourcePath, resourcePath }) {
    return withDangerousMod(config, [
        'android',
        async modConfig => {
            const { projectRoot, platformProjectRoot } = modConfig.modRequest;
            const targetPath = path.join(platformProjectRoot, 'app/src/main/res', resourcePath);
            await fs.cp(path.resolve(projectRoot, sourcePath), targetPath);
            return modConfig;
        },
    ]);
}

module.exports = { setComponent, withApplicationElement, withResourceFile };
