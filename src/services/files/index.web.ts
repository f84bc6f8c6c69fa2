import { FileTooLargeError, type Files } from './types';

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

const sharedUrls: string[] = [];

export const deviceFiles: Files = {
  async pick({ multiple, maxBytes }) {
    const files = await choose(multiple);
    return Promise.all(
      files.map(async file => {
        if (file.size > maxBytes) {
          throw new FileTooLargeError(file.name);
        }
        return {
          name: file.name,
          bytes: new Uint8Array(await file.arrayBuffer()),
        };
      }),
    );
  },

  async share({ name, mimeType, text }) {
    const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    sharedUrls.push(href);
    Object.assign(document.createElement('a'), {
      href,
      download: name,
    }).click();
  },

  async clearShared() {
    sharedUrls.splice(0).forEach(href => URL.revokeObjectURL(href));
  },
};
