import type { OpenSql } from '../database/sql';
import type { Services } from '../types';
import { coinListFile } from './coinList';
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
): MarketServices => ({
  kind,
  attribution,
  source: createPriceSource(transport, clock),
  coinList: coinListFile(openSql, kind),
});
