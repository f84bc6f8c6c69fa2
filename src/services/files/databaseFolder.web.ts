// op-sqlite's browser build can neither rename nor delete a file. So a damaged
// one keeps its name, and the database carries on under a new one.
const keyOf = (name: string) => `databaseFile:${name}`;

export const locateDatabase = async (name: string) => ({
  name: localStorage.getItem(keyOf(name)) ?? name,
});

export const setAside = async (name: string): Promise<void> =>
  localStorage.setItem(keyOf(name), `${crypto.randomUUID()}-${name}`);

/** Only clearing the site's data removes them from a browser. */
export const eraseSetAside = async (): Promise<void> => {};
