import type { Preferences } from './types';

export function memoryPreferences(): Preferences {
  const texts = new Map<string, string>();
  return {
    read: async key =>
      texts.has(key) ? JSON.parse(texts.get(key)!) : undefined,
    write: async (key, value) => void texts.set(key, JSON.stringify(value)),
    remove: async key => void texts.delete(key),
  };
}
