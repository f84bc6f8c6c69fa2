import { open } from '@op-engineering/op-sqlite';
import {
  appendFileSync,
  closeSync,
  mkdirSync,
  openSync,
  readSync,
  rmSync,
  statSync,
} from 'node:fs';
import { join } from 'node:path';

/** What the VM may ask for. Everything is kept in the folder `root`. */
export function createServices(root) {
  const connections = [];
  return {
    openDatabase(folder, name) {
      const location = join(root, folder);
      mkdirSync(location, { recursive: true });
      return connections.push(open({ name, location })) - 1;
    },
    async execute(connection, statement, values) {
      const { rows } = await connections[connection].execute(statement, values);
      return rows?.length > 0 ? rows : undefined;
    },
    appendText: (name, text) => appendFileSync(join(root, name), text),
    remove: name => rmSync(join(root, name), { force: true }),
    sizeOf: name => statSync(join(root, name)).size,
    readLatin1(name, position, length) {
      const file = openSync(join(root, name));
      const bytes = Buffer.alloc(length);
      const count = readSync(file, bytes, 0, length, position);
      closeSync(file);
      return bytes.toString('latin1', 0, count);
    },
    nothing: () => null,
  };
}
