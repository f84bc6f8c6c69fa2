import { MAX_TRADES } from '../../entitlements';

export const MAX_FILE_MB = 50;
export const MAX_ROWS = MAX_TRADES;

/** For all that one zip or workbook holds. */
export const MAX_UNPACKED_MB = 150;

/** How many rows of an unknown table are kept, to find its header and words. */
export const SAMPLE_ROWS = 1000;

export const MB = 1024 * 1024;
