export * from './choices';
export { INR, isMoney, tickerOf } from './coins';
export type { SourceFile } from './files';
export { headerKey } from './headings';
export * from './kept';
export { GENERIC_PRESET, layoutFacts, PRESETS } from './layouts';
export {
  EXPORT_HEADER,
  GENERIC_HEADER,
  MATCHED_FIELDS,
} from './layouts/generic/columns';
export { MAX_FILE_MB, MAX_ROWS, MAX_UNPACKED_MB } from './limits';
export {
  currencyOf,
  isUsableMapping,
  withMeaning,
  readMatching,
  unknownWords,
  withColumn,
} from './matching';
export { readFiles } from './read';
export * from './types';
export { offsetLabel, ZONE_OFFSETS } from './zones';
