export const pro = {
  name: 'Pro',
  free: 'Free',
  upgrade: 'Upgrade to Pro',
  unlock: 'Unlock with Pro',
  withPro: '{{what}} with Pro',
  moreRows_one: '{{shown}} more row',
  moreRows_other: '{{shown}} more rows',
  benefits: {
    filing: 'Schedule VDA and the CA pack',
    tds: 'Form 26AS, quarter by quarter',
    compare: 'Compare sales before you sell',
    limits: 'Unlimited imports and coins',
  },
  usage: {
    imports: '{{used}} of {{allowed}} imports',
    coins: '{{used}} of {{allowed}} coins',
    short: '{{used}} of {{allowed}}',
    upTo: 'Up to {{allowed}}',
    importsHint: 'An import counts only when it adds a trade.',
    coinsHint: 'Coins you hold now. Dust does not count.',
    overHint:
      'All are still valued and taxed. Holding one more coin needs Pro.',
  },
  status: {
    pro: 'Pro is active',
    proHint: 'Unlimited imports and coins, and every report.',
    free: 'Free plan',
    freeHint: 'Your tax estimate, backup and restore are always free.',
    pending: 'Payment pending',
    pendingHint:
      'Pro starts by itself once the store confirms the payment. There is no need to pay again.',
    manage: 'Manage subscription',
    manageHint: 'Change or cancel it in the store.',
  },
  feature: {
    scheduleVda: {
      title: 'Schedule VDA export',
      text: 'Every sale of the year as the tax return asks for it, as a CSV and as the return’s JSON block.',
    },
    advancedReport: {
      title: 'Advanced report',
      text: 'The year’s working for you or your accountant: every sale, surcharge, advance tax, TDS by exchange and closing holdings, ready to print.',
    },
    returnSheet: {
      title: 'Return sheet',
      text: 'Each place in your return, with the figure that goes there.',
    },
    caPack: {
      title: 'CA pack',
      text: 'One zip for your accountant: the report, Schedule VDA and every trade behind them.',
    },
    form26asQuarters: {
      title: 'Form 26AS by quarter',
      text: 'See in which quarter an exchange’s TDS differs from your trades.',
    },
    compareSales: {
      title: 'Compare sales',
      text: 'Name an amount, and see the tax on raising it from each coin you hold.',
    },
    longCharts: {
      title: 'A year of your portfolio',
      text: 'The portfolio’s chart for the financial year and for a whole year.',
    },
    insights: {
      title: 'Insights',
      text: 'Gains and losses by month, your effective tax rate, fees by exchange, and what you would keep if you sold today.',
    },
    bulkEdit: {
      title: 'Bulk edit',
      text: 'Select many trades, then delete them or move them to another exchange, with undo.',
    },
    repeatTrade: {
      title: 'Repeat a trade',
      text: 'Start a new trade from an earlier one, with its details filled in.',
    },
    savedMappings: {
      title: 'Saved column mappings',
      text: 'Match a file’s columns once, and reuse the match for the next file like it.',
    },
    exportTrades: {
      title: 'Trade export',
      text: 'Share the trades you have filtered as a CSV that imports back to the same totals.',
    },
    customReminders: {
      title: 'Custom reminders',
      text: 'Add your own dates beside the tax deadlines.',
    },
  },
  paywall: {
    reason: {
      imports: 'You have used your {{allowed}} free imports.',
      coins:
        'That would take you past the {{allowed}} coins you can hold free.',
      reaching:
        'That would take you to {{reaching}} coins. You can hold {{allowed}} free.',
      feature: '“{{title}}” is part of Pro. {{text}}',
    },
    flatPrice: 'One flat price, however many trades you make.',
    row: {
      tax: 'Tax, fixes and dues',
      imports: 'CSV imports',
      coins: 'Coins held',
      filing: 'Return sheet, CA pack',
      insights: 'Insights, year’s chart',
      tools: 'Bulk edit and more',
    },
    rowLabel: '{{title}}. Free: {{free}}. Pro: {{pro}}.',
    included: 'included',
    notIncluded: 'not included',
    unlimited: 'Unlimited',
    buy: 'Get Pro for {{price}} {{period}}',
    period: {
      day_one: 'a day',
      day_other: 'every {{count}} days',
      week_one: 'a week',
      week_other: 'every {{count}} weeks',
      month_one: 'a month',
      month_other: 'every {{count}} months',
      year_one: 'a year',
      year_other: 'every {{count}} years',
    },
    askingPrice: 'Asking the store for the price',
    restore: 'Restore purchase',
    renews:
      'Renews until you cancel in the store’s settings. The app works without Pro, and your trades stay if it ends.',
    testBilling: 'This build uses test billing. Nothing is charged.',
    terms: 'Terms',
    privacy: 'Privacy',
    noOffer:
      'The store did not give a price. Check your connection and that you are signed in to the store.',
    outcome: {
      cancelled: 'Purchase cancelled. You were not charged.',
      failed:
        'The purchase did not go through. Try again, or use Restore purchase if you were charged.',
      nothingToRestore:
        'Nothing to restore: this store account has no active Pro subscription.',
      unreachable:
        'The store could not be reached. Check your connection and try again.',
    },
  },
  linkFailed: 'That page could not be opened: {{url}}',
} as const;
