import { createNativeError } from './nativeModuleMocks';
import * as Keychain from 'react-native-keychain';
import { secureStore } from '../../src/platform/secureStore';

const keychain = jest.mocked(Keychain);
const ENTRY = { service: 'com.netrota.app.session', storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH };

test('stores the secret for this device only, without a biometric prompt', async () => {
  keychain.setGenericPassword.mockResolvedValueOnce(ENTRY);
  await secureStore.writeSecret('tokens');
  expect(keychain.setGenericPassword).toHaveBeenCalledWith('session', 'tokens', {
    service: 'com.netrota.app.session',
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

test('rejects when the keychain does not store the secret', async () => {
  keychain.setGenericPassword.mockResolvedValueOnce(false);
  await expect(secureStore.writeSecret('tokens')).rejects.toThrow('did not store');
});

test('reads the stored secret', async () => {
  keychain.getGenericPassword.mockResolvedValueOnce({ ...ENTRY, username: 'session', password: 'tokens' });
  expect(await secureStore.readSecret()).toBe('tokens');
});

test('reads null from an empty keychain', async () => {
  keychain.getGenericPassword.mockResolvedValueOnce(false);
  expect(await secureStore.readSecret()).toBeNull();
});

test('reads null when the secret cannot be decrypted', async () => {
  keychain.getGenericPassword.mockRejectedValueOnce(createNativeError('E_INTERNAL_ERROR'));
  expect(await secureStore.readSecret()).toBeNull();
});

test('rejects when a locked device denies the read', async () => {
  keychain.getGenericPassword.mockRejectedValueOnce(createNativeError('E_AUTH_INTERACTION_NOT_ALLOWED'));
  await expect(secureStore.readSecret()).rejects.toThrow('E_AUTH_INTERACTION_NOT_ALLOWED');
});

test('deletes the entry that it stores', async () => {
  await secureStore.deleteSecret();
  expect(keychain.resetGenericPassword).toHaveBeenCalledWith({ service: 'com.netrota.app.session' });
});
