import { Platform } from 'react-native';
import RNFS from 'react-native-fs';

/** A folder that iCloud skips. Android's manifest keeps all files out of backups. */
export async function databaseFolder(): Promise<string | undefined> {
  const parent =
    Platform.OS === 'ios'
      ? RNFS.LibraryDirectoryPath
      : RNFS.DocumentDirectoryPath;
  const folder = `${parent}/ledger`;
  await RNFS.mkdir(folder, { NSURLIsExcludedFromBackupKey: true });
  return folder;
}
