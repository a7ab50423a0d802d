import { MINUTE_MS } from './localTime';
import {
  createDraftFromReading,
  createEmptyDraft,
  reduceReadingDraft,
  type ReadingDraft,
  type ReadingDraftEvent,
} from './readingDraft';
import type { Arm, BpReading } from './records';

export const RESUME_TIMEOUT_MS = 30 * MINUTE_MS;
export const CHECKLIST_ITEMS = ['stimulants', 'seated', 'arm'] as const;

export type ChecklistItem = (typeof CHECKLIST_ITEMS)[number];

interface IndexedDraft {
  readingIndex: number;
  draft: ReadingDraft;
}

/**
 * The part of an unfinished measurement that its session record doesn't hold.
 * The current step is derived from both (`getMeasurementStep`), so a restart
 * between their two writes can't repeat or lose a step.
 */
export interface MeasurementFlow {
  sessionId: string;
  /** Countdowns are evaluated at this time; `resumed` advances it. */
  lastEventAtMs: number;
  checkedItems: ChecklistItem[];
  restStartedAtMs: number | null;
  isPrepared: boolean;
  isPauseSkipped: boolean;
  /** A closed flow stays in the state so its screen can animate out. */
  isClosed: boolean;
  /** The arm that a new draft starts with. */
  arm: Arm;
  entry: IndexedDraft | null;
  /** While set, it is shown in place of the current step. */
  correction: IndexedDraft | null;
}

export type MeasurementEvent =
  | { type: 'resumed' }
  | { type: 'checklistItemToggled'; item: ChecklistItem }
  | { type: 'restStarted' }
  | { type: 'preparationConfirmed' }
  | { type: 'draftEdited'; readingIndex: number; edit: ReadingDraftEvent }
  | { type: 'readingSaved'; arm: Arm }
  | { type: 'pauseSkipped' }
  | { type: 'correctionStarted'; readingIndex: number; reading: BpReading }
  | { type: 'correctionCancelled' }
  | { type: 'closed' };

export function createMeasurementFlow(
  sessionId: string,
  arm: Arm,
  nowMs: number,
): MeasurementFlow {
  return {
    sessionId,
    lastEventAtMs: nowMs,
    checkedItems: [],
    restStartedAtMs: null,
    isPrepared: false,
    isPauseSkipped: false,
    isClosed: false,
    arm,
    entry: null,
    correction: null,
  };
}

export function canResumeFlow(flow: MeasurementFlow, nowMs: number): boolean {
  return !flow.isClosed && nowMs - flow.lastEventAtMs <= RESUME_TIMEOUT_MS;
}

export function getEntryDraft(
  flow: MeasurementFlow,
  readingIndex: number,
): ReadingDraft {
  return flow.entry?.readingIndex === readingIndex
    ? flow.entry.draft
    : createEmptyDraft(flow.arm);
}

function getFlowChanges(
  flow: MeasurementFlow,
  event: MeasurementEvent,
  nowMs: number,
): Partial<MeasurementFlow> {
  switch (event.type) {
    case 'resumed':
      return {};
    case 'checklistItemToggled':
      return {
        checkedItems: flow.checkedItems.includes(event.item)
          ? flow.checkedItems.filter(item => item !== event.item)
          : [...flow.checkedItems, event.item],
      };
    case 'restStarted':
      return { restStartedAtMs: nowMs };
    case 'preparationConfirmed':
      return { isPrepared: true };
    case 'draftEdited': {
      const { readingIndex, edit } = event;
      const previousDraft =
        flow.correction?.draft ?? getEntryDraft(flow, readingIndex);
      const draft = reduceReadingDraft(previousDraft, edit);
      return flow.correction
        ? { correction: { readingIndex, draft } }
        : { entry: { readingIndex, draft } };
    }
    case 'readingSaved':
      return { arm: event.arm, entry: null, correction: null };
    case 'pauseSkipped':
      return { isPauseSkipped: true };
    case 'correctionStarted':
      return {
        correction: {
          readingIndex: event.readingIndex,
          draft: createDraftFromReading(event.reading),
        },
      };
    case 'correctionCancelled':
      return { correction: null };
    case 'closed':
      return { isClosed: true };
  }
}

export function reduceMeasurementFlow(
  flow: MeasurementFlow,
  event: MeasurementEvent,
  nowMs: number,
): MeasurementFlow {
  return {
    ...flow,
    ...getFlowChanges(flow, event, nowMs),
    lastEventAtMs: nowMs,
  };
}
