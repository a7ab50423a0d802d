import { Platform, TurboModuleRegistry } from 'react-native';
import { exists, mkdir, moveFile, unlink } from 'react-native-fs';
import { buildPicture } from '../../../../test/fakes/FakeFileService';
import { appendPicture, deletePicture, pickPicture } from './pictures';

jest.mock('react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  exists: jest.fn(),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  stat: async () => ({ size: 2048 }),
  unlink: jest.fn(),
}));
jest.mock('uuid', () => ({ v4: () => 'uuid' }));
// The picker's own JavaScript runs over this native module.
jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const registry = jest.requireActual(
    'react-native/Libraries/TurboModule/TurboModuleRegistry',
  );
  const pickerModule = { keepLocalCopy: jest.fn(), pick: jest.fn() };
  return {
    ...registry,
    getEnforcing: (name: string) =>
      name === 'RNDocumentPicker' ? pickerModule : registry.getEnforcing(name),
  };
});

const { keepLocalCopy, pick } = TurboModuleRegistry.getEnforcing<{
  getConstants(): object;
  keepLocalCopy: jest.Mock;
  pick: jest.Mock;
}>('RNDocumentPicker');

const DOCUMENT = {
  uri: 'content://media/7',
  name: '../Screen shot.png',
  type: 'image/png',
  size: null,
};
const STORED_PICTURE = buildPicture({
  uri: '~/Documents/pictures/uuid.png',
});

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(exists).mockResolvedValue(true);
  pick.mockResolvedValue([DOCUMENT]);
  keepLocalCopy.mockResolvedValue([
    { status: 'success', localUri: 'file:///caches/copy/uuid.png' },
  ]);
});
afterEach(() => jest.restoreAllMocks());

describe.each([
  ['android', 'file:///documents/pictures/uuid.png'],
  ['ios', '~/Documents/pictures/uuid.png'],
] as const)('on %s', (platform, expectedUri) => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', platform);
  });

  test('returns the stored copy and its size', async () => {
    expect(await pickPicture()).toEqual({
      uri: expectedUri,
      fileName: '../Screen shot.png',
      mimeType: 'image/png',
      byteCount: 2048,
    });
  });

  test('returns null when the user cancels', async () => {
    pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

    expect(await pickPicture()).toBeNull();
  });
});

test('asks for one image', async () => {
  await pickPicture();

  expect(pick).toHaveBeenCalledWith(
    expect.objectContaining({
      allowMultiSelection: false,
      mode: 'import',
      type: ['public.image'],
    }),
  );
});

test('stores the copy under a generated name, outside backups', async () => {
  await pickPicture();

  expect(keepLocalCopy).toHaveBeenCalledWith({
    files: [{ uri: 'content://media/7', fileName: 'uuid.png' }],
    destination: 'cachesDirectory',
  });
  expect(mkdir).toHaveBeenCalledWith('/documents/pictures', {
    NSURLIsExcludedFromBackupKey: true,
  });
  expect(moveFile).toHaveBeenCalledWith(
    'file:///caches/copy/uuid.png',
    '/documents/pictures/uuid.png',
  );
});

test('deletes the temporary copy when the move fails', async () => {
  jest.mocked(moveFile).mockRejectedValueOnce(new Error('ENOSPC'));

  await expect(pickPicture()).rejects.toThrow('ENOSPC');
  expect(unlink).toHaveBeenCalledWith('file:///caches/copy');
});

test('rejects when the picker fails', async () => {
  pick.mockRejectedValue({ code: 'NULL_PRESENTER' });

  await expect(pickPicture()).rejects.toEqual({ code: 'NULL_PRESENTER' });
});

test('rejects when the copy fails', async () => {
  keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'No data' }]);

  await expect(pickPicture()).rejects.toThrow('keepLocalCopy failed: No data');
});

test('uploads from the current container', async () => {
  const formData = new FormData();
  const append = jest.spyOn(formData, 'append').mockImplementation();

  await appendPicture(formData, 'picture', STORED_PICTURE);

  expect(append).toHaveBeenCalledWith('picture', {
    uri: 'file:///documents/pictures/uuid.png',
    name: 'screenshot.png',
    type: 'image/png',
  });
});

test('refuses to upload a missing picture', async () => {
  jest.mocked(exists).mockResolvedValue(false);

  await expect(
    appendPicture(new FormData(), 'picture', STORED_PICTURE),
  ).rejects.toThrow('No picture is stored at /documents/pictures/uuid.png');
});

test('deletes from the current container', async () => {
  await deletePicture(STORED_PICTURE);

  expect(unlink).toHaveBeenCalledWith('/documents/pictures/uuid.png');
});

test('ignores the deletion of a missing picture', async () => {
  jest.mocked(exists).mockResolvedValue(false);

  await deletePicture(STORED_PICTURE);

  expect(unlink).not.toHaveBeenCalled();
});
