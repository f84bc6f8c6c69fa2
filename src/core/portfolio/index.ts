export * from './allocation';
export * from './plot';
export * from './realized';
export * from './valuation';
