import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import { tokenStore } from './tokenStore';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
      'AccessibleAfterFirstUnlockThisDeviceOnly',
  },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

const KEYCHAIN_RESULT = {
  service: 'app.ebbwell.token',
  storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
};

test('writes the token for this device only, readable while locked', async () => {
  jest.mocked(setGenericPassword).mockResolvedValue(KEYCHAIN_RESULT);

  await tokenStore.writeToken('abc');

  expect(setGenericPassword).toHaveBeenCalledWith('token', 'abc', {
    service: 'app.ebbwell.token',
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

test('rejects when the keychain refuses the write', async () => {
  jest.mocked(setGenericPassword).mockResolvedValue(false);

  await expect(tokenStore.writeToken('abc')).rejects.toThrow(
    'The keychain rejected the write',
  );
});

test('reads the stored token', async () => {
  jest.mocked(getGenericPassword).mockResolvedValue({
    ...KEYCHAIN_RESULT,
    username: 'token',
    password: 'abc',
  });

  expect(await tokenStore.readToken()).toBe('abc');
  expect(getGenericPassword).toHaveBeenCalledWith({
    service: 'app.ebbwell.token',
  });
});

test('reads null when no token is stored', async () => {
  jest.mocked(getGenericPassword).mockResolvedValue(false);

  expect(await tokenStore.readToken()).toBeNull();
});

test("clears the token's service", async () => {
  await tokenStore.clearToken();

  expect(resetGenericPassword).toHaveBeenCalledWith({
    service: 'app.ebbwell.token',
  });
});
