export * from './dates';
export * from './dues';
export * from './tdsComparison';
