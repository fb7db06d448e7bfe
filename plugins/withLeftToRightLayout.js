const { withApplicationElement } = require('./androidProject');

/** Tacet's text is English, but Android would mirror its layout on a phone set to Arabic or Hebrew. */
module.exports = function withLeftToRightLayout(config) {
    return withApplicationElement(config, application => {
        application.$['android:supportsRtl'] = 'false';
    });
};
