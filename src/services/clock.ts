import { uuidv7 } from 'uuidv7';

export interface Clock {
  now(): string;
  /** Ids sort in the order they were made, which breaks FIFO ties. */
  newId(): string;
}

export const systemClock: Clock = {
  now: () => new Date().toISOString(),
  newId: uuidv7,
};
