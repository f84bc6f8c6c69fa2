export const onboarding = {
  privacy: {
    title: 'Your trades stay on this phone',
    body: 'No account and no upload. Only coin ids go out, to ask for prices.',
  },
  import: {
    title: 'Bring every exchange together',
    body: 'Import files from CoinDCX, WazirX, CoinSwitch, Binance or any other, and check each row before it is saved.',
  },
  tax: {
    title: 'Know your 30% tax',
    body: 'Each sale is matched to its oldest purchase, so you can follow every rupee of tax to the trade it came from.',
  },
  step: 'Step {{step}} of {{steps}}',
  next: 'Next',
  understand: 'I understand',
} as const;
