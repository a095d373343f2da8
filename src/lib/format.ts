/** Formats in decimal units, as phones do, rounding up so that "free this much" is enough. */
export function formatBytes(byteCount: number): string {
  const megabyteCount = Math.ceil(byteCount / 1e6);
  if (megabyteCount < 1000) return `${megabyteCount} MB`;
  return `${(Math.ceil(megabyteCount / 100) / 10).toFixed(1)} GB`;
}

export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** Joins `items` as "a, b and c". Hermes has no `Intl.ListFormat`. */
export function formatList(items: string[]): string {
  if (items.length <= 1) return items.join('');
  return `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}
