export const reading = {
  source: 'Where are the files from?',
  anySource: 'Any exchange',
  anyAdvice:
    'Choose files from one exchange or several at once. Each is recognised by its columns. To see which reports to get, tap an exchange.',
  fromTheStart:
    'The files must go back to your first trade, or your sales will have no cost.',
  private:
    'CSV, .xlsx or zip. Files are read on this phone and never uploaded. You see every row before anything is saved.',
  pick: 'Choose files',
  inSheet: '{{file}}, sheet {{sheet}}',
  problem: {
    tooLarge:
      'This file is over the limit of {{fileMb}} MB. Export a shorter period.',
    unpacksTooLarge:
      'This file holds too much to unpack on a phone: the limit is {{unpackedMb}} MB. Export a shorter period, or save it as CSV.',
    tooManyRows:
      'One import can have up to {{rows}} rows, and this has more. Export a shorter period.',
    strayCells:
      'A sheet has cells far outside its table. Delete them, or copy the trades to a new workbook.',
    oldWorkbook:
      'This is an old .xls workbook, or one from Numbers or LibreOffice. Open it and save it as .xlsx or CSV.',
    locked: 'This file has a password. Open it, and save a copy that has none.',
    pdf: 'This is a PDF, which cannot be read. Get the same report as a CSV or .xlsx file.',
    empty: 'This file is empty.',
    noRows: 'This file has a header, but no rows below it.',
    oneColumn:
      'Each line of this file is in a single cell, as when a spreadsheet opens it with the wrong separator. Choose the file as it was downloaded.',
    zipInZip:
      'This is a zip inside a zip. Unpack the outer one, and choose its files.',
    notText:
      'This is not a CSV or .xlsx file. If a spreadsheet opens it, save it from there as .xlsx or CSV UTF-8.',
    backup: 'This is a backup file. Restore it from Backup, in Settings.',
    unreadable:
      'This file is damaged, or was cut short. Download it again, as a CSV or .xlsx file.',
    openQuote:
      'Line {{line}} opens a quotation mark and does not close it, so the rows below cannot be told apart.',
    decimalComma:
      'Line {{line}} has a comma that could be a decimal mark. Save the file as .xlsx, or with numbers like 1234.5.',
    thousandsPoint:
      'Line {{line}} has a point that could mark thousands, as in 2.000. Save the file as .xlsx, or with commas between its columns.',
    wrongReport:
      'This is {{source}}’s {{report}}, from which your tax cannot be worked out. Import {{instead}}.',
    otherPreset: 'This file has the columns of {{source}}.',
    unrecognized: 'Unrecognized format – try Generic',
  },
  moreProblems: 'More files could not be read: {{shown}}.',
  readAs: 'Read as {{source}}',
  question: {
    dateOrder:
      'Its dates could have the day or the month first, but they are in order only with the month first. Which comes first?',
    direction:
      'Its columns are the same for deposits and withdrawals, and its name does not say which. Which does it hold?',
    tax: 'It has a Tax column, and the exchange does not say what that is. Count it as TDS only if your Form 26AS shows it.',
  },
  answer: {
    dayFirst: 'Day first',
    monthFirst: 'Month first',
    deposits: 'Deposits',
    withdrawals: 'Withdrawals',
    tds: 'It is TDS',
    fee: 'It is a fee',
    ignore: 'Ignore it',
  },
  answered: {
    dateOrder: 'Dates are read',
    direction: 'The file holds',
    tax: 'The Tax column',
  },
  error: {
    errorCell: '{{field}} holds a spreadsheet’s error in place of a value.',
    mixedDates:
      '{{field}} has its day and month in another order than the file’s other dates.',
    unknownSide: '{{field}} must be buy or sell.',
    unknownStatus: '{{field}} does not say whether the order was filled.',
    unknownPair:
      '{{field}} is not clearly a coin or a pair. Write it like BTC/INR.',
    notATicker: '{{field}} must be a ticker alone, such as INR or USDT.',
    twoCurrencies: '{{field}} is in another currency than the rest of the row.',
    totalDisagrees: '{{field}} does not agree with the quantity and price.',
    unknownType: '“{{word}}” could mean several things. Say what it was.',
    cut: 'The file ends in the middle of this row. Download it again, or correct the row.',
    extraCells:
      'The row has more cells than the header. Put quotation marks around numbers and text that contain commas.',
    unpairedLegs:
      'The coins given and received at this time do not pair up as one trade. Import {{report}}, which lists it whole.',
    unanswered:
      'This row raises a question about its file. Import the file again.',
    unknownLayout: 'A newer version of the app read this row. Update the app.',
  },
  skip: {
    nothingFilled: 'Nothing was filled.',
    stillOpen: 'The order is still open. A later export will bring it in.',
    money: 'Rupees and other money are not coins.',
    ownAccount: 'A move inside your own account.',
    totalLine: 'A total or a remark, not a trade.',
    derivative: 'Futures, options and margin are counted, but not taxed here.',
    skippedType: 'You chose to skip rows of this type.',
  },
  table: {
    readAs: 'Read as {{source}}: {{report}}',
    unknownColumns: 'Columns not read: {{names}}',
    monthFirst:
      'Its dates only make sense with the month first, so they are read that way.',
    exchange: 'Exchange',
    exchangeHint: 'The file names no exchange.',
    nameExchange: 'Name the exchange',
    useName: 'Use this name',
  },
  mapping: {
    title: 'Match columns',
    none: 'Not in the file',
    example: 'Such as {{example}}',
    more: 'More columns',
    use: 'Use these columns',
    hint: 'Say which column of {{file}} holds each part of a trade.',
    save: 'Save for next time',
    needed:
      'Date, type, coin or pair, quantity, and price or total each need a column.',
    wholeFile: 'For the whole file',
    currency: 'Prices are in',
    currencyHint: 'For rows that name no currency, such as INR, USDT or USD.',
    notACurrency: 'Write a ticker alone, such as INR, USDT or USD.',
    types: 'What these types mean',
    decideLater: 'Leave out for now',
    meaning: {
      buy: 'Buy',
      sell: 'Sell',
      transfer_in: 'Transfer in',
      transfer_out: 'Transfer out',
      reward: 'Reward or interest',
      airdrop: 'Airdrop',
      payment: 'Pay for work',
      taxed_gift: 'Gift received, taxed',
      gift_received: 'Gift received, tax-free',
      mined: 'Mined',
      gift_given: 'Gift sent',
      lost: 'Lost or stolen',
      fee: 'Network fee',
      skip: 'Skip: no coin changed hands',
    },
    field: {
      date: 'Date',
      time: 'Time, if apart',
      type: 'Type',
      coin: 'Coin',
      pair: 'Pair',
      quantity: 'Quantity',
      price: 'Price of one coin',
      total: 'Total',
      quote: 'Currency of the price',
      exchange: 'Exchange',
      fee: 'Fee',
      feeCoin: 'Currency of the fee',
      tds: 'TDS',
      tdsCoin: 'Currency of the TDS',
      tdsInr: 'TDS in rupees, if apart',
      remaining: 'Quantity not filled',
      status: 'Order status',
      label: 'Label',
      note: 'Note',
    },
  },
} as const;
