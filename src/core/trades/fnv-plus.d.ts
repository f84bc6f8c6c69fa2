// The published types say that this returns a number.
declare module 'fnv-plus' {
  const fnv: { fast1a64utf(text: string): string };
  export default fnv;
}
