// The native halves of the document picker and the share sheet.
const { randomUUID } = require('node:crypto');
const { Platform } = require('react-native');
const { disk } = require('./disk');

const isAndroid = Platform.OS === 'android';

const sheets = {
  reset: () =>
    Object.assign(sheets, {
      /** What the user picks: `{ name, content, hidesSize?, copyError? }`. */
      toPick: [],
      /** Whether the user closes the next sheets without choosing. */
      cancels: false,
      saveError: undefined,
      saved: [],
      shared: [],
    }),
};

function failIfCancelled(cancels = sheets.cancels) {
  if (cancels) {
    throw Object.assign(new Error('user canceled the document picker'), {
      code: 'OPERATION_CANCELED',
    });
  }
}

function fileAt(uri) {
  const path = decodeURI(new URL(uri).pathname);
  // Android's FileProvider covers no other folder.
  if (/\s/.test(uri) || !path.startsWith('/cache/') || !disk.files.has(path)) {
    throw new Error(`Nothing can be sent from ${uri}`);
  }
  return { name: path.split('/').pop(), content: disk.files.get(path) };
}

function copyOne({ uri, fileName }, folder) {
  const { content, copyError } = sheets.toPick[uri.split('/').pop()];
  const error =
    copyError ??
    (isAndroid && content.length === 0
      ? 'No data was copied to the destination file'
      : undefined);
  if (error) {
    return { status: 'error', sourceUri: uri, copyError: error };
  }
  const path = `${folder}/${fileName}`;
  disk.files.set(path, Buffer.from(content));
  return { status: 'success', localUri: encodeURI(`file://${path}`) };
}

let exporting;

const RNDocumentPicker = {
  async pick({ allowMultiSelection }) {
    failIfCancelled(sheets.cancels || sheets.toPick.length === 0);
    return sheets.toPick
      .slice(0, allowMultiSelection ? undefined : 1)
      .map(({ name, content, hidesSize }, index) => ({
        uri: `${isAndroid ? 'content://provider' : 'file:///inbox'}/${index}`,
        name,
        type: 'application/octet-stream',
        size: hidesSize ? null : Buffer.byteLength(content),
      }));
  },
  async keepLocalCopy({ files }) {
    const folder = `/cache/${randomUUID()}`;
    disk.folders.add(folder);
    return files.map(file => copyOne(file, folder));
  },
  // Android asks where first, and writes in a second call.
  async saveDocument(options) {
    failIfCancelled();
    exporting = options;
    return { uri: 'content://provider/saved' };
  },
  async writeDocuments(options) {
    failIfCancelled();
    const { sourceUris, fileName } = isAndroid ? exporting : options;
    const file = fileAt(sourceUris[0]);
    const name = isAndroid ? fileName : file.name;
    if (!sheets.saveError) {
      sheets.saved.push({ ...file, name });
    }
    return [{ uri: 'content://saved', name, error: sheets.saveError ?? null }];
  },
};

const RNShare = {
  getConstants: () => ({}),
  isBase64File: async () => false,
  async open({ url, urls = [url], type }) {
    const file = fileAt(urls[0]);
    if (!sheets.cancels) {
      sheets.shared.push({ ...file, type });
    }
    return { success: !sheets.cancels, message: '' };
  },
};

module.exports = { sheets, modules: { RNDocumentPicker, RNShare } };
