export function formatNumber(value: number): string {
  return value.toLocaleString('en-GB');
}

/** `1 reading`, `1,440 readings` */
export function countOf(count: number, noun: string): string {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}
