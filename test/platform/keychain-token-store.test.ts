import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  type Result,
} from 'react-native-keychain';

import { createKeychainTokenStore } from '../../src/platform/keychain-token-store';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

const RESULT = { service: 'hangok', storage: 'KeystoreAESGCM_NoAuth' } as Result;
const tokenStore = createKeychainTokenStore('hangok');

it('reads the stored password as the token', async () => {
  jest
    .mocked(getGenericPassword)
    .mockResolvedValue({ ...RESULT, username: 'session', password: 'token' });

  expect(await tokenStore.readToken()).toBe('token');
});

it('reads an empty keychain as null', async () => {
  jest.mocked(getGenericPassword).mockResolvedValue(false);

  expect(await tokenStore.readToken()).toBeNull();
});

it('stores the token for this device only', async () => {
  jest.mocked(setGenericPassword).mockResolvedValue(RESULT);

  await tokenStore.writeToken('token');

  expect(setGenericPassword).toHaveBeenCalledWith('session', 'token', {
    service: 'hangok',
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
  });
});

it('rejects if the keychain refuses the token', async () => {
  jest.mocked(setGenericPassword).mockResolvedValue(false);

  await expect(tokenStore.writeToken('token')).rejects.toThrow('service=hangok');
});

it('deletes only the entry of its own service', async () => {
  await tokenStore.deleteToken();

  expect(resetGenericPassword).toHaveBeenCalledWith({ service: 'hangok' });
});
