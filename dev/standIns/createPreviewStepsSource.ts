import { FakeStepsSource } from '../../test/fakes/FakeStepsSource';

const STATE_KEY = 'preview.steps';

/** A phone's health store, kept across a reload. */
export function createPreviewStepsSource(): FakeStepsSource {
  return new FakeStepsSource(
    JSON.parse(localStorage.getItem(STATE_KEY) ?? '{}'),
    state => localStorage.setItem(STATE_KEY, JSON.stringify(state)),
  );
}
