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

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'node',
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
  ],
};
