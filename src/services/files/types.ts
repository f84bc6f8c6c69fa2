export interface PickedFile {
  name: string;
  bytes: Uint8Array;
}

export interface PickOptions {
  multiple: boolean;
  /** A larger file is refused before it is read. */
  maxBytes: number;
}

export class FileTooLargeError extends Error {
  constructor(readonly fileName: string) {
    super(`${fileName} is too large`);
  }
}

/** A picked file that stays on disk. It can be read until it is closed. */
export interface OpenFile {
  name: string;
  size: number;
  /** Fewer bytes at the end of the file, and none past it. */
  read(position: number, length: number): Promise<Uint8Array>;
  close(): Promise<void>;
}

export interface FileLabel {
  name: string;
  mimeType: string;
}

/** Text is written as UTF-8. */
export type Piece = string | Uint8Array;

/** Each call is one write to disk, so await it and give it many rows at once. */
export type Append = (piece: Piece) => Promise<void>;

export interface WrittenFile extends FileLabel {
  uri: string;
}

export type Destination = 'share' | 'save';

/** A shared file went to another app, which does not say whether it kept it. */
export type Delivery = 'shared' | 'saved' | 'cancelled';

export interface DatabaseFiles {
  /** Keeps a closed database's file, and frees its name for an empty one. */
  setAside(databaseName: string): Promise<void>;
  /** Deletes the databases that were set aside. */
  eraseSetAside(): Promise<void>;
}

export interface Files extends DatabaseFiles {
  /** Reads the files whole. Empty when the user cancels. */
  pick(options: PickOptions): Promise<PickedFile[]>;
  /** Picks one file of any size. Undefined when the user cancels. */
  open(): Promise<OpenFile | undefined>;
  /** Writes a temporary file, in place of the one written before. */
  write(
    label: FileLabel,
    fill: (append: Append) => Promise<void>,
  ): Promise<WrittenFile>;
  /** Opens the share sheet. */
  share(file: WrittenFile): Promise<Delivery>;
  /** Asks where on the phone to keep the file. */
  save(file: WrittenFile): Promise<Delivery>;
  /** Removes the temporary copies of what was picked, shared or saved. */
  clearShared(): Promise<void>;
}
