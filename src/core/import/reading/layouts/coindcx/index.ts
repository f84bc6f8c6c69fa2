import { INDIA_OFFSET_MINUTES } from '../../../../calendar';
import type { Preset } from '../../layout';
import { instaHistory, orderHistory } from './histories';
import { instantOrders, spotOrders } from './tradeReport';

export const coindcx: Preset = {
  id: 'coindcx',
  name: 'CoinDCX',
  offset: INDIA_OFFSET_MINUTES,
  advice:
    'Get the Trade Report, which has all your trades and their fees. Or choose Order History and Insta History together: each holds different trades.',
  layouts: [spotOrders, instantOrders, orderHistory, instaHistory],
  wrongReports: [
    {
      report: 'TDS Summary',
      columns: ['Crypto Pair / Token name', 'Order Value'],
      instead: 'the Trade Report, or Order History and Insta History',
    },
  ],
};
