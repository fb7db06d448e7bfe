module.exports = {
    presets: ['babel-preset-expo'],
    // A relative alias yields relative imports. An absolute one would enter Metro's cache, which checkouts share.
    plugins: [['module-resolver', { cwd: __dirname, alias: { '~': './src' } }]],
};
