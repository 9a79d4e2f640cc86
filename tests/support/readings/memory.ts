import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';

setFlagsFromString('--expose-gc');
const collectGarbage: () => void = runInNewContext('gc');

function bytesInUse(): number {
  // Twice, because dead buffers are freed in the background until the next collection.
  collectGarbage();
  collectGarbage();
  const { heapUsed, arrayBuffers } = process.memoryUsage();
  return heapUsed + arrayBuffers;
}

/** How much more memory is in use after `work`, not counting garbage. */
export function bytesRetainedBy(work: () => void): number {
  const before = bytesInUse();
  work();
  return bytesInUse() - before;
}
