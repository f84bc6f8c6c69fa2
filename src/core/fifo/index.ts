export * from './books';
export * from './exchanges';
export * from './lots';
export { trySale } from './sell';
export * from './totals';
