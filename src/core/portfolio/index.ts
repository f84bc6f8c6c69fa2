export * from './allocation';
export * from './dayMove';
export * from './live';
export * from './realized';
export * from './valuation';
export * from './tradeMarks';
export * from './history';
