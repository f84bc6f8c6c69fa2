export const market = {
  pricesAt: 'Prices at {{time}}',
  asOf: 'As of {{time}}',
  sample: 'Sample prices',
  credit: 'Prices from {{attribution}}',
  fault: {
    offline: {
      title: 'Offline',
      text: 'Prices will update when the connection is back.',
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
    figures: 'Cap {{cap}} · Vol {{volume}}',
    held: 'Held',
    move: 'Your holding, {{window}}',
    unpriced: '— means that the provider has no current price for the coin.',
  },
  top: {
    caption: 'By market cap, with the change over 24h.',
    more: 'Show more coins',
  },
  search: {
    open: 'Search coins',
    close: 'Close search',
    label: 'Coin name or ticker',
    caption: 'Matched on this phone. What you type is not sent anywhere.',
    emptyTitle: 'No coin found',
    emptyText: 'Check the spelling, or try the ticker.',
  },
  trending: {
    caption:
      'What people search for most, with the change over 24h. Arrows by the rank compare with the list you saw before.',
    new: 'New',
    up: 'Rank up by {{places}}',
    down: 'Rank down by {{places}}',
  },
  movers: {
    side: { label: 'Direction', gainers: 'Gainers', losers: 'Losers' },
    window: { label: 'Period', '1h': '1h', '24h': '24h', '7d': '7d' },
    pool: {
      label: 'Among',
      top100: 'Top 100',
      top250: 'Top 250',
      mine: 'My coins',
    },
    caption:
      'Volume of {{volume}} or more unless held · priced in the last 24h · no stablecoins or wrapped coins',
    none: { gainers: 'No gainers', losers: 'No losers' },
    noneText: {
      gainers: 'None of these coins rose over {{window}}. Try another period.',
      losers: 'None of these coins fell over {{window}}. Try another period.',
    },
    few: {
      gainers: 'No other coin here rose over {{window}}.',
      losers: 'No other coin here fell over {{window}}.',
    },
    noHoldingsTitle: 'No coins held',
    noHoldingsText: 'Add or import trades to see how your own coins moved.',
  },
} as const;
