import { createHash } from 'node:crypto';

/** A number from -1 to 1 that is the same for the same parts on every run. */
export function noise(...parts: (string | number)[]): number {
  return createHash('sha1').update(parts.join('/')).digest().readInt16BE() / 2 ** 15;
}

/** Noise that glides from one whole `position` to the next. */
export function drift(name: string, position: number): number {
  const whole = Math.floor(position);
  const share = position - whole;
  return noise(name, whole) * (1 - share) + noise(name, whole + 1) * share;
}
