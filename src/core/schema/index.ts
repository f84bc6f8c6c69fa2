export { readFields, type Column, type Table } from './columns';
export * from './fromVersion1';
export * from './tables';
