import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type {
  CoachFacts,
  CoachScript,
  CoachStep,
} from '../../src/coach/script';

const SCRIPT_DIRECTORY = path.join(__dirname, '../../server/content/scripts');

export function loadShippedScripts(): CoachScript[] {
  return readdirSync(SCRIPT_DIRECTORY).map(fileName =>
    JSON.parse(readFileSync(path.join(SCRIPT_DIRECTORY, fileName), 'utf8')),
  );
}

export function createCoachText(en: string, de = en) {
  return { en, de };
}

export function createCoachScript(steps: CoachStep[]): CoachScript {
  return { id: 'sample', version: 1, title: createCoachText('Sample'), steps };
}

export function createCoachFacts(overrides?: Partial<CoachFacts>): CoachFacts {
  return {
    hasMeasurements: false,
    medicationCount: 0,
    newWeekStartsToday: true,
    ...overrides,
  };
}
