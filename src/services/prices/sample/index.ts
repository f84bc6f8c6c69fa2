import type { Services } from '../../types';
import type { Transport } from '../types';
import { SAMPLE_FAULTS, sampleAnswer } from './answers';

/** The preference that makes the local source misbehave. */
export const SAMPLE_FAULT_KEY = 'samplePriceFault';

export const sampleTransport =
  ({
    clock,
    preferences,
  }: Pick<Services, 'clock' | 'preferences'>): Transport =>
  async (path, params) => {
    const stored = await preferences.read(SAMPLE_FAULT_KEY);
    const fault = SAMPLE_FAULTS.find(known => known === stored);
    return sampleAnswer(path, params, clock.now(), fault);
  };
