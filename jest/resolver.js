// Jest takes one resolver, and both React Native and Reanimated bring their own.
const rn = require('@react-native/jest-preset/jest/resolver');
const reanimated = require('react-native-reanimated/jest/resolver');
module.exports = (request, options) =>
  reanimated(request, {
    ...options,
    defaultResolver: (r, o) =>
      rn(r, { ...o, defaultResolver: options.defaultResolver }),
  });
