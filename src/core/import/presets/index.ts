import { INDIA_OFFSET_MINUTES } from '../../calendar';
import type { Layout, PresetId } from '../types';
import { binanceP2p, binanceSpot, binanceSpotByMarket } from './binance';
import { coindcxInsta, coindcxOrders } from './coindcx';
import { coinswitch } from './coinswitch';
import { generic } from './generic';
import { wazirx } from './wazirx';

/** The zone of each preset's times, where they state none. */
export const USUAL_OFFSETS: Record<PresetId, number> = {
  coindcx: 0,
  wazirx: INDIA_OFFSET_MINUTES,
  coinswitch: INDIA_OFFSET_MINUTES,
  binance: 0,
  generic: INDIA_OFFSET_MINUTES,
};

export const PRESETS = Object.keys(USUAL_OFFSETS) as PresetId[];

/** The first that fits a header reads the file, so the narrower come first. */
export const LAYOUTS: readonly Layout[] = [
  coindcxOrders,
  coindcxInsta,
  coinswitch,
  wazirx,
  binanceSpot,
  binanceSpotByMarket,
  binanceP2p,
  generic,
];

/** Exports that look like trade files and would give a wrong tax. */
export const WRONG_FILES = [
  {
    reason: 'coindcxTdsSummary',
    columns: ['cryptopair/tokenname', 'ordervalue'],
  },
  { reason: 'binanceFutures', columns: ['realizedprofit'] },
  { reason: 'binanceTransactions', columns: ['operation', 'coin', 'change'] },
] as const;

/** The presets of a batch's `exchangePreset`. */
export const presetsOf = (layoutIds: string): PresetId[] =>
  PRESETS.filter(preset =>
    LAYOUTS.some(
      layout =>
        layout.preset === preset && layoutIds.split(',').includes(layout.id),
    ),
  );
