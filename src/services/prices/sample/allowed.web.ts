/** The browser build is a preview, so it may show sample prices. */
export const samplesAllowed = (): boolean => true;
