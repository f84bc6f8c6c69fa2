export { freeBuy, isWholeArrival } from './acquisitions';
export * from './evidence';
export * from './fixes';
export type { FixError, FixErrors, Made } from './fixing';
export * from './gap';
export * from './list';
export { SMALL_TAX_INR } from './stake';
export * from './trial';
