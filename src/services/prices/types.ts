export interface MarketServices {}
