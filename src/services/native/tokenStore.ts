import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { TokenStore } from '../types';

const SERVICE = 'app.ebbwell.token';
const USERNAME = 'token';

export const tokenStore: TokenStore = {
  async readToken() {
    const credentials = await getGenericPassword({ service: SERVICE });
    return credentials ? credentials.password : null;
  },

  async writeToken(token) {
    // Both settings let a notification action sync while the phone is locked.
    const result = await setGenericPassword(USERNAME, token, {
      service: SERVICE,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`The keychain rejected the write to service ${SERVICE}.`);
    }
  },

  async clearToken() {
    await resetGenericPassword({ service: SERVICE });
  },
};
