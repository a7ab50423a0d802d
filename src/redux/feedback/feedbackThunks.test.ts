import { createTestStore } from '../../../test/createTestStore';
import { buildPicture } from '../../../test/fakes/FakeFileService';
import { TEST_LOGIN, type TestDevice } from '../../../test/TestDevice';
import { updateProfile } from '../profile/profileThunks';
import { selectSyncState } from '../sync/syncSlice';
import { selectFeedbackQueue, selectRefusedFeedback } from './feedbackSlice';
import { deliverFeedback, queueFeedback } from './feedbackThunks';

const DRAFT = {
  id: 'feedback-1',
  text: 'Larger digits',
  picture: buildPicture(),
};

async function createDevice() {
  const device = await createTestStore();
  device.services.files.storedPictures.push(DRAFT.picture);
  return device;
}

async function submitDraft(device: TestDevice) {
  const [outcome] = await Promise.all([
    device.store
      .dispatch(queueFeedback(DRAFT))
      .then(() => device.store.dispatch(deliverFeedback(DRAFT.id))),
    device.advanceTime(9000),
  ]);
  return outcome;
}

function listReceivedFeedback(device: TestDevice) {
  return [...device.server.getAccount(TEST_LOGIN.email).feedback.values()];
}

it('sends feedback that was queued offline after a restart', async () => {
  const device = await createDevice();
  device.services.network.setOnline(false);
  expect(await submitDraft(device)).toBe('queued');

  await device.restart();
  device.services.network.setOnline(true);
  await device.advanceTime(100);

  expect(listReceivedFeedback(device)).toMatchObject([
    { text: 'Larger digits', picture: { name: 'screenshot.png' } },
  ]);
  expect(selectFeedbackQueue(device.store.getState())).toEqual([]);
  expect(device.services.files.storedPictures).toEqual([]);
});

it('syncs records during a slow upload', async () => {
  const device = await createDevice();
  device.server.feedbackDelayMs = 60_000;
  expect(await submitDraft(device)).toBe('queued');

  await device.store.dispatch(updateProfile({ patientName: 'Test Name' }));
  await device.advanceTime(1000);

  expect(selectSyncState(device.store.getState())).toMatchObject({
    isSyncing: false,
    pendingCount: 0,
  });
  expect(listReceivedFeedback(device)).toEqual([]);
});

it('retries after a server error', async () => {
  const device = await createDevice();
  device.server.feedbackFailure = { status: 503, code: 'database_unavailable' };
  await submitDraft(device);

  device.server.feedbackFailure = null;
  await device.advanceTime(60_000);

  expect(listReceivedFeedback(device)).toHaveLength(1);
});

it('delays the retry by Retry-After', async () => {
  const device = await createDevice();
  device.server.feedbackFailure = {
    status: 503,
    code: 'unavailable',
    retryAfterSeconds: 60,
  };
  await submitDraft(device);
  device.server.feedbackFailure = null;

  await device.advanceTime(50_000);
  expect(listReceivedFeedback(device)).toEqual([]);
  await device.advanceTime(10_000);
  expect(listReceivedFeedback(device)).toHaveLength(1);
});

it('keeps refused feedback across a restart without resending it', async () => {
  const device = await createDevice();
  device.server.feedbackFailure = { status: 429, code: 'rate_limited' };
  expect(await submitDraft(device)).toBe('refused');

  device.server.feedbackFailure = null;
  await device.restart();
  await device.advanceTime(60_000);

  expect(selectRefusedFeedback(device.store.getState())).toMatchObject(DRAFT);
  expect(listReceivedFeedback(device)).toEqual([]);
});

it('refuses feedback whose picture file is missing', async () => {
  const device = await createTestStore();

  expect(await submitDraft(device)).toBe('refused');
});

it('rejects and queues nothing when the write fails', async () => {
  const device = await createDevice();
  device.services.storage.shouldFailWrites = true;

  await expect(submitDraft(device)).rejects.toThrow();

  expect(selectFeedbackQueue(device.store.getState())).toEqual([]);
});
