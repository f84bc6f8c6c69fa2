export * from './liability';
export * from './rules';
export * from './yearTax';
