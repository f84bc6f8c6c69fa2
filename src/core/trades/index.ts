export * from './create';
export * from './duplicates';
export * from './exchange';
export * from './order';
export * from './validate';
