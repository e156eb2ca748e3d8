import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from './keyValueStorage';

/**
 * Uses AsyncStorage's default instance because iOS excludes it from iCloud backups.
 * An instance from `createAsyncStorage` is backed up.
 */
export const deviceStorage: KeyValueStorage = {
  get: key => AsyncStorage.getItem(key),
  set: (key, value) => AsyncStorage.setItem(key, value),
  remove: key => AsyncStorage.removeItem(key),
};
