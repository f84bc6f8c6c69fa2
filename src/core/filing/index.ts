export * from './dates';
export * from './deductors';
export * from './dues';
export * from './filed';
export * from './nextStep';
export * from './payments';
export * from './tdsComparison';
export * from './years';
