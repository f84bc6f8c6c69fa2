import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { MINUTE_MS, toEpochMs } from '../../src/core/calendar';
import { systemClock } from '../../src/services/clock';
import {
  RATE_LIMITED,
  sampleAnswer,
  type SampleFault,
} from '../../src/services/prices/sample/answers';
import type { Transport } from '../../src/services/prices/types';

const HOST = '127.0.0.1';

export const sampleAnswers =
  (fault?: SampleFault): Transport =>
  (path, params) =>
    sampleAnswer(path, params, systemClock.now(), fault);

/** Refuses what comes past so many requests in any minute, as a provider does. */
export function limited(
  perMinute: number,
  answer: Transport,
  clock = systemClock,
): Transport {
  let askedAt: number[] = [];
  return async (path, params) => {
    const now = toEpochMs(clock.now());
    askedAt = [...askedAt.filter(at => now - at < MINUTE_MS), now];
    return askedAt.length > perMinute ? RATE_LIMITED : answer(path, params);
  };
}

/** Serves these answers over HTTP, on loopback only. Port 0 takes a free one. */
export async function servePrices(answer: Transport, port = 0) {
  const server = createServer(async (request, response) => {
    const url = new URL(`http://${HOST}${request.url}`);
    const { status, body, retryAfterSec } =
      request.method === 'OPTIONS'
        ? { status: 204, body: '', retryAfterSec: undefined }
        : await answer(url.pathname, Object.fromEntries(url.searchParams));
    const isText = typeof body === 'string';
    response.writeHead(status, {
      'Content-Type': isText ? 'text/html' : 'application/json',
      // The browser build is served from another port.
      'Access-Control-Allow-Origin': '*',
      'Access-Control-Allow-Headers': '*',
      'Access-Control-Expose-Headers': 'Retry-After',
      ...(retryAfterSec && { 'Retry-After': retryAfterSec }),
    });
    response.end(isText ? body : JSON.stringify(body));
  });
  await new Promise<void>((resolve, reject) =>
    server.once('error', reject).listen(port, HOST, resolve),
  );
  return {
    server,
    url: `http://${HOST}:${(server.address() as AddressInfo).port}`,
    close: () =>
      new Promise(resolve => server.close(resolve).closeAllConnections()),
  };
}
