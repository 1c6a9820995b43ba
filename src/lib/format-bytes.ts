const UNITS = ['KB', 'MB', 'GB'];

/** Formats a size in decimal units, as phones do: 8.4 MB, 96 MB, 1.2 GB. The space does not break. */
export function formatBytes(byteCount: number): string {
  let value = Math.ceil(byteCount / 1000);
  let unitIndex = 0;
  while (Math.round(value) >= 1000 && unitIndex < UNITS.length - 1) {
    value /= 1000;
    unitIndex += 1;
  }
  return `${Number(value.toFixed(value < 10 ? 1 : 0))}\u00a0${UNITS[unitIndex]}`;
}
