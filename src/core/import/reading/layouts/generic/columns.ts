export const GENERIC_HEADER = [
  'date',
  'type',
  'coin',
  'exchange',
  'quantity',
  'price',
  'fee',
  'tds',
  'note',
] as const;

/** The app's own export adds what brings a trade back unchanged. */
export const EXPORT_HEADER = [
  ...GENERIC_HEADER,
  'label',
  'coin_id',
  'identity',
] as const;

/** The fields that Match columns offers. */
export const MATCHED_FIELDS = [
  'date',
  'time',
  'type',
  'coin',
  'pair',
  'quantity',
  'price',
  'total',
  'quote',
  'exchange',
  'fee',
  'feeCoin',
  'tds',
  'tdsCoin',
  'tdsInr',
  'remaining',
  'status',
  'label',
  'note',
] as const;

const list = (names: string) => names.split(/,\s*/);

/** Headings of what an order filled, as against what it asked for. */
export const FILLED = list(`filled, filled quantity, filled qty, filled amount,
  executed, executed quantity, executed amount`);

/** Headings that exchanges use for the quantity and for the money alike. */
export const EITHER_WAY = ['volume', 'amount'];

const QUANTITY = list(
  'quantity, qty, units, total quantity, quantity transacted',
);
const PRICE = list(`price, rate, unit price, price per unit, price per coin,
  price at transaction, spot price at transaction`);

export const GENERIC_COLUMNS = {
  date: list(`date, date time, date & time, date/time, date and time, timestamp,
    trade date, transaction date, order date, trade completion time,
    transaction time, filled time, trade time, executed at, utc time,
    created at, created time, time`),
  time: [],
  type: list(`side, side (buy/sell), type, trade type, transaction type,
    buy/sell, action, trade, direction, transaction, operation, order type`),
  coin: list(`coin, symbol, asset, ticker, token, crypto, cryptocurrency,
    coin name, base asset, asset type, currency`),
  pair: list(`pair, market, trading pair, crypto pair, coin pair, pairs,
    spot pairs, contract, symbol`),
  quote: list(
    'quote, quote currency, quote asset, price currency, fiat type, currency',
  ),
  exchange: ['exchange', 'platform', 'exchange name'],
  quantity: [...FILLED, ...QUANTITY, ...EITHER_WAY],
  remaining: ['remaining quantity', 'unfilled qty'],
  price: [
    ...list(`avg price, avg. price, average price, avg. filled price,
      filled price, exec.price, avg buying/selling price`),
    ...PRICE,
  ],
  total: [
    ...list(`subtotal, total, total (price x volume), total amount, total price,
      total value, total cost, filled value, filled volume, trade value, value,
      gross amount, gross amount paid/received by the user`),
    ...EITHER_WAY,
  ],
  // A second column that could be the quantity, beside a total.
  size: EITHER_WAY,
  fee: list(`fee, fees, fee amount, commission, fees paid, trading fee, trading fees,
    transaction fee, fees and/or spread`),
  feeCoin: list('fee currency, fee coin, fee paid in, fee asset'),
  tds: list('tds amount, tds, tds deducted, total tds'),
  tdsCoin: ['tds paid in', 'tds currency'],
  tdsInr: ['tds in inr', 'tds (in inr)'],
  status: ['status', 'order status'],
  label: ['label', 'tag'],
  note: list('note, notes, remark, remarks, comment'),
  coinId: ['coin id'],
  identity: ['identity'],
  // What version 1 took for the price, where a better column stands beside it.
  askedPrice: PRICE,
};

export type GenericField = keyof typeof GENERIC_COLUMNS;
