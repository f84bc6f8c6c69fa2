export type { Entry } from './entries';
export * from './read';
export * from './refusal';
