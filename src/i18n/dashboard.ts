export const dashboard = {
  settings: 'Settings',
  import: 'Import',
  simulate: 'Simulate',
  insights: 'Insights',
} as const;
