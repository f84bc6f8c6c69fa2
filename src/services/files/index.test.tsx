import RNFS from 'react-native-fs';
import Share from 'react-native-share';
import { deviceFiles } from '.';

test('a long file is written whole, over an older one, before it is shared', async () => {
  let stored = Buffer.from('older');
  RNFS.writeFile.mockImplementation(
    async (_, data, encoding) => (stored = Buffer.from(data, encoding)),
  );
  RNFS.appendFile.mockImplementation(
    async (_, data, encoding) =>
      (stored = Buffer.concat([stored, Buffer.from(data, encoding)])),
  );
  let shared;
  Share.open.mockImplementation(
    async ({ url }) => (shared = [url, stored.toString()]),
  );

  const text = `${`₹${'🪙'.repeat(49)}\r\n`.repeat(5000)}end`;
  await deviceFiles.share({ name: 'a.csv', mimeType: 'text/csv', text });

  expect(RNFS.appendFile.mock.calls.length).toBeGreaterThan(1);
  expect(shared).toEqual(['file:///c/shared/a.csv', text]);
});
