// A module is compiled and run at its first use, so that a test file does not pay for the screens that it never opens.
module.exports = { presets: [['babel-preset-expo', { lazyImports: () => true }]] };
