const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const tsx = require('tsx/cjs/api');

tsx.register();

/** React Native's environment, with a door to plain Node for the server and SQLite. */
module.exports = class extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.outside = require('./outside.ts');
  }
};
