import type { Services } from '../types';
import type { OpenSql } from '../database/sql';
import type { MarketServices } from './types';

type Needs = Pick<Services, 'clock' | 'preferences'> & { openSql: OpenSql };

export const headlessMarketServices = (_needs: Needs): MarketServices => ({});
