import path from 'node:path';
import type {Connect, InlineConfig, Plugin, ProxyOptions} from 'vite';
import {OFFLINE_COOKIE} from '../browser/offlineCookie';
import type {LoopbackServer} from './listenOnLoopback';
import type {Stack} from './startStack';

const BROWSER_DIRECTORY = path.resolve(__dirname, '../browser');
// Libraries ship their own `.web` files, and some publish JSX in `.js`.
const EXTENSIONS = [
  '.web.tsx',
  '.web.ts',
  '.web.mjs',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];
const MODULE_TYPES = {'.js': 'jsx'} as const;

/**
 * While the simulated phone is offline, its API requests fail at the socket as they do with no
 * signal.
 */
const dropOfflineRequests: Connect.NextHandleFunction = (request, _response, next) => {
  if (
    request.url?.startsWith('/api/') &&
    request.headers.cookie?.includes(`${OFFLINE_COOKIE}=true`)
  ) {
    request.socket.destroy();
  } else {
    next();
  }
};

function addMiddleware(server: {middlewares: Connect.Server}): void {
  server.middlewares.use(dropOfflineRequests);
}

const offlinePlugin: Plugin = {
  name: 'offline-phone',
  configureServer: addMiddleware,
  configurePreviewServer: addMiddleware,
};

function createViteConfig(isDevelopment: boolean): InlineConfig {
  return {
    configFile: false,
    root: BROWSER_DIRECTORY,
    cacheDir: path.resolve(__dirname, '../../.dev/vite'),
    logLevel: 'error',
    plugins: [offlinePlugin],
    define: {global: 'globalThis', __DEV__: String(isDevelopment)},
    resolve: {alias: {'react-native': 'react-native-web'}, extensions: EXTENSIONS},
    optimizeDeps: {rolldownOptions: {resolve: {extensions: EXTENSIONS}, moduleTypes: MODULE_TYPES}},
    build: {
      outDir: path.resolve(__dirname, '../../build/preview'),
      emptyOutDir: true,
      minify: !isDevelopment,
      reportCompressedSize: false,
      rolldownOptions: {
        input: ['index.html', 'phone.html'].map(page => path.join(BROWSER_DIRECTORY, page)),
        moduleTypes: MODULE_TYPES,
      },
    },
  };
}

function createProxy(stack: Stack): Record<string, ProxyOptions> {
  return {
    '/api/': {target: stack.apiUrl, rewrite: url => url.slice('/api'.length)},
    '^/(control|retailer)/': {target: stack.standInUrl},
  };
}

/** Serves the preview from source. */
export async function serveLivePreview(stack: Stack, port: number): Promise<LoopbackServer> {
  const {createServer} = await import('vite');
  const server = await createServer({
    ...createViteConfig(true),
    server: {host: '127.0.0.1', port, strictPort: true, proxy: createProxy(stack)},
  });
  await server.listen();
  return {url: `http://127.0.0.1:${port}`, stop: () => server.close()};
}

/** With NODE_ENV=development, the build includes React's warnings. */
export async function buildPreview(): Promise<void> {
  const {build} = await import('vite');
  await build(createViteConfig(process.env.NODE_ENV === 'development'));
}

/** Serves the output of `buildPreview` on a free port. */
export async function serveBuiltPreview(stack: Stack): Promise<LoopbackServer> {
  const {preview} = await import('vite');
  const server = await preview({
    ...createViteConfig(false),
    logLevel: 'silent',
    preview: {host: '127.0.0.1', port: 0, proxy: createProxy(stack)},
  });
  return {url: new URL(server.resolvedUrls?.local[0] ?? '').origin, stop: () => server.close()};
}
