/** Just below Hermes's longest string. */
const LONGEST_TEXT = 250 * 1024 * 1024;

const LIST_OPENING = /"(\w+)":\[\r?$/;

export class BackupTooLarge extends Error {}

export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/**
 * Reads JSON text in pieces. The rows that stand on lines of their own are
 * handed over as they come, so a backup as the app writes it is never in
 * memory whole. Whatever else the text holds is parsed at the end.
 */
export class JsonLines {
  private rest = '';
  private unfinished = '';
  private list: string | undefined;

  constructor(private readonly onRow: (list: string, row: unknown) => void) {}

  push(text: string): void {
    const lines = text.split('\n');
    lines[0] = this.unfinished + lines[0];
    this.unfinished = lines.pop()!;
    lines.forEach(line => this.take(line));
    if (this.rest.length + this.unfinished.length > LONGEST_TEXT) {
      throw new BackupTooLarge();
    }
  }

  /** Undefined when the text was not JSON. */
  end(): unknown {
    return parseJson(this.rest + this.unfinished);
  }

  private take(line: string) {
    const row =
      this.list && line[0] === '{'
        ? parseJson(line.slice(0, line.lastIndexOf('}') + 1))
        : undefined;
    if (row && /^,?\r?$/.test(line.slice(line.lastIndexOf('}') + 1))) {
      this.onRow(this.list!, row);
    } else {
      this.rest += line + '\n';
      this.list = LIST_OPENING.exec(line.slice(-40))?.[1];
    }
  }
}
