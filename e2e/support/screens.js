const { button, expect, openTab, pickFiles, radio } = require('./app');
const { trade } = require('./seed');

const LONG_NAME = 'An exchange with a remarkably long registered name';

/** Long names, crore-sized amounts and an oversell, sold in the year from this April. */
const demandingLedger = year => [
  trade(`${year}-04-02 buy 42.5 BTC 7200000`, {
    exchange: LONG_NAME,
    feeInr: '61200',
  }),
  trade(`${year}-04-03 buy 12 ETH 152000`, { exchange: 'CoinDCX' }),
  trade(`${year}-04-04 sell 20 BTC 10150000`, {
    exchange: LONG_NAME,
    feeInr: '40600',
    tdsInr: '2029594',
  }),
  trade(`${year}-04-05 sell 4 ETH 131000`, { tdsInr: '5240' }),
  trade(`${year}-04-06 sell 9000 XRP 180`),
];

const SWAP_FILE = {
  name: `${LONG_NAME}.csv`,
  text: `date,type,coin,exchange,quantity,price,memo
2025-05-01,buy,QWZX/USDT,${LONG_NAME},123456789.12345678,0.5,
2025-05-02,buy,BTC,${LONG_NAME},12.5,9000000,`,
};

const LEFT_OUT_FILE = {
  name: `${LONG_NAME}.csv`,
  text: `date,type,coin,exchange,quantity,price
2025-05-01,buy,QWZX/USDT,${LONG_NAME},123456789.12345678,0.5
2025-05-02,buy,DOT/SHIB,${LONG_NAME},12.5,9000
2025-05-03,buy,BTC,${LONG_NAME},twelve,9000000
`,
};

/** Imports a file with left-out rows. Again, it adds nothing but a line of history. */
const IMPORTED = [
  'Dashboard',
  'Import',
  page => pickFiles(page, button(page, 'Choose files'), LEFT_OUT_FILE),
  '(Import \\d|Save with no new trades)',
  page => button(page, 'Done').waitFor(),
];

const TO_CHECK = '\\d+ things? to check';
const choose = name => page => radio(page, name).click();
const pickSwapFile = page =>
  pickFiles(page, button(page, 'Choose files'), SWAP_FILE);

// A tab, then each step to the screen: the start of a button's name, or a function.
const PRO_SCREENS = {
  dashboard: ['Dashboard'],
  coin: ['Dashboard', 'Bitcoin'],
  'long-chart': ['Dashboard', choose('1Y')],
  exchanges: ['Dashboard', 'Holdings by exchange'],
  form: ['Dashboard', 'Add trade'],
  swap: ['Dashboard', 'Add trade', choose('Swap')],
  move: ['Dashboard', 'Add trade', choose('Move')],
  receipt: ['Dashboard', 'Add trade', choose('Receive')],
  'coin-picker': ['Dashboard', 'Add trade', 'Coin:'],
  import: ['Dashboard', 'Import'],
  preview: ['Dashboard', 'Import', choose('Generic'), pickSwapFile],
  mapping: [
    'Dashboard',
    'Import',
    choose('Generic'),
    pickSwapFile,
    'Match columns',
  ],
  simulator: ['Dashboard', 'Simulate', 'All'],
  insights: ['Dashboard', 'Insights'],
  settings: ['Dashboard', 'Settings'],
  erase: ['Dashboard', 'Settings', 'Erase all data'],
  backup: ['Dashboard', 'Settings', 'Backup and restore'],
  history: ['Dashboard', 'Settings', 'Import history'],
  reminders: ['Dashboard', 'Settings', 'Reminders'],
  'new-reminder': ['Dashboard', 'Settings', 'Reminders', 'Add a reminder'],
  top: ['Market'],
  trending: ['Market', choose('Trending')],
  movers: ['Market', choose('Top movers')],
  search: ['Market', 'Search coins'],
  watchlist: [
    'Market',
    'Close search',
    choose('Top'),
    page => page.getByRole('checkbox', { name: /^Watch Bitcoin$/ }).click(),
    'Open watchlist',
  ],
  trades: ['Trades'],
  'edit-trade': ['Trades', 'Sold 20'],
  'token-change': ['Trades', 'More actions', 'A coin became'],
  selection: [
    'Trades',
    'More actions',
    'Select trades',
    'Select all',
    'Change exchange',
  ],
  tax: ['Tax'],
  sales: ['Tax', 'Bitcoin', 'Sold 20'],
  problems: ['Tax', TO_CHECK],
  fix: ['Tax', TO_CHECK, 'Say what happened'],
  conversion: ['Tax', TO_CHECK, 'Say what happened', 'Converted'],
  figures: ['Tax', 'About The year’s figures'],
  dues: ['Tax', '₹.* more by'],
  instalment: ['Tax', '₹.* more by', '15 Jun'],
  payment: ['Tax', '₹.* more by', 'Add a payment'],
  filing: ['Tax', 'File this year'],
  choices: ['Tax', 'File this year', '.*Your choices'],
  deductor: ['Tax', 'File this year', '.*TDS against', 'Type the totals'],
  report: ['Tax', 'Advanced report'],
  'report-sales': ['Tax', 'Advanced report', choose('Sales')],
  'report-coins': ['Tax', 'Advanced report', choose('Coins')],
  schedule: ['Tax', 'Schedule VDA'],
  'fee-question': ['Tax', 'Schedule VDA', 'Export Schedule VDA'],
  sheet: ['Tax', 'File this year', 'Open the return sheet'],
  compare: ['Dashboard', 'Simulate', 'Compare sales'],
  form26as: [
    'Tax',
    'File this year',
    '.*TDS against',
    page =>
      pickFiles(
        page,
        button(page, 'Choose the file'),
        'fixtures/form26as/2025-26.txt',
      ),
    'Save and compare',
  ],
  // Last, since they add to the ledger.
  pack: ['Tax', 'File this year', 'Share with your CA', 'Sale fees deducted'],
  imported: IMPORTED,
  'left-out': [...IMPORTED, 'Finish'],
  'finish-row': [...IMPORTED, 'Finish', 'Finish this row. quantity'],
  'import-detail': [...IMPORTED, 'Done', 'Import', 'Import history', LONG_NAME],
};

const EMPTY_SCREENS = {
  empty: ['Dashboard'],
  'empty-tax': ['Tax'],
  'empty-import': ['Dashboard', 'Import CSV'],
};

const FREE_SCREENS = {
  'free-dashboard': ['Dashboard'],
  'free-settings': ['Dashboard', 'Settings'],
  'free-trades': ['Trades'],
  'free-filing': ['Tax', 'File this year'],
  'locked-insights': ['Dashboard', 'Insights'],
  'locked-compare': ['Tax', 'Compare sales'],
  'locked-schedule': ['Tax', 'Schedule VDA'],
  'locked-report': ['Tax', 'Advanced report'],
  paywall: ['Tax', 'Advanced report', 'Unlock with Pro'],
};

const settled = page => expect(page.getByRole('progressbar')).toHaveCount(0);

async function leaveToTabs(page) {
  const exits = button(page, 'Back').or(button(page, 'Close'));
  const discard = button(page, 'Discard');
  while ((await exits.count()) > 0) {
    await ((await discard.count()) > 0 ? discard : exits.last()).click();
  }
}

async function visitScreens(page, screens, visit) {
  for (const [name, [tab, ...steps]] of Object.entries(screens)) {
    await openTab(page, tab);
    for (const step of steps) {
      await settled(page);
      await (typeof step === 'function'
        ? step(page)
        : page
            .getByRole('button', { name: new RegExp(`^${step}`) })
            .first()
            .click());
    }
    await settled(page);
    await visit?.(name);
    await leaveToTabs(page);
  }
}

module.exports = {
  demandingLedger,
  EMPTY_SCREENS,
  FREE_SCREENS,
  PRO_SCREENS,
  visitScreens,
};
