import type { Config } from '../config/types';
import { assemble, type MarketNeeds } from './assemble';
import { httpTransport } from './http';
import { samplesIfAllowed } from './samplesIfAllowed';
import { PriceError, type MarketServices } from './types';

const USUAL_REQUESTS_PER_MINUTE = 30;

const hostOf = (url: string) => /\/\/(?:[^/]*@)?([^/]+)/.exec(url)?.[1] ?? url;

export function createMarketServices(
  needs: MarketNeeds & { config: Config },
): MarketServices {
  const {
    PRICES_BASE_URL: baseUrl,
    PRICES_KEY_HEADER: keyHeader,
    PRICES_KEY: key,
    PRICES_ATTRIBUTION: attribution,
    PRICES_ARE_SAMPLES: areSamples,
    PRICES_REQUESTS_PER_MINUTE: perMinute,
  } = needs.config;
  if (baseUrl) {
    const headers = keyHeader && key ? { [keyHeader]: key } : undefined;
    return assemble(
      needs,
      areSamples === 'true' ? 'sample' : 'live',
      attribution || hostOf(baseUrl),
      httpTransport({ baseUrl, headers }),
      Number(perMinute) || USUAL_REQUESTS_PER_MINUTE,
    );
  }
  return (
    samplesIfAllowed(needs) ??
    assemble(needs, 'none', '', () =>
      Promise.reject(new PriceError('notConfigured')),
    )
  );
}
