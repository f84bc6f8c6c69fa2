import nativeConfig from 'react-native-config';
import type { Config } from './types';

export const config: Config = nativeConfig;
