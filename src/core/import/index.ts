export * from './checks';
export * from './choices';
export * from './entries';
export type { RateGroup } from './pricing/rates';
export * from './reading';
export type { TableFile } from './records/files';
export * from './records/leftOut';
export * from './records/rezone';
export * from './records/tallies';
