export * from './money';
export * from './readAmount';
