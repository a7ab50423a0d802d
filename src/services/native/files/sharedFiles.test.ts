import { Platform, TurboModuleRegistry } from 'react-native';
import { mkdir, writeFile } from 'react-native-fs';
import type { SharedFile } from '../../files';
import { shareFiles } from './sharedFiles';

jest.mock('react-native-fs', () => ({
  CachesDirectoryPath: '/caches',
  mkdir: jest.fn(),
  writeFile: jest.fn(),
}));
jest.mock('uuid', () => ({ v4: () => 'uuid' }));
// react-native-share's own JavaScript runs over this native module.
jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const registry = jest.requireActual(
    'react-native/Libraries/TurboModule/TurboModuleRegistry',
  );
  const shareModule = {
    getConstants: () => ({}),
    isBase64File: async () => false,
    open: jest.fn(),
  };
  return {
    ...registry,
    getEnforcing: (name: string) =>
      name === 'RNShare' ? shareModule : registry.getEnforcing(name),
  };
});

const { open } = TurboModuleRegistry.getEnforcing<{
  getConstants(): object;
  open: jest.Mock;
}>('RNShare');

function buildFile(fileName: string): SharedFile {
  return { fileName, mimeType: 'text/csv', bytes: Uint8Array.of(0, 255, 65) };
}

beforeEach(() => {
  jest.clearAllMocks();
  open.mockResolvedValue({ success: true, message: '' });
});
afterEach(() => jest.restoreAllMocks());

test('writes the bytes into a new directory in the caches', async () => {
  await shareFiles([buildFile('a.csv')]);

  expect(mkdir).toHaveBeenCalledWith('/caches/shared/uuid');
  expect(writeFile).toHaveBeenCalledWith(
    '/caches/shared/uuid/a.csv',
    'AP9B',
    'base64',
  );
});

test.each([
  ['android', { url: 'file:///caches/shared/uuid/%C3%9C%20%231-2.csv' }],
  ['ios', { urls: ['file:///caches/shared/uuid/%C3%9C%20%231-2.csv'] }],
] as const)('on %s, shares one encoded URL', async (platform, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await shareFiles([buildFile('Ü #1/2.csv')]);

  expect(open).toHaveBeenCalledWith({
    ...expected,
    type: 'text/csv',
    failOnCancel: false,
  });
});

test('rejects an empty list', async () => {
  await expect(shareFiles([])).rejects.toThrow('at least one file');
});

test('does not open the sheet after a failed write', async () => {
  jest.mocked(writeFile).mockRejectedValueOnce(new Error('ENOSPC'));

  await expect(shareFiles([buildFile('a.csv')])).rejects.toThrow('ENOSPC');
  expect(open).not.toHaveBeenCalled();
});

describe.each(['android', 'ios'] as const)('on %s', platform => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', platform);
  });

  test('shares several files in one sheet', async () => {
    await shareFiles([buildFile('a.csv'), buildFile('b.csv')]);

    expect(open.mock.calls[0][0].urls).toEqual([
      'file:///caches/shared/uuid/a.csv',
      'file:///caches/shared/uuid/b.csv',
    ]);
  });

  test('resolves when the user cancels', async () => {
    open.mockResolvedValue({ success: false, message: 'CANCELED' });

    await expect(shareFiles([buildFile('a.csv')])).resolves.toBeUndefined();
  });

  test('rejects when the sheet fails', async () => {
    open.mockRejectedValue(new Error('not_available'));

    await expect(shareFiles([buildFile('a.csv')])).rejects.toThrow(
      'not_available',
    );
  });
});
