/** Writes to the phone's own log. Nothing leaves the phone. */
export function reportError(error: unknown): void {
  console.error(error);
}
