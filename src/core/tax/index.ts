export * from './breakdown';
export * from './choices';
export * from './fixes';
export * from './liability';
export * from './problems';
export * from './rules';
export * from './simulate';
export * from './yearTax';
