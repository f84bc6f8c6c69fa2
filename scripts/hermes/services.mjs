import { open } from '@op-engineering/op-sqlite';
import {
  appendFileSync,
  closeSync,
  mkdirSync,
  mkdtempSync,
  openSync,
  readSync,
  rmSync,
  statSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** What the VM may ask for. Everything is kept in one temporary folder. */
export function createServices() {
  const root = mkdtempSync(join(tmpdir(), 'hisaab-hermes-'));
  const connections = [];
  return {
    openDatabase(folder, name) {
      const location = join(root, folder);
      mkdirSync(location, { recursive: true });
      return connections.push(open({ name, location })) - 1;
    },
    execute: async (connection, statement, values) =>
      (await connections[connection].execute(statement, values)).rows,
    appendText: (name, text) => appendFileSync(join(root, name), text),
    sizeOf: name => statSync(join(root, name)).size,
    readBase64(name, position, length) {
      const file = openSync(join(root, name));
      const bytes = Buffer.alloc(length);
      const count = readSync(file, bytes, 0, length, position);
      closeSync(file);
      return bytes.toString('base64', 0, count);
    },
    cleanUp: () => rmSync(root, { recursive: true }),
  };
}
