export * from './breakdown';
export * from './choices';
export * from './coinOrder';
export * from './liability';
export * from './rules';
export * from './simulate';
export * from './yearTax';
