import type { AddressInfo } from 'node:net';
import path from 'node:path';
import react from '@vitejs/plugin-react';
import { build, createServer, preview, type InlineConfig } from 'vite';

/** The `.web` extensions select the libraries' own browser builds. */
const extensions = ['.web.mjs', '.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

/** Some React Native libraries ship JSX in `.js` files. */
const moduleTypes = { '.js': 'jsx' } as const;

const HOST = '127.0.0.1';

function createViteConfig(
  mode: 'development' | 'production',
  apiUrl: string,
  port: number,
): InlineConfig {
  const proxy = { '/api/': { target: apiUrl, rewrite: (url: string) => url.slice('/api'.length) } };
  const server = { host: HOST, port, strictPort: true, proxy };
  return {
    mode,
    configFile: false,
    logLevel: 'error',
    root: path.join(import.meta.dirname, 'browser'),
    cacheDir: path.join(import.meta.dirname, '../.cache/vite'),
    plugins: [react()],
    resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
    define: { __DEV__: JSON.stringify(mode === 'development'), global: 'globalThis' },
    optimizeDeps: { rolldownOptions: { resolve: { extensions }, moduleTypes } },
    build: { rolldownOptions: { moduleTypes }, reportCompressedSize: false },
    server,
    preview: server,
  };
}

/** Serves the app with hot reloading and returns its address. */
export async function startWebDevServer(apiUrl: string, port: number): Promise<string> {
  const server = await createServer(createViteConfig('development', apiUrl, port));
  await server.listen();
  return `http://${HOST}:${port}`;
}

/** Builds the app into `outputDirectory`, serves it on a free port and returns its address. */
export async function startWebBuildServer(
  apiUrl: string,
  outputDirectory: string,
): Promise<string> {
  const config = createViteConfig('production', apiUrl, 0);
  config.build = { ...config.build, outDir: outputDirectory, emptyOutDir: true };
  await build(config);
  const { httpServer } = await preview(config);
  // The server ends with the calling process and does not keep it alive.
  httpServer.unref();
  return `http://${HOST}:${(httpServer.address() as AddressInfo).port}`;
}
