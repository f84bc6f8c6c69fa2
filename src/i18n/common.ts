import { MAX_TRADES } from '../core/entitlements';
import { formatCount } from '../core/format';

export const common = {
  appName: 'Hisaab',
  back: 'Back',
  close: 'Close',
  cancel: 'Cancel',
  retry: 'Try again',
  undo: 'Undo',
  loading: 'Loading',
  working: 'Working',
  hidden: 'Amount hidden',
  up: 'Up {{percent}}',
  down: 'Down {{percent}}',
  addTrade: 'Add trade',
  importCsv: 'Import CSV',
  noTrades: 'No trades yet',
  noTradesHint:
    'Import an exchange’s file or add a trade by hand. Nothing you enter leaves this phone.',
  disclaimer:
    'Hisaab does not give financial, investment or tax advice. Its tax figures are estimates from the trades you enter. Check them, or have a chartered accountant check them, before you file.',
  estimate: 'An estimate, not tax or investment advice.',
  about: 'About {{title}}',
  file: { share: 'Share', save: 'Save to phone', saved: 'File saved' },
  discard: {
    title: 'Discard your changes?',
    text: 'What you typed has not been saved.',
    confirm: 'Discard',
    keep: 'Keep editing',
  },
  tabs: {
    Dashboard: 'Dashboard',
    Market: 'Market',
    Trades: 'Trades',
    Tax: 'Tax',
  },
  tradeType: {
    buy: 'Buy',
    sell: 'Sell',
    transfer_in: 'Transfer in',
    transfer_out: 'Transfer out',
  },
  field: {
    type: 'Type',
    label: 'Label',
    coinId: 'Coin',
    symbol: 'Coin',
    exchange: 'Exchange',
    executedAt: 'Date',
    quantity: 'Quantity',
    priceInr: 'Price',
    feeInr: 'Fee',
    tdsInr: 'TDS',
    note: 'Note',
  },
  fieldError: {
    required: '{{field}} is required.',
    notANumber: '{{field}} is not a number.',
    ambiguousComma:
      '{{field}} has a comma that could be a decimal mark. Write it as 1234.5 or 1,234.5.',
    negative: '{{field}} cannot be negative.',
    tooManyDigits:
      '{{field}} has more than 40 digits on one side of the point.',
    zero: '{{field}} must be more than 0.',
    unknownType: '{{field}} must be buy, sell, transfer in or transfer out.',
    unknownLabel: '{{field}} does not go with this type of trade.',
    aboveValue: '{{field}} cannot be more than the sale’s value.',
    notADate: '{{field}} is not a real date and time.',
    future: '{{field}} cannot be in the future.',
    tooEarly: '{{field}} is before 2009, when no coin existed.',
  },
  fault: {
    diskFull:
      'This phone’s storage is full, so that was not saved. Free some space and try again.',
    damaged: 'The stored trades could not be read, so nothing was changed.',
    newerVersion:
      'These trades were saved by a newer Hisaab. Update the app to use them.',
    ledgerFull: `Hisaab holds up to ${formatCount(
      MAX_TRADES,
    )} trades, and this would pass that, so nothing was added.`,
    unknown: 'That did not go through. Your trades are safe; try again.',
  },
} as const;
