// Apart from index.ts, so that scripts on the bare Hermes VM load no HTTP client.
export { sampleMarketServices as headlessMarketServices } from './assemble';
