import { v5 as uuidV5 } from 'uuid';

// Stored ids depend on this value, so it can never change.
const WRISTWARD_NAMESPACE = 'c1f0a7de-52b4-4c69-9b0e-7d3a86e41f25';

/** The same parts give the same UUID on every phone and on the server. */
export function derivedId(...parts: (string | number)[]): string {
  return uuidV5(parts.join('/'), WRISTWARD_NAMESPACE);
}
