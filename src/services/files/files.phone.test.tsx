import { Platform } from 'react-native';
import { deviceFiles as files } from '.';
import { phone } from '../../../jest/phone';
import { locateDatabase } from './databaseFolder';
import { FileTooLargeError } from './types';

const { disk, sheets } = phone;
const MB = 1024 * 1024;
const ANY = { multiple: true, maxBytes: 10 * MB };
const LABEL = { name: 'tax 2025-26.csv', mimeType: 'text/csv' };

const everyByte = size => Buffer.alloc(size).map((_, index) => index % 251);
const write = (...pieces) =>
  files.write(LABEL, async append => {
    for (const piece of pieces) {
      await append(piece);
    }
  });
const cached = () => [...disk.files.keys()];

describe('picking', () => {
  test('gives each file’s bytes, whatever they are, and keeps no copy', async () => {
    const contents = [everyByte(MB + 7), Buffer.from('₹', 'utf16le'), ''];
    sheets.toPick = contents.map((content, n) => ({ name: `${n} %`, content }));
    const picked = await files.pick(ANY);
    expect(picked.map(({ name }) => name)).toEqual(['0 %', '1 %', '2 %']);
    picked.forEach(({ bytes }, index) =>
      expect(Buffer.from(contents[index]).equals(bytes)).toBe(true),
    );
    expect(disk.longestCall).toBeLessThan(MB);
    expect(cached()).toEqual([]);
  });

  test('a cancel gives nothing', async () => {
    sheets.cancels = true;
    expect(await files.pick(ANY)).toEqual([]);
    expect(await files.open()).toBeUndefined();
  });

  test.each([false, true])(
    'a large file is refused unread (size hidden: %s)',
    async hidesSize => {
      sheets.toPick = [{ name: 'big', content: 'x'.repeat(11), hidesSize }];
      await expect(files.pick({ ...ANY, maxBytes: 10 })).rejects.toEqual(
        new FileTooLargeError('big'),
      );
      expect(disk.longestCall).toBe(0);
      expect(cached()).toEqual([]);
    },
  );

  test('a copy that fails is an error, though the picker resolves', async () => {
    sheets.toPick = [{ name: 'cloud', content: 'x', copyError: 'offline' }];
    await expect(files.pick(ANY)).rejects.toThrow('offline');
  });

  test('an open file is read in pieces, and outlives a share', async () => {
    sheets.toPick = [{ name: 'backup', content: 'abcdefg', hidesSize: true }];
    const file = await files.open();
    await write('something else');
    const read = async (...span) =>
      Buffer.from(await file.read(...span)).toString();
    expect(file.size).toBe(7);
    expect(await read(0, 4)).toBe('abcd');
    expect(await read(4, 4)).toBe('efg');
    expect(await read(7, 4)).toBe('');
    expect(await read(2, 0)).toBe('');
    await file.close();
    expect(disk.under('/cache/picked')).toEqual([]);
  });

  test('a launch removes the copies that a kill left behind', async () => {
    sheets.toPick = [{ name: 'backup', content: 'private' }];
    await files.open();
    await write('private');
    await files.clearShared();
    await files.clearShared();
    expect(disk.under('/cache')).toEqual([]);
  });
});

describe.each([
  ['share', 'shared'],
  ['save', 'saved'],
])('%s', (to, delivery) => {
  test('sends text and bytes whole, written in short calls', async () => {
    // The odd first character puts each cut in the middle of a coin.
    const text = `₹${'🪙'.repeat(400_000)}`;
    const zip = everyByte(MB + 1);
    expect(await files[to](await write(text, '', zip))).toBe(delivery);
    const [{ name, content }] = sheets[delivery];
    expect(name).toBe(LABEL.name);
    expect(content.equals(Buffer.concat([Buffer.from(text), zip]))).toBe(true);
    expect(disk.longestCall).toBeLessThan(MB / 2);
  });

  test('says when the user cancelled', async () => {
    sheets.cancels = true;
    expect(await files[to](await write('a'))).toBe('cancelled');
  });
});

test('a save that wrote nothing is an error', async () => {
  sheets.saveError = 'No output stream found for destination file';
  await expect(files.save(await write('a'))).rejects.toThrow('No output');
});

test('each file takes the place of the one before', async () => {
  await files.write({ ...LABEL, name: 'older' }, append => append('older'));
  await write('newer');
  expect(cached()).toEqual([`/cache/shared/${LABEL.name}`]);
});

test('a full disk leaves no half of a file', async () => {
  disk.room = 5;
  await expect(write('1234', '5678')).rejects.toThrow('ENOSPC');
  expect(cached()).toEqual([]);
});

describe('the database', () => {
  const folder = `/${Platform.OS === 'ios' ? 'library' : 'documents'}/ledger`;

  test('is in a folder that backups skip', async () => {
    expect(await locateDatabase('db')).toEqual({
      name: 'db',
      location: folder,
    });
    expect(disk.excludedFromBackup).toContain(folder);
  });

  test('is set aside with its journal, each time, until erased', async () => {
    disk.files.set(`${folder}/other`, 'kept');
    for (const content of ['first', 'second']) {
      disk.files.set(`${folder}/db`, content);
      disk.files.set(`${folder}/db-wal`, `${content} journal`);
      await files.setAside('db');
    }
    expect(cached().filter(path => !path.includes('/damaged/'))).toEqual([
      `${folder}/other`,
    ]);
    expect([...disk.files.values()]).toEqual([
      'kept',
      'first',
      'first journal',
      'second',
      'second journal',
    ]);
    await files.eraseSetAside();
    expect(cached()).toEqual([`${folder}/other`]);
  });
});
