import type { OpenSql } from '../database/sql';
import type { Services } from '../types';
import { coinListFile } from './coinList';
import { sampleTransport } from './sample';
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

export const sampleMarketServices = (needs: MarketNeeds): MarketServices =>
  assemble(needs, 'sample', 'Hisaab’s sample data', sampleTransport(needs));
