import babel from '@babel/core';
import { rolldown } from 'rolldown';

/** A module and all that it imports, as one script for the VM. */
export async function bundle(input) {
  const build = await rolldown({
    input,
    platform: 'neutral',
    logLevel: 'silent',
    transform: {
      define: { 'process.env.NODE_ENV': '"production"', __DEV__: 'false' },
    },
    resolve: {
      conditionNames: ['react-native', 'import', 'require'],
      aliasFields: [['react-native'], ['browser']],
      mainFields: ['react-native', 'browser', 'main'],
    },
  });
  const { output } = await build.generate({
    format: 'cjs',
    codeSplitting: false,
    // The VM cannot parse import(), which zip.js holds for codecs of one's own.
    dynamicImportInCjs: false,
  });
  const preset = {
    // This VM is older than the app's, and needs classes compiled away.
    unstable_transformProfile: 'default',
    enableBabelRuntime: false,
    disableImportExportTransform: true,
    dev: false,
  };
  return babel.transformSync(output[0].code, {
    filename: 'bundle.js',
    babelrc: false,
    configFile: false,
    compact: false,
    presets: [['module:@react-native/babel-preset', preset]],
  }).code;
}
