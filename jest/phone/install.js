/* eslint-env jest */
const { NativeModules } = require('react-native');
const { nativeModules, resetPhone } = require('.');

Object.assign(NativeModules, nativeModules);
beforeEach(resetPhone);
