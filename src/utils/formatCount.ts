/** Returns "1 day" or "2 days", for a noun with a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${count.toLocaleString('en-US')} ${noun}${count === 1 ? '' : 's'}`;
}

/** Returns "999", "1.2K", "12K" or "1.2M", rounded down. */
export function formatCompactNumber(count: number): string {
  if (count < 1000) {
    return String(count);
  }
  const [unit, suffix] = count < 1_000_000 ? [1000, 'K'] : [1_000_000, 'M'];
  const tenthCount = Math.floor((count * 10) / unit);
  return `${tenthCount < 100 ? tenthCount / 10 : Math.floor(tenthCount / 10)}${suffix}`;
}
