import { z } from 'zod';
import type { LocalDate } from './localTime';
import { createNaturalId } from './recordIds';
import type {
  AdherenceObstacle,
  AdherenceReview,
  AdherenceStrategy,
} from './records';

export const MAX_ROUTINE_LENGTH = 100;
export const PILL_BOX_ISO_WEEKDAY = 7;
export const PILL_BOX_TIME = '18:00';

const STRATEGIES = [
  'routine',
  'pillBox',
  'alarm',
] as const satisfies AdherenceStrategy[];

const OBSTACLES = [
  'forgot',
  'away',
  'ranOut',
  'sideEffects',
  'other',
] as const satisfies AdherenceObstacle[];

/**
 * The script's answers by step id. An absent answer, or a value that the record
 * cannot store (such as `strategy: "obstacle"`), parses to null.
 */
export const reviewAnswersSchema = z.object({
  strategy: z.enum(STRATEGIES).nullable().catch(null),
  obstacle: z.enum(OBSTACLES).nullable().catch(null),
  didStrategyHelp: z.boolean().nullable().catch(null),
  routine: z.string().nullable().catch(null),
  customRoutine: z.string().nullable().catch(null),
});

export interface ActiveStrategies {
  routine: string | null;
  hasPillBox: boolean;
}

/** The id of the review of a finished week. */
export function getFinalReviewId(weekStart: LocalDate): string {
  return createNaturalId('adherenceReview', weekStart);
}

/** The id of the review of a running week, which leaves the final review due. */
export function getInterimReviewId(weekStart: LocalDate): string {
  return createNaturalId('adherenceReview', weekStart, 'interim');
}

/** A strategy stays active until the user ends it. `reviews` are oldest first. */
export function getActiveStrategies(
  reviews: readonly AdherenceReview[],
): ActiveStrategies {
  return {
    routine: reviews.flatMap(({ routine }) => routine ?? []).at(-1) ?? null,
    hasPillBox: reviews.some(({ strategy }) => strategy === 'pillBox'),
  };
}

/** Returns the strategy that the final review of `weekStart` asks about, if any. */
export function findUnratedStrategy(
  reviews: readonly AdherenceReview[],
  weekStart: LocalDate,
): AdherenceStrategy | null {
  const latest = reviews
    .filter(
      review =>
        review.weekStart <= weekStart &&
        (review.strategy !== null || review.didStrategyHelp !== null),
    )
    .sort(
      (first, second) =>
        Date.parse(first.createdAt) - Date.parse(second.createdAt),
    )
    .at(-1);
  return latest && latest.id !== getFinalReviewId(weekStart)
    ? latest.strategy
    : null;
}
