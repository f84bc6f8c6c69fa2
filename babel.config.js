// nativewind/babel already adds the reanimated (worklets) plugin.
module.exports = {
  presets: ['module:@react-native/babel-preset', 'nativewind/babel'],
  // Metro and Vite understand import(), and Jest does not.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
