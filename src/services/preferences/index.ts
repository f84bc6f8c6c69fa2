import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Preferences } from './types';

export const devicePreferences: Preferences = {
  async read(key) {
    try {
      const text = await AsyncStorage.getItem(key);
      return text === null ? undefined : JSON.parse(text);
    } catch {
      return undefined;
    }
  },
  write: (key, value) => AsyncStorage.setItem(key, JSON.stringify(value)),
  remove: key => AsyncStorage.removeItem(key),
};
