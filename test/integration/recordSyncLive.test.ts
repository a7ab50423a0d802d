import {
  selectIsTokenExpired,
  selectUser,
} from '../../src/redux/account/accountSlice';
import { saveRecord } from '../../src/redux/records/recordThunks';
import { createTestStore } from '../createTestStore';
import { buildSession } from '../factories/measurementSession';
import { TEST_LOGIN } from '../TestDevice';

async function createDevice() {
  const device = await createTestStore();
  const sockets = device.services.sockets.opened;
  device.server.requestedUrls.length = 0;
  return { device, sockets, socket: sockets[0] };
}

test('sends the token as the first message', async () => {
  const { device, socket } = await createDevice();

  socket.onOpen();
  await device.advanceTime(0);

  expect(socket.url).toBe('wss://api.ebbwell.test/sync/events');
  expect(socket.sentMessages).toEqual([
    `{"token":"${device.services.tokenStore.token}"}`,
  ]);
});

test.each([
  ['{"type":"ready"}', ['/sync', '/content']],
  ['{"type":"content"}', ['/sync', '/content']],
  ['{"type":"records"}', ['/sync']],
  ['{"type":"ping"}', []],
  ['{"type":"unknown"}', []],
  ['not JSON', []],
])('the message %s requests %j', async (message, expectedUrls) => {
  const { device, socket } = await createDevice();

  socket.onMessage(message);
  await device.advanceTime(0);

  expect(device.server.requestedUrls).toEqual(expectedUrls);
});

test('an edit fetches no content', async () => {
  const { device } = await createDevice();

  await device.store.dispatch(
    saveRecord('measurementSessions', buildSession()),
  );
  await device.advanceTime(1000);

  expect(device.server.requestedUrls).toEqual(['/sync']);
});

test.each([
  [
    'in the foreground',
    ({ appLifecycle }, value) => appLifecycle.setForeground(value),
  ],
  ['online', ({ network }, value) => network.setOnline(value)],
])('is connected only while %s', async (_name, setCondition) => {
  const { device, sockets } = await createDevice();

  setCondition(device.services, false);
  await device.advanceTime(600_000);
  setCondition(device.services, true);

  expect(sockets.map(({ isClosed }) => isClosed)).toEqual([true, false]);
});

test('reconnects with a growing delay', async () => {
  const { device, sockets } = await createDevice();
  sockets[0].onClose(1006);
  await device.advanceTime(2000);
  sockets[1].onClose(1006);

  await device.advanceTime(1999);
  expect(sockets).toHaveLength(2);
  await device.advanceTime(2001);
  expect(sockets).toHaveLength(3);
});

test('reconnects 75 s after the last message', async () => {
  const { device, sockets, socket } = await createDevice();
  await device.advanceTime(30_000);
  socket.onMessage('{"type":"ping"}');

  await device.advanceTime(74_000);
  expect(socket.isClosed).toBe(false);
  await device.advanceTime(3000);
  expect(sockets.map(({ isClosed }) => isClosed)).toEqual([true, false]);
});

test('close code 4401 asks for a sign-in and ends reconnection', async () => {
  const { device, sockets, socket } = await createDevice();
  device.server.revokeAllTokens();

  socket.onClose(4401);
  await device.advanceTime(600_000);

  expect(selectIsTokenExpired(device.store.getState())).toBe(true);
  expect(sockets).toHaveLength(1);
});

test('close code 4410 erases the account', async () => {
  const { device, socket } = await createDevice();
  device.server.deleteAccount(TEST_LOGIN.email);

  socket.onClose(4410);
  await device.advanceTime(0);

  expect(selectUser(device.store.getState())).toBeNull();
});
