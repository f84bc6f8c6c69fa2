export const filing = {
  choices: {
    form: 'Return form',
    reading: 'Sale fees',
    surcharge: 'Surcharge',
    options: {
      form: { itr2: 'ITR-2', itr3: 'ITR-3', itr3Audit: 'ITR-3 with an audit' },
      reading: {
        feesDeducted: 'Sale fees deducted',
        feesNotDeducted: 'Sale fees not deducted',
      },
      surcharge: {
        '0': 'No surcharge',
        '10': '10% surcharge',
        '15': '15% surcharge',
        '25': '25% surcharge',
        '37': '37% surcharge',
      },
    },
  },
} as const;
