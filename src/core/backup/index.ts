export * from './format';
export * from './present';
export * from './read';
export * from './restore';
export { BackupTooLarge } from './lines';
