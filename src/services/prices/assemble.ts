import type { OpenSql } from '../database/sql';
import type { Services } from '../types';
import { marketFile } from './marketFile';
import { createPriceSource } from './source';
import type { MarketServices, SourceKind, Transport } from './types';

export type MarketNeeds = Pick<Services, 'clock' | 'preferences'> & {
  openSql: OpenSql;
};

export const assemble = (
  { clock, openSql }: MarketNeeds,
  kind: SourceKind,
  attribution: string,
  transport: Transport,
  requestsPerMinute = Infinity,
): MarketServices => ({
  kind,
  attribution,
  source: createPriceSource(transport, clock, requestsPerMinute),
  file: marketFile(openSql, kind),
});
