const { Agent } = require('node:http');

const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const NodeXmlHttpRequest = require('xhr2');

const { isLoopback, loopbackFetch } = require('./loopbackFetch');

// Reusing a socket that the emulator has closed makes Firestore back off for seconds.
NodeXmlHttpRequest.nodejsSet({ httpAgent: new Agent({ keepAlive: false }) });

class LoopbackXmlHttpRequest extends NodeXmlHttpRequest {
  open(method, url, ...rest) {
    if (!isLoopback(url)) throw new Error(`Refused: ${url}`);
    super.open(method, url, ...rest);
  }

  // The SDK gives its GET requests an empty body, about which xhr2 would warn.
  send(body) {
    super.send(body || null);
  }
}

/** React Native's test environment, with a real network that reaches only the emulators. */
module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.loopbackFetch = loopbackFetch;
    this.global.XMLHttpRequest = LoopbackXmlHttpRequest;

    // The SDK and the query cache leave long timers behind, which would keep Jest from exiting.
    this.timers = [];
    this.global.setTimeout = (...args) => {
      const timer = setTimeout(...args);
      this.timers.push(timer);
      return timer;
    };
  }

  async teardown() {
    this.timers.forEach(clearTimeout);
    await super.teardown();
  }
};
