export interface Wanted {
  /** The first file whose name matches is taken. */
  name: RegExp;
  maxBytes: number;
  password?: string;
}

export type UnzipFault =
  | 'needsPassword'
  | 'wrongPassword'
  | 'notInZip'
  | 'tooLarge'
  | 'damagedZip';

/** Takes one file out of a zip, which may have a password. */
export type Unzip = (
  zip: Uint8Array,
  wanted: Wanted,
) => Promise<{ bytes: Uint8Array; fault?: undefined } | { fault: UnzipFault }>;
