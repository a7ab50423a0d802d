export function sumValues(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Returns the mean rounded half up, or null without values. */
export function calculateRoundedMean(values: readonly number[]): number | null {
  return values.length === 0
    ? null
    : Math.round(sumValues(values) / values.length);
}

/** Returns the share in percent, rounded half up, or null if `total` is 0. */
export function calculatePercent(part: number, total: number): number | null {
  return total === 0 ? null : Math.round((100 * part) / total);
}
