// react-native-fs's native half, over files in memory.
const { Platform } = require('react-native');

const disk = {
  files: new Map(),
  folders: new Set(),
  excludedFromBackup: new Set(),
  /** In bytes. */
  room: Infinity,
  longestCall: 0,
  under: folder =>
    [...disk.folders, ...disk.files.keys()].filter(path =>
      path.startsWith(`${folder}/`),
    ),
  reset() {
    disk.files.clear();
    disk.folders = new Set(['/cache', '/documents', '/library']);
    disk.excludedFromBackup.clear();
    disk.room = Infinity;
    disk.longestCall = 0;
  },
};

const parentOf = path => path.slice(0, path.lastIndexOf('/'));
const exists = path => disk.files.has(path) || disk.folders.has(path);

function check(isThere, path) {
  if (!isThere) {
    throw new Error(`ENOENT: no such file or directory, open '${path}'`);
  }
}

function contentOf(path) {
  check(disk.files.has(path), path);
  return disk.files.get(path);
}

function store(path, base64, before = Buffer.alloc(0)) {
  check(disk.folders.has(parentOf(path)), path);
  const bytes = Buffer.from(base64, 'base64');
  disk.longestCall = Math.max(disk.longestCall, bytes.length);
  if ((disk.room -= bytes.length) < 0) {
    throw new Error('write failed: ENOSPC (No space left on device)');
  }
  disk.files.set(path, Buffer.concat([before, bytes]));
}

const RNFSManager = {
  RNFSCachesDirectoryPath: '/cache',
  RNFSDocumentDirectoryPath: '/documents',
  RNFSLibraryDirectoryPath: Platform.OS === 'ios' ? '/library' : undefined,
  addListener() {},
  removeListeners() {},
  exists: async path => exists(path),
  stat: async path => ({ size: contentOf(path).length, ctime: 0, mtime: 0 }),
  writeFile: async (path, base64) => store(path, base64),
  appendFile: async (path, base64) => store(path, base64, disk.files.get(path)),
  async mkdir(path, { NSURLIsExcludedFromBackupKey }) {
    for (let folder = path; folder; folder = parentOf(folder)) {
      disk.folders.add(folder);
    }
    if (NSURLIsExcludedFromBackupKey) {
      disk.excludedFromBackup.add(path);
    }
  },
  async read(path, length, position) {
    const content = contentOf(path);
    if (Platform.OS === 'android' && position >= content.length) {
      throw new Error('length=-1');
    }
    const end = length > 0 ? position + length : undefined;
    const bytes = content.subarray(position, end);
    disk.longestCall = Math.max(disk.longestCall, bytes.length);
    return bytes.toString('base64');
  },
  async moveFile(from, to) {
    check(disk.folders.has(parentOf(to)), to);
    if (Platform.OS === 'ios' && exists(to)) {
      throw new Error('An item with the same name already exists.');
    }
    disk.files.set(to, contentOf(from));
    disk.files.delete(from);
  },
  async unlink(path) {
    check(exists(path), path);
    for (const each of [path, ...disk.under(path)]) {
      disk.files.delete(each);
      disk.folders.delete(each);
    }
  },
};

module.exports = { disk, modules: { RNFSManager } };
