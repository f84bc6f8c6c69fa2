export * from './books';
export * from './exchanges';
export * from './lots';
export * from './replay';
export * from './totals';
