export type ProFeature =
  | 'scheduleVda'
  | 'advancedReport'
  | 'insights'
  | 'bulkEdit'
  | 'repeatTrade'
  | 'savedMappings'
  | 'exportTrades'
  | 'customReminders';

/** Why the free tier refuses something. */
export type PlanLimit = 'imports' | 'coins' | ProFeature;
