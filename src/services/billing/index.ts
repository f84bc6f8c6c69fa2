import type { Config } from '../config/types';
import type { Preferences } from '../preferences/types';
import { createLocalBilling } from './local';
import type { Billing } from './types';

export const createBilling = ({
  preferences,
}: {
  config: Config;
  preferences: Preferences;
}): Billing => createLocalBilling(preferences);
