import axios, { isAxiosError } from 'axios';
import axiosRetry, { exponentialDelay } from 'axios-retry';
import { PriceError, type Transport } from './types';

export interface HttpOptions {
  baseUrl: string;
  headers?: Record<string, string>;
  timeoutMs?: number;
}

const TIMEOUT_CODES = ['ECONNABORTED', 'ETIMEDOUT'];

export function httpTransport({
  baseUrl,
  headers,
  timeoutMs = 10_000,
}: HttpOptions): Transport {
  const client = axios.create({
    baseURL: baseUrl,
    headers,
    timeout: timeoutMs,
    validateStatus: status => status < 500,
  });
  axiosRetry(client, {
    retries: 2,
    shouldResetTimeout: true,
    retryDelay: attempt => exponentialDelay(attempt),
    retryCondition: ({ response, code = '' }) =>
      response ? response.status >= 500 : TIMEOUT_CODES.includes(code),
  });

  return async (path, params) => {
    try {
      const response = await client.get<unknown>(path, { params });
      return {
        status: response.status,
        body: response.data,
        retryAfterSec: Number(response.headers['retry-after']) || undefined,
      };
    } catch (error) {
      const wasAnswered = isAxiosError(error) && error.response;
      throw new PriceError(wasAnswered ? 'failed' : 'offline');
    }
  };
}
