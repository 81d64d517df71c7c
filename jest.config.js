const {availableParallelism} = require('node:os');

const ESM_PACKAGES = [
  '@exodus/bytes',
  'd3-[a-z-]+',
  'flatbush',
  'flatqueue',
  'geolib',
  'internmap',
  'jose',
  'osm-pbf-parser-node',
  'pbf',
  'plist',
  'txml',
];
// These resolve to untranspiled source under the `react-native` export condition.
const NATIVE_ESM_PACKAGES = [
  '[^/]*react-native[^/]*',
  '@react-navigation',
  '@reduxjs',
  'immer',
  'react-redux',
  'nanoid',
  'uuid',
  'standard-navigation',
];

module.exports = {
  testTimeout: 60_000,
  // The default leaves one of two cores idle. More than four would exhaust PostgreSQL's
  // connections.
  maxWorkers: Math.min(4, availableParallelism()),
  projects: [
    {
      displayName: 'node',
      // Jest otherwise resolves Math through a proxy on each use, which slows numeric code many
      // times.
      sandboxInjectedGlobals: ['Math'],
      testMatch: ['<rootDir>/**/*.test.ts'],
      setupFiles: ['<rootDir>/test/support/seedProperties.ts'],
      transform: {
        '\\.(m?js|tsx?)$': [
          '@swc/jest',
          {jsc: {target: 'es2022', transform: {react: {runtime: 'automatic'}}}},
        ],
      },
      transformIgnorePatterns: [`/node_modules/(?!(${ESM_PACKAGES.join('|')})/)`],
    },
    {
      displayName: 'native',
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/**/*.test.tsx'],
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      transform: {'\\.mjs$': 'babel-jest'},
      transformIgnorePatterns: [
        `/node_modules/(?!(${[...ESM_PACKAGES, ...NATIVE_ESM_PACKAGES].join('|')})/)`,
      ],
    },
  ],
};
