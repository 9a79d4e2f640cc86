import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time/durations';

/** `7 h 12 min`, `7 h` or `45 min` */
export function formatMinutes(totalMinutes: number): string {
  const rounded = Math.round(totalMinutes);
  const hours = Math.floor(rounded / 60);
  const minutes = rounded % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

export function formatAge(at: number, now: number): string {
  const ageMs = now - at;
  if (ageMs < MINUTE_MS) return 'just now';
  if (ageMs < HOUR_MS) return `${Math.floor(ageMs / MINUTE_MS)} min ago`;
  if (ageMs < 2 * DAY_MS) return `${Math.round(ageMs / HOUR_MS)} h ago`;
  return `${Math.round(ageMs / DAY_MS)} days ago`;
}
