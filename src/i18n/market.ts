const NOT_RANKED =
  'stablecoins, wrapped coins and thinly traded ones are not ranked.';

export const market = {
  pricesAt: 'Prices at {{time}}',
  asOf: 'As of {{time}}',
  sample: 'Sample prices',
  credit: 'Prices from {{attribution}}',
  andMore: '{{named}} and {{more}} more',
  fault: {
    offline: {
      title: 'Offline',
      text: 'Prices will update when the connection is back.',
    },
    slow: {
      title: 'Waiting for prices',
      text: 'The provider is slow to answer. Still trying.',
    },
    rateLimited: {
      title: 'Prices paused',
      text: 'The provider asked for a break. Prices will update by themselves.',
    },
    failed: {
      title: 'Prices did not load',
      text: 'The provider gave no usable answer.',
    },
    notConfigured: {
      title: 'Prices not configured',
      text: 'This build has no price provider. Trades and tax work without one.',
    },
  },
  lists: {
    label: 'List',
    top: 'Top',
    trending: 'Trending',
    movers: 'Top movers',
  },
  row: {
    rank: '#{{rank}}',
    size: {
      wide: '{{symbol}} · Cap {{cap}} · Vol {{volume}}',
      narrow: '{{symbol}} · {{cap}} · Vol {{volume}}',
      narrowest: '{{symbol}} · Cap {{cap}}',
    },
    volume: '{{symbol}} · Vol {{volume}}',
    holding: '{{symbol}} · Yours {{move}}',
    held: 'Held',
    unpriced: '— means that the provider has no current price for the coin.',
  },
  empty: {
    mine: {
      title: 'No coins held',
      text: 'Add or import trades to see how your own coins moved.',
    },
    watchlist: {
      title: 'Your watchlist is empty',
      text: 'Tap the star beside a coin to follow it.',
    },
  },
  watchlist: {
    title: 'Watchlist',
    open: 'Open watchlist',
    close: 'Close watchlist',
    star: 'Watch {{name}}',
    about:
      'The coins that you starred, with their last 24 hours. The watchlist is kept in your backup, and does not count as holding a coin.',
  },
  top: {
    caption: 'By market cap',
    about:
      'Coins by market cap, with their change and volume over 24 hours. L is lakh, Cr is crore and L Cr is lakh crore.',
    more: 'Show more coins',
  },
  search: {
    open: 'Search coins',
    close: 'Close search',
    label: 'Coin name or ticker',
    caption: 'Matched on this phone',
    about:
      'What you type is not sent anywhere. The provider is asked only for the prices of the coins found.',
    emptyTitle: 'No coin found',
    emptyText: 'Check the spelling, or try the ticker.',
    listLoading: 'Loading the full coin list',
    listFailed: 'The full coin list is not here yet',
    listMissing: 'Only your own and the best-known coins were searched.',
    listCause: {
      offline: 'It loads when the connection is back.',
      slow: 'The provider is slow to answer.',
      rateLimited: 'It loads when the provider’s break is over.',
      notConfigured: 'This build has no price provider.',
    },
  },
  trending: {
    caption: 'Most searched for',
    about:
      'The coins that people search for most at the price provider, in its order. The line and the change cover the last 24 hours.',
    aboutPlaces:
      '“New” and the arrows beside a name compare its place with the last different list that this phone fetched.',
    new: 'New',
    up: 'Rank up by {{places}}',
    down: 'Rank down by {{places}}',
  },
  movers: {
    side: { label: 'Direction', gainers: 'Gainers', losers: 'Losers' },
    window: {
      label: 'Period',
      '1h': '1h',
      '24h': '24h',
      '7d': '7d',
      '30d': '30d',
    },
    pool: {
      label: 'Among',
      top100: 'Top 100',
      top250: 'Top 250',
      mine: 'My coins',
      watchlist: 'Watchlist',
    },
    about:
      'A coin is ranked if it was priced in the last 24 hours and traded {{volume}} or more, or you hold it. Stablecoins and wrapped coins are left out, since they repeat another move.',
    aboutRows:
      'The line shows the last day for 1h and 24h, and the last week for 7d and 30d. “Yours” is what the move did to the quantity you hold now.',
    none: { gainers: 'No gainers to rank', losers: 'No losers to rank' },
    noneText: {
      gainers: 'None of these coins rose over {{window}}. Try another period.',
      losers: 'None of these coins fell over {{window}}. Try another period.',
    },
    few: {
      gainers: 'No other coin here rose over {{window}}.',
      losers: 'No other coin here fell over {{window}}.',
    },
    leftOut: {
      gainers: `{{coins}} rose over {{window}}, but ${NOT_RANKED}`,
      losers: `{{coins}} fell over {{window}}, but ${NOT_RANKED}`,
    },
  },
} as const;
