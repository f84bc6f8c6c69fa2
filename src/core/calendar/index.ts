export * from './instant';
export * from './picked';
export * from './taxYear';
