// The package ships no types.
declare module 'saxen' {
  export const Parser: new () => SaxParser;

  interface SaxParser {
    on(
      event: 'openTag',
      handler: (name: string, attributes: () => Record<string, string>) => void,
    ): this;
    on(
      event: 'closeTag' | 'cdata' | 'text',
      handler: (text: string) => void,
    ): this;
    write(xml: string): this;
    /** Throws when the document is malformed or cut short. */
    end(): void;
  }

  export function decode(text: string): string;
}
