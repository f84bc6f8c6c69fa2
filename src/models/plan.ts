export type ProFeature =
  | 'scheduleVda'
  | 'advancedReport'
  | 'returnSheet'
  | 'caPack'
  | 'form26asQuarters'
  | 'compareSales'
  | 'insights'
  | 'longCharts'
  | 'bulkEdit'
  | 'repeatTrade'
  | 'savedMappings'
  | 'exportTrades'
  | 'customReminders';

/** Why the free tier refuses something. */
export type PlanLimit = 'imports' | 'coins' | ProFeature;
