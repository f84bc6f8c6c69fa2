import RNFS from 'react-native-fs';

// Android's FileProvider covers the cache folder only.
export const outgoingFolder = () => `${RNFS.CachesDirectoryPath}/shared`;
export const incomingFolder = () => `${RNFS.CachesDirectoryPath}/picked`;

/** RNFS rejects a path that is not there. */
export async function remove(path: string): Promise<void> {
  if (await RNFS.exists(path)) {
    await RNFS.unlink(path);
  }
}
