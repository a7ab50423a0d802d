import { Platform } from 'react-native';
import {
  readDir,
  readFile,
  readFileAssets,
  unlink,
  type ReadDirItem,
} from 'react-native-fs';
import { createFakeServices } from '../../../../test/fakes/createFakeServices';
import { createFileService } from './createFileService';

jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('react-native-fs', () => ({
  CachesDirectoryPath: '/caches',
  DocumentDirectoryPath: '/documents',
  MainBundlePath: '/Ebbwell.app',
  exists: async () => true,
  readDir: jest.fn(),
  readFile: jest.fn(async () => 'AP9B'),
  readFileAssets: jest.fn(async () => 'AP9B'),
  unlink: jest.fn(),
}));
jest.mock('react-native-share', () => ({}));

async function startService() {
  const services = createFakeServices({ now: '2027-01-12T12:00:00Z' });
  const files = createFileService(services);
  await jest.advanceTimersByTimeAsync(0);
  return { ...services, files };
}

function setSharedDirectory(modifiedAt: string) {
  const item = { path: '/caches/shared/1', mtime: new Date(modifiedAt) };
  jest.mocked(readDir).mockResolvedValue([item as ReadDirItem]);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  jest.mocked(readDir).mockResolvedValue([]);
});
afterEach(() => jest.restoreAllMocks());

test.each([
  ['android', readFileAssets, 'fonts/Inter-Bold.ttf'],
  ['ios', readFile, '/Ebbwell.app/Inter-Bold.ttf'],
] as const)('on %s, reads a bundled font', async (platform, read, path) => {
  jest.replaceProperty(Platform, 'OS', platform);
  const { files } = await startService();

  expect([...(await files.readFont('Inter-Bold.ttf'))]).toEqual([0, 255, 65]);
  expect(read).toHaveBeenCalledWith(path, 'base64');
});

test('at launch, deletes files that were shared 24 hours ago', async () => {
  setSharedDirectory('2027-01-11T12:00:00Z');

  await startService();

  expect(unlink).toHaveBeenCalledWith('/caches/shared/1');
});

test('keeps files that were shared less than 24 hours ago', async () => {
  setSharedDirectory('2027-01-11T12:01:00Z');

  await startService();

  expect(unlink).not.toHaveBeenCalled();
});

test('deletes expired files on return to the foreground', async () => {
  const { appLifecycle } = await startService();
  setSharedDirectory('2027-01-11T12:00:00Z');

  appLifecycle.setForeground(false);
  appLifecycle.setForeground(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(unlink).toHaveBeenCalledTimes(1);
});

test('reports a failed cleanup', async () => {
  jest.mocked(readDir).mockRejectedValue(new Error('EIO'));

  const { crashReporter } = await startService();

  expect(crashReporter.errors).toEqual([new Error('EIO')]);
});

test('deletes all pictures and shared files', async () => {
  const { files } = await startService();

  await files.deleteAllFiles();

  expect(jest.mocked(unlink).mock.calls).toEqual([
    ['/documents/pictures'],
    ['/caches/shared'],
  ]);
});
