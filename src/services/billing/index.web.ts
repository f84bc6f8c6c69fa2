import { createLocalBilling } from './local';
import type { CreateBilling } from './types';

export const createBilling: CreateBilling = ({ preferences }) =>
  createLocalBilling(preferences);
