export * from './format';
export * from './read';
export * from './restore';
export { BackupTooLarge } from './lines';
