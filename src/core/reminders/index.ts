export * from './custom';
export * from './deadlines';
export * from './read';
export * from './schedule';
