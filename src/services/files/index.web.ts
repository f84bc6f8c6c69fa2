import { eraseSetAside, setAside } from './databaseFolder';
import { FileTooLargeError, type Files, type WrittenFile } from './types';

const choose = (multiple: boolean) =>
  new Promise<File[]>(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      multiple,
    });
    input.addEventListener('change', () =>
      resolve(Array.from(input.files ?? [])),
    );
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });

const bytesOf = async (blob: Blob) => new Uint8Array(await blob.arrayBuffer());

const download = ({ uri, name }: WrittenFile) =>
  Object.assign(document.createElement('a'), {
    href: uri,
    download: name,
  }).click();

const writtenUrls: string[] = [];

async function clearShared() {
  writtenUrls.splice(0).forEach(url => URL.revokeObjectURL(url));
}

/** A browser downloads what a phone would share or save. */
export const deviceFiles: Files = {
  setAside,
  eraseSetAside,
  clearShared,

  async pick({ multiple, maxBytes }) {
    const files = await choose(multiple);
    return Promise.all(
      files.map(async file => {
        if (file.size > maxBytes) {
          throw new FileTooLargeError(file.name);
        }
        return { name: file.name, bytes: await bytesOf(file) };
      }),
    );
  },

  async open() {
    const [file] = await choose(false);
    return (
      file && {
        name: file.name,
        size: file.size,
        read: (position, length) =>
          bytesOf(file.slice(position, position + length)),
        close: async () => {},
      }
    );
  },

  async write(label, fill) {
    await clearShared();
    const parts: Blob[] = [];
    await fill(async piece => void parts.push(new Blob([piece as BlobPart])));
    const uri = URL.createObjectURL(new Blob(parts, { type: label.mimeType }));
    writtenUrls.push(uri);
    return { ...label, uri };
  },

  async share(file) {
    download(file);
    return 'shared';
  },

  async save(file) {
    download(file);
    return 'saved';
  },
};
