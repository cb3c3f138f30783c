import * as Keychain from 'react-native-keychain';
import type { SecureStore } from '../services/platformServices';

const ENTRY = { service: 'com.netrota.app.session' };

function isDeviceLockedError(error: unknown): boolean {
  return (
    error instanceof Error &&
    'code' in error &&
    error.code === Keychain.ERROR_CODE.AUTH_INTERACTION_NOT_ALLOWED
  );
}

export const secureStore: SecureStore = {
  async readSecret() {
    try {
      const credentials = await Keychain.getGenericPassword(ENTRY);
      return credentials ? credentials.password : null;
    } catch (error) {
      if (isDeviceLockedError(error)) throw error;
      // A secret whose key the keystore lost never becomes readable: without it, the user can sign in again.
      return null;
    }
  },

  async writeSecret(secret) {
    const result = await Keychain.setGenericPassword('session', secret, {
      ...ENTRY,
      // A token refresh can finish after the phone was locked. The entry never moves to another phone.
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) throw new Error(`the keychain did not store the entry ${ENTRY.service}`);
  },

  async deleteSecret() {
    await Keychain.resetGenericPassword(ENTRY);
  },
};
