import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { SecretStorage } from '../../core/storage/secretStorage';

export const secretStorage: SecretStorage = {
  getSecret: async name => {
    const credentials = await getGenericPassword({ service: name });
    return credentials ? credentials.password : null;
  },
  setSecret: async (name, value) => {
    // An input method cannot show the biometric prompt that the authenticated types need.
    await setGenericPassword(name, value, {
      service: name,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },
  removeSecret: async name => {
    await resetGenericPassword({ service: name });
  },
};
