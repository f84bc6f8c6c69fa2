/** A release build for a phone never shows made-up prices. */
export const samplesAllowed = (): boolean => __DEV__;
