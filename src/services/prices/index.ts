import type { Services } from '../types';
import type { OpenSql } from '../database/sql';
import type { MarketServices } from './types';

type Needs = Pick<Services, 'clock' | 'config' | 'preferences'> & {
  openSql: OpenSql;
};

export const createMarketServices = (_needs: Needs): MarketServices => ({});
