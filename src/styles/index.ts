export * from './Icon';
export * from './Text';
export * from './Touch';
export * from './theme';
export { TapShield } from './TapShield';
