import type { AnyLayout, Preset } from '../layout';
import type { LayoutFacts } from '../types';
import { binance } from './binance';
import { bitget } from './bitget';
import { bybit } from './bybit';
import { coinbase } from './coinbase';
import { coindcx } from './coindcx';
import { coinswitch } from './coinswitch';
import { delta } from './delta';
import { derivatives } from './derivatives';
import { generic } from './generic';
import { koinly } from './koinly';
import { kucoin } from './kucoin';
import { mexc } from './mexc';
import { wazirx } from './wazirx';

export const PRESETS: readonly Preset[] = [
  coindcx,
  wazirx,
  coinswitch,
  binance,
  delta,
  kucoin,
  bybit,
  bitget,
  mexc,
  coinbase,
  koinly,
  generic,
];

export interface Registered {
  layout: AnyLayout;
  preset: Preset;
  facts: LayoutFacts;
}

const register = (preset: Preset, layout: AnyLayout): Registered => ({
  layout,
  preset,
  facts: {
    id: layout.id,
    preset: preset.id,
    source: preset.name,
    report: layout.report,
    overlaps: layout.overlaps ?? [],
    companions: layout.companions ?? [],
    withholdsTds: layout.withholdsTds ?? false,
    hidesFee: layout.hidesFee ?? false,
  },
});

export const LAYOUTS: readonly Registered[] = PRESETS.flatMap(preset =>
  preset.layouts.map(layout => register(preset, layout)),
);

export const DERIVATIVES = register(generic, derivatives);

export const registered = (id: string): Registered | undefined =>
  [...LAYOUTS, DERIVATIVES].find(({ layout }) => layout.id === id);

export const GENERIC_PRESET = generic.id;
export const GENERIC = registered(generic.id)!;

export const layoutFacts = (id: string): LayoutFacts | undefined =>
  registered(id)?.facts;
