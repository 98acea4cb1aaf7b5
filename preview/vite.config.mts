import path from 'node:path';
import {transformAsync, type PluginItem} from '@babel/core';
import {defineConfig, type Plugin} from 'vite';

const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, '..');
const SOURCE_DIRECTORY = path.join(PROJECT_DIRECTORY, 'src');
const WORKLET_LIBRARY_PATTERN = /node_modules\/react-native-(reanimated|worklets|gesture-handler)\//;
// `.web.js` selects the libraries' own browser builds.
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

function listBabelPlugins(filename: string): PluginItem[] {
  if (filename.startsWith(SOURCE_DIRECTORY)) {
    return [['react-native-unistyles/plugin', {root: 'src'}], 'react-native-worklets/plugin'];
  }
  return WORKLET_LIBRARY_PATTERN.test(filename) ? ['react-native-worklets/plugin'] : [];
}

/** Runs the Babel plugins that Unistyles and Reanimated require; Vite compiles the rest. */
const babelPlugin: Plugin = {
  name: 'react-native-babel-plugins',
  enforce: 'pre',
  async transform(source, filename) {
    const plugins = /\.(js|tsx?)$/.test(filename) ? listBabelPlugins(filename) : [];
    if (plugins.length === 0) {
      return null;
    }
    const result = await transformAsync(source, {
      filename,
      cwd: PROJECT_DIRECTORY,
      configFile: false,
      sourceMaps: true,
      parserOpts: {plugins: filename.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx']},
      plugins,
    });
    return {code: result?.code ?? source, map: result?.map};
  },
};

// Some React Native libraries publish JSX in `.js` files.
const MODULE_TYPES = {'.js': 'jsx'} as const;

export default defineConfig({
  root: import.meta.dirname,
  plugins: [babelPlugin],
  define: {__DEV__: 'true', global: 'globalThis'},
  resolve: {alias: [{find: /^react-native$/, replacement: 'react-native-web'}], extensions: EXTENSIONS},
  optimizeDeps: {
    rolldownOptions: {plugins: [babelPlugin], moduleTypes: MODULE_TYPES, resolve: {extensions: EXTENSIONS}},
  },
  build: {rolldownOptions: {moduleTypes: MODULE_TYPES}},
  server: {host: '127.0.0.1'},
});
