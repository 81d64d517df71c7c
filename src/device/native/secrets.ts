import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type {SecretStorage} from '../storage';

export const secrets: SecretStorage = {
  async getSecret(key) {
    const credentials = await getGenericPassword({service: key});
    return credentials ? credentials.password : null;
  },
  async setSecret(key, value) {
    // Readable while the phone is locked in a pocket, and excluded from backups.
    await setGenericPassword(key, value, {
      service: key,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },
  async removeSecret(key) {
    await resetGenericPassword({service: key});
  },
};
