/// <reference types="vite/client" />
import type { Config } from './types';

export const config: Config = import.meta.env;
