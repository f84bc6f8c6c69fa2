// nativewind/babel already adds the reanimated (worklets) plugin.
module.exports = {
  presets: ['module:@react-native/babel-preset', 'nativewind/babel'],
  // Jest cannot run import(), and Metro refuses the computed one in zip.js.
  plugins: ['@babel/plugin-transform-dynamic-import'],
};
