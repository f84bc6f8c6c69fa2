// The browser build is a preview, so it may show sample prices.
export { sampleMarketServices as samplesIfAllowed } from './sample';
