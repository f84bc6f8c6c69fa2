export const breakdown = {
  figure: {
    proceeds: 'Proceeds',
    cost: 'Cost',
    saleFees: 'Sale fees',
    gains: 'Gains',
    losses: 'Losses',
    tds: 'TDS',
  },
  feesNotDeducted: 'Sale fees are not deducted, as you chose for this year.',
  tax: 'Tax at 30%',
  taxHint: 'Its share of the year’s tax, before any surcharge and cess.',
  receivedIncome: 'Income on receipt',
  receivedIncomeHint: 'Taxed at your slab, and not in the payable amount.',
  writtenOff: 'Written off',
  writtenOffHint:
    'The cost of coins given, lost or paid as fees. Not deductible.',
  show: 'Show',
  list: { sales: 'Sales', receipts: 'Received', writeOffs: 'Written off' },
  none: 'No sales in {{year}}',
  noneHint: 'Pick another year on the Tax tab.',
  sale: {
    sold: 'Sold {{coins}}',
    open: 'Open this sale',
    gain: 'gain {{amount}}',
    loss: 'loss {{amount}}',
  },
  /** By the kind of trade that opened the lot. */
  lot: {
    buy: '{{coins}} bought {{date}} on {{exchange}}',
    swap: '{{coins}} from a swap, {{date}} on {{exchange}}',
    reward: '{{coins}} from a reward, {{date}} on {{exchange}}',
    airdrop: '{{coins}} from an airdrop, {{date}} on {{exchange}}',
    payment: '{{coins}} from pay for work, {{date}} on {{exchange}}',
    taxed_gift: '{{coins}} from a taxed gift, {{date}} on {{exchange}}',
    gift_received: '{{coins}} from a gift, {{date}} on {{exchange}}',
    mined: '{{coins}} mined {{date}}, on {{exchange}}',
    transfer_in:
      '{{coins}} that reached {{exchange}} {{date}}, with no transfer out',
    transfer_out:
      '{{coins}} that left {{exchange}} {{date}}, with no buy history',
    unmatched: '{{coins}} with no buy history',
  },
  amounts: 'Proceeds {{proceeds}} · cost {{cost}}',
  amountsWithFee: 'Proceeds {{proceeds}} · cost {{cost}} · fee {{fee}}',
  /** By the kind of a receipt's or a write-off's trade. */
  entry: {
    reward: 'Reward of {{coins}}',
    airdrop: 'Airdrop of {{coins}}',
    payment: 'Pay of {{coins}}',
    taxed_gift: 'Gift of {{coins}}',
    gift_given: 'Gave {{coins}}',
    lost: 'Lost {{coins}}',
    fee: 'Fee of {{coins}}',
    transfer_out: 'Network fee of {{coins}}',
  },
  income: 'income',
  cost: 'cost',
} as const;
