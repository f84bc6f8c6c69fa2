export * from './allocation';
export * from './history';
export * from './live';
export * from './prices';
export * from './realized';
export * from './tradeMarks';
export * from './valuation';
