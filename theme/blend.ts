import { scaleLinear } from 'd3-scale';

import type { Colors, Tone } from '@/theme/colors';

function mix(base: string, added: string, share: number): string {
  return scaleLinear([base, added])(share);
}

/** Takes a six-digit hex colour. */
export function withOpacity(hex: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return hex + alpha.toString(16).padStart(2, '0');
}

/** Opaque, so the tone's ink keeps its contrast whatever lies behind. */
export function tint(colors: Colors, tone: Tone): { backgroundColor: string; borderColor: string } {
  return {
    backgroundColor: mix(colors.card, colors.ink[tone], 0.1),
    borderColor: mix(colors.card, colors.ink[tone], 0.25),
  };
}

/** A gradient's stops, from a lighter top to a darker base. */
export function shade(color: string): [string, string] {
  return [mix(color, '#ffffff', 0.08), mix(color, '#000000', 0.08)];
}
