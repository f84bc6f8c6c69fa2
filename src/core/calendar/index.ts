export * from './instant';
export * from './taxYear';
