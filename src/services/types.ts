import type { Billing } from './billing/types';
import type { Clock } from './clock';
import type { Config } from './config/types';
import type { OpenSql } from './database/sql';
import type { Files } from './files/types';
import type { Notifications } from './notifications/types';
import type { Preferences } from './preferences/types';
import type { MarketServices } from './prices/types';
import type { Unzip } from './unzip/types';

export interface Services {
  clock: Clock;
  config: Config;
  openSql: OpenSql;
  preferences: Preferences;
  files: Files;
  unzip: Unzip;
  billing: Billing;
  notifications: Notifications;
  market: MarketServices;
}
