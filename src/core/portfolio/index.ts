export * from './allocation';
export * from './dayMove';
export * from './plot';
export * from './realized';
export * from './valuation';
