import { assemble, type MarketNeeds } from '../assemble';
import type { MarketServices } from '../types';
import { SAMPLE_FAULTS, sampleAnswer } from './answers';

/** The preference that makes the local source misbehave. */
export const SAMPLE_FAULT_KEY = 'samplePriceFault';

export const sampleMarketServices = (needs: MarketNeeds): MarketServices =>
  assemble(needs, 'sample', 'Hisaab’s sample data', async (path, params) => {
    const stored = await needs.preferences.read(SAMPLE_FAULT_KEY);
    const fault = SAMPLE_FAULTS.find(known => known === stored);
    return sampleAnswer(path, params, needs.clock.now(), fault);
  });
