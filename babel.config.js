// nativewind/babel already adds the reanimated (worklets) plugin.
module.exports = {
  presets: ['module:@react-native/babel-preset', 'nativewind/babel'],
};
