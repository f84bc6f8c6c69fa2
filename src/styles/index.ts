export * from './Icon';
export * from './Text';
export * from './theme';
export * from './Touch';
