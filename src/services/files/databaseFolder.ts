import { Platform } from 'react-native';
import RNFS from 'react-native-fs';
import { uuidv7 } from 'uuidv7';
import { remove } from './folders';

// The database moves first: SQLite discards a journal that has none beside it.
const DATABASE_ENDINGS = ['', '-wal', '-shm', '-journal'];

/** A folder that iCloud skips. Android's manifest keeps all files out of backups. */
async function databaseFolder(): Promise<string> {
  const parent =
    Platform.OS === 'ios'
      ? RNFS.LibraryDirectoryPath
      : RNFS.DocumentDirectoryPath;
  const folder = `${parent}/ledger`;
  await RNFS.mkdir(folder, { NSURLIsExcludedFromBackupKey: true });
  return folder;
}

/** What op-sqlite opens for this name. */
export const locateDatabase = async (
  name: string,
): Promise<{ name: string; location?: string }> => ({
  name,
  location: await databaseFolder(),
});

export async function setAside(name: string): Promise<void> {
  const folder = await databaseFolder();
  const aside = `${folder}/damaged/${uuidv7()}`;
  await RNFS.mkdir(aside);
  for (const file of DATABASE_ENDINGS.map(ending => name + ending)) {
    if (await RNFS.exists(`${folder}/${file}`)) {
      await RNFS.moveFile(`${folder}/${file}`, `${aside}/${file}`);
    }
  }
}

export const eraseSetAside = async (): Promise<void> =>
  remove(`${await databaseFolder()}/damaged`);
