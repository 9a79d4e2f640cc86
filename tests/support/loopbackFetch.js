const nodeFetch = fetch;

// After a transport error the Firebase SDK probes an outside address.
function isLoopback(url) {
  return URL.canParse(url) && new URL(url).hostname === '127.0.0.1';
}

async function loopbackFetch(url, options) {
  if (!isLoopback(url)) throw new TypeError(`Refused: ${url}`);
  // The emulators close an idle socket, which Node misses while it is busy loading a test file.
  const headers = new Headers(options?.headers);
  headers.set('Connection', 'close');
  return nodeFetch(url, { ...options, headers });
}

module.exports = { isLoopback, loopbackFetch };
