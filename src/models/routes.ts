import type { TaxYear } from './book';
import type { CheckScope } from './checks';
import type { Entry } from './entry';
import type { PlanLimit } from './plan';

export type TabParams = {
  Dashboard: undefined;
  Market: undefined;
  Trades: undefined;
  Tax: undefined;
};

export type RootParams = {
  Onboarding: undefined;
  Recovery: undefined;
  Tabs: { screen: keyof TabParams } | undefined;
  /** The ticker and name serve for a coin that has no quote and no trades. */
  CoinDetail: { coinId: string; symbol?: string; name?: string };
  /** Edits the event of the trade with this id, or starts one from these fields. */
  TradeForm: { tradeId?: string; fields?: Partial<Entry> } | undefined;
  TokenChange: { coinId?: string } | undefined;
  Import: undefined;
  ImportHistory: undefined;
  ImportDetail: { batchId: string };
  /** The rows that one import left out, or that any did. */
  LeftOut: { batchId?: string } | undefined;
  CoinTax: { coinId: string; year: TaxYear };
  Problems: CheckScope | undefined;
  Dues: { year: TaxYear };
  FileYear: { year: TaxYear };
  Form26as: { year: TaxYear };
  YearChoices: { year: TaxYear };
  ScheduleVda: { year: TaxYear };
  /** Without a price, it takes the live one. */
  Simulator:
    | { coinId?: string; quantity?: string; priceInr?: string }
    | undefined;
  CompareSales: undefined;
  ReturnSheet: { year: TaxYear };
  AdvancedReport: { year: TaxYear };
  Insights: undefined;
  Paywall: { limit?: PlanLimit; reaching?: number } | undefined;
  Settings: undefined;
  Backup: undefined;
  Reminders: undefined;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootParams {}
  }
}
