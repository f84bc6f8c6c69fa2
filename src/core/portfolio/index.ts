export * from './allocation';
export * from './dayMove';
export * from './live';
export * from './plot';
export * from './realized';
export * from './valuation';
