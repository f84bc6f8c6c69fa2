/** Build settings by name, as `.env.example` lists them. */
export type Config = Readonly<Record<string, string | undefined>>;
