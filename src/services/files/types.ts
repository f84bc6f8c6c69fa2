export interface PickedFile {
  name: string;
  bytes: Uint8Array;
}

export interface SharedFile {
  name: string;
  mimeType: string;
  text: string;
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

export interface Files {
  /** Empty when the user cancels. */
  pick(options: PickOptions): Promise<PickedFile[]>;
  /** Opens the share sheet. A phone does not say whether the file was saved. */
  share(file: SharedFile): Promise<void>;
  /** Removes the copies that were made for sharing. */
  clearShared(): Promise<void>;
}
