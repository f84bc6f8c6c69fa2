import { Platform } from 'react-native';
import { createStoreBilling } from './store';
import type { CreateBilling } from './types';

type Debug = typeof import('./debug');
type Native =
  typeof import('../../../modules/store-billing/src/NativeStoreBilling');

const DEFAULT_PRODUCT_ID = 'hisaab_pro';

const MANAGE_URL =
  Platform.OS === 'ios'
    ? 'https://apps.apple.com/account/subscriptions'
    : 'https://play.google.com/store/account/subscriptions';

export const createBilling: CreateBilling = ({ config, preferences }) => {
  // Required, not imported, so that Metro leaves it out of a release bundle.
  if (__DEV__ && config.PRO_DEBUG_BILLING !== 'store') {
    return (require('./debug') as Debug).createDebugBilling(preferences);
  }
  // Loading the spec throws where the native module is not linked, as in tests.
  const native: Native = require('../../../modules/store-billing/src/NativeStoreBilling');
  return createStoreBilling(native.default, {
    productId: config.PRO_PRODUCT_ID || DEFAULT_PRODUCT_ID,
    manageUrl: MANAGE_URL,
  });
};
