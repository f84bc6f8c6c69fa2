export const imports = {
  title: 'Import',
  source: 'Where is the file from?',
  preset: {
    coindcx: 'CoinDCX',
    wazirx: 'WazirX',
    coinswitch: 'CoinSwitch',
    binance: 'Binance',
    generic: 'Generic',
  },
  help: {
    coindcx:
      'CoinDCX keeps your trades in two files, Order History and Insta History. Choose both together, as one import.',
    wazirx:
      'Choose the trade report, as a workbook or CSV. Its Exchange Trades and P2P Trades sheets are read.',
    coinswitch:
      'Choose the trade report, as a workbook or CSV. Its Spot Trades sheet is read.',
    binance:
      'Choose the spot Trade History. Add your P2P orders, which give your USDT its cost in rupees.',
    generic:
      'For any other exchange, or your own sheet. It needs date, type, coin, quantity and price, and may have exchange, fee, tds and note. If the columns have other names, you can match them next.',
  },
  private:
    'Files are read on this phone and never uploaded. You see every row before anything is saved.',
  pick: 'Choose files',
  pickAgain: 'Start again',
  useOtherPreset: 'Read as {{preset}}',
  refusal: {
    tooLarge: 'This file is over the limit of 50 MB. Export a shorter period.',
    tooManyRows:
      'This file has more than 5,00,000 rows. Export a shorter period.',
    strayCells:
      'A sheet has cells far outside its table. Delete them, or copy the trades to a new workbook.',
    unreadable:
      'This file could not be read. Choose a CSV or .xlsx file with no password.',

    monthFirst:
      'This file’s dates only make sense with the month first. Save them day first, or as 2025-04-30.',
    coindcxTdsSummary:
      'This is CoinDCX’s TDS Summary, which does not list your trades. Import Order History and Insta History.',
    binanceFutures:
      'This is Binance’s futures history, which Hisaab does not tax. Import the spot Trade History.',
    binanceTransactions:
      'This is Binance’s transaction history, which has no prices. Import the spot Trade History.',
    openQuote:
      'Line {{line}} opens a quotation mark and does not close it, so the rows below cannot be told apart.',
    decimalComma:
      'Line {{line}} has a comma that could be a decimal mark. Save the file as .xlsx, or with numbers like 1234.5.',
    thousandsPoint:
      'Line {{line}} has a point that could mark thousands, as in 2.000. Save the file as .xlsx, or with commas between its columns.',
    otherPreset: 'This file has the columns of {{preset}}.',
    unrecognized: 'Unrecognized format – try Generic',
  },
  reason: {
    monthFirst: '{{field}} has the month first. Write the day first.',
    unknownSide: '{{field}} must be buy or sell.',
    unknownStatus: '{{field}} does not say whether the order was filled.',
    unknownPair: '{{field}} is not a pair that can be split into two coins.',
    notATicker: '{{field}} must be a ticker alone, such as INR or USDT.',
    foreignCurrency:
      '{{field}} is in a foreign currency. Give the price in rupees or in a coin.',
    nothingFilled: 'Nothing was filled.',
    stillOpen: 'The order is still open. A later export will bring it in.',
    notCompleted: 'The order was not completed.',
    otherCurrency: 'The order was not in rupees.',
    extraCells:
      'The row has more cells than the header. Put quotation marks around numbers and text that contain commas.',
    feeTooLarge: 'The fee and TDS come to more than was received.',
    noRate:
      'A rupee rate for {{ticker}} is needed. Enter it under Rupee rates.',
  },
  preview: 'Preview',
  rows: 'Rows',
  filter: {
    new: '{{shown}} new',
    duplicate_one: '{{shown}} duplicate',
    duplicate_other: '{{shown}} duplicates',
    skipped: '{{shown}} skipped',
    error_one: '{{shown}} error',
    error_other: '{{shown}} errors',
  },
  duplicate: 'Duplicate',
  noRows: 'No rows of this kind.',
  line: 'Line {{line}}',
  fill: '{{type}} {{quantity}} {{ticker}} at {{price}}',
  confirm_one: 'Import {{shown}} row',
  confirm_other: 'Import {{shown}} rows',
  nothingNew: 'Nothing new to import',
  leftOut_one:
    '{{shown}} row has an error and will be left out, so your tax may be wrong until it is added.',
  leftOut_other:
    '{{shown}} rows have errors and will be left out, so your tax may be wrong until they are added.',
  overCoinLimit:
    'This import would take you past the 10 held coins of the free plan. It needs Pro.',
  repeats_one:
    '{{shown}} row repeats another in its file. Equal fills do happen, so it will be imported.',
  repeats_other:
    '{{shown}} rows repeat others in their file. Equal fills do happen, so they will be imported.',
  unknownColumns: 'Columns not read in {{file}}: {{names}}',
  unreadSheets: 'Sheets not read: {{names}}',
  instaFee:
    'Insta History lists no fees, though CoinDCX charged them. They are imported as 0, not estimated.',
  zone: '{{preset}} time zone',
  zoneHint:
    'The file does not state it, and it can move a trade across 31 March.',
  indiaTime: 'India time',
  rates: {
    title: 'Rupee rates',
    source: {
      row: 'From the row’s own TDS',
      nearby: 'From your nearest rupee trade',
      viaUsdt: 'From your nearest USDT trade',
      missing: 'No trade within 7 days gives a rate',
    },
    typed: 'Entered by you',
    enter: 'Enter rate',
    field: 'Rupees for 1 {{ticker}}',
    use: 'Use this rate',
    reset: 'Clear my rate',
  },
  unlisted: {
    title: 'Unlisted coins',
    hint: 'It will have no live price. Its tax is still right.',
    offer: 'Is this {{name}}? Other coins may share the ticker.',
    linked: 'Priced as {{name}}',
    accept: 'Link {{ticker}}',
    reject: 'Unlink {{ticker}}',
  },
  mapping: {
    title: 'Match columns',
    none: 'Not in the file',
    use: 'Use these columns',
    hint: 'Say which of the file’s columns holds each part of a trade.',
    save: 'Save for next time',
    saved: 'Files with these columns will be read this way',
    needed: 'Date, type, coin, quantity and price each need a column.',
    field: {
      date: 'Date',
      type: 'Type',
      coin: 'Coin or pair',
      exchange: 'Exchange',
      quantity: 'Quantity',
      price: 'Price of one coin',
      fee: 'Fee',
      tds: 'TDS in rupees',
      note: 'Note',
      quote: 'Currency of the price',
      feeCoin: 'Currency of the fee',
      status: 'Order status',
    },
  },
  imported_one: '{{shown}} row imported',
  imported_other: '{{shown}} rows imported',
  backupHint:
    'Your trades are on this phone only. Save a backup file, so that a lost phone does not lose them.',
  backUp: 'Save a backup',
  done: 'Done',
  gap: {
    title: 'A CoinDCX file may be missing',
    orders:
      'Without Order History, some buys and sales may be absent and your tax can be far off.',
    insta:
      'Without Insta History, some buys and sales may be absent and your tax can be far off.',
    add: 'Import it',
    dismiss: 'I have no such trades',
  },
  history: {
    title: 'Import history',
    empty: 'No imports yet',
    emptyHint: 'Each import is listed here, and can be undone.',
    leftOut: '{{shown}} left out',
    undone: 'Undone',
    undoTitle: 'Undo this import?',
    undoText_one: 'This removes {{shown}} trade, with any edits to it.',
    undoText_other: 'This removes {{shown}} trades, with any edits to them.',
    laterImports:
      'A later import may have skipped some of them as duplicates; import that file again to bring those back.',
    noRefund: 'It does not give back a free import.',
    undoConfirm: 'Undo import',
    undoDone: 'Import undone',
  },
} as const;
