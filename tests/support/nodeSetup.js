globalThis.fetch = require('./loopbackFetch').loopbackFetch;
