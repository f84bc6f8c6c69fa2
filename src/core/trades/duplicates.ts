/**
 * Matches hashes by count, since equal fills in one second are real: with one
 * stored and three arriving, two are new.
 */
export class HashCounts {
  private readonly counts = new Map<string, number>();

  add(hash: string): void {
    this.counts.set(hash, (this.counts.get(hash) ?? 0) + 1);
  }

  /** Uses up one match, and says whether there was one. */
  claim(hash: string): boolean {
    const count = this.counts.get(hash);
    if (count) {
      this.counts.set(hash, count - 1);
    }
    return Boolean(count);
  }
}
