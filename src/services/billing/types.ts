export interface Billing {
  isPro(): Promise<boolean>;
}
