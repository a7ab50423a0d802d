export interface ValueDomain {
  minValue: number;
  maxValue: number;
}

export interface ValueScale extends ValueDomain {
  ticks: number[];
}

/** The smallest distance between two axis labels, as a share of the domain. */
const MIN_LABEL_DISTANCE_RATIO = 0.17;

/**
 * Returns a domain that encloses `values` and `limits` with a margin, and ticks
 * at multiples of `step` whose labels overlap neither each other nor a limit's.
 */
export function calculateValueScale(
  values: readonly number[],
  limits: readonly number[],
  step: number,
): ValueScale {
  const minValue =
    Math.floor(Math.min(...values, ...limits) / step - 0.5) * step;
  const maxValue =
    Math.ceil(Math.max(...values, ...limits) / step + 0.5) * step;
  const minDistance = (maxValue - minValue) * MIN_LABEL_DISTANCE_RATIO;
  const anchors = [minValue, ...limits, maxValue].sort((a, b) => a - b);
  const midpoints = anchors.flatMap((upper, index) => {
    const lower = anchors[index - 1];
    return lower === undefined
      ? []
      : Math.round((lower + upper) / 2 / step) * step;
  });

  const ticks: number[] = [];
  for (const candidate of [maxValue, minValue, ...midpoints]) {
    const hasClearance = [...limits, ...ticks].every(
      value => Math.abs(value - candidate) >= minDistance,
    );
    if (hasClearance) {
      ticks.push(candidate);
    }
  }
  return { minValue, maxValue, ticks: ticks.sort((a, b) => a - b) };
}

/** Returns the distance of `value` from the top of a plot of `height`. */
export function getValueOffset(
  value: number,
  { minValue, maxValue }: ValueDomain,
  height: number,
): number {
  return (height * (maxValue - value)) / (maxValue - minValue);
}

/** Returns the horizontal centre of the column at `index`. */
export function getColumnCenter(
  index: number,
  columnCount: number,
  width: number,
): number {
  return ((index + 0.5) * width) / columnCount;
}

/** Splits `values` at each null into runs of consecutive elements. */
export function splitAtGaps<Value>(
  values: readonly (Value | null)[],
): Value[][] {
  const segments: Value[][] = [[]];
  for (const value of values) {
    if (value === null) {
      segments.push([]);
    } else {
      segments.at(-1)?.push(value);
    }
  }
  return segments.filter(segment => segment.length > 0);
}

/** Returns the index of the non-null element nearest to `targetIndex`, or null. */
export function findNearestIndex(
  values: readonly unknown[],
  targetIndex: number,
): number | null {
  const [nearestIndex] = values
    .flatMap((value, index) => (value === null ? [] : index))
    .sort((a, b) => Math.abs(a - targetIndex) - Math.abs(b - targetIndex));
  return nearestIndex ?? null;
}
