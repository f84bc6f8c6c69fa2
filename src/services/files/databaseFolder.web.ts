/** A browser keeps the database in the site's private file system. */
export const databaseFolder = async (): Promise<string | undefined> =>
  undefined;
