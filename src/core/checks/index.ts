export * from './list';
export { SMALL_TAX_INR } from './stake';
