/** Formats in decimal units, as phones do, rounding a need up and free space down. */
export function formatBytes(byteCount: number, rounding: 'up' | 'down' = 'up'): string {
  const round = rounding === 'up' ? Math.ceil : Math.floor;
  const megabyteCount = round(byteCount / 1e6);
  if (megabyteCount < 1000) return `${megabyteCount} MB`;
  return `${(round(megabyteCount / 100) / 10).toFixed(1)} GB`;
}

export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** Joins `items` as "a, b and c". Hermes has no `Intl.ListFormat`. */
export function formatList(items: string[]): string {
  if (items.length <= 1) return items.join('');
  return `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}
