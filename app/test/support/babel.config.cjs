// A module is compiled and run at its first use, so that a test file does not pay for the screens that it never opens.
// The imports of the tests themselves stay eager, because a support module may register hooks.
module.exports = {
  presets: [['babel-preset-expo', { lazyImports: () => true }]],
  overrides: [{ test: '..', presets: ['babel-preset-expo'] }],
};
