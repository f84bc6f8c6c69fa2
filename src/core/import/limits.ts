export const MAX_FILE_MB = 50;
export const MAX_ROWS = 500_000;

/** How far down a file its header is looked for. */
export const HEADER_DEPTH = 1000;
