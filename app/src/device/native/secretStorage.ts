import * as Keychain from 'react-native-keychain';
import type { SecretStorage } from '../device';

const SERVICE = 'ch.treuva.app.session';
const USERNAME = 'session';

export const secretStorage: SecretStorage = {
  async read() {
    const credentials = await Keychain.getGenericPassword({ service: SERVICE });
    return credentials ? credentials.password : null;
  },
  async write(secret) {
    await Keychain.setGenericPassword(USERNAME, secret, {
      service: SERVICE,
      // A token refresh can finish after the screen has locked.
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },
  async clear() {
    await Keychain.resetGenericPassword({ service: SERVICE });
  },
};
