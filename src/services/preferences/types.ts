/** Small values by key. Nothing that grows without bound belongs here. */
export interface Preferences {
  /** Undefined when nothing is stored, or what is stored cannot be read. */
  read(key: string): Promise<unknown>;
  write(key: string, value: unknown): Promise<void>;
  remove(key: string): Promise<void>;
}
