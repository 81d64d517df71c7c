import reactNativeConfig from '@react-native/eslint-config/flat';
import {createNodeResolver, importX} from 'eslint-plugin-import-x';

const SOURCE_EXTENSIONS = ['.ts', '.tsx'];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

const devAndTest = {
  regex: '^(\\.\\.?/)+(dev|test|bench)/',
  message: 'Shipped code cannot import dev/, test/ or bench/.',
};
const nativeDevices = {
  regex: '^\\..*/device/native/',
  message: 'Only entry points import native devices.',
};
const iconPackageRoot = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message: 'Import each icon from lucide-react-native/icons/<name>.',
};
const dateFnsRoot = {
  regex: '^date-fns$',
  message: 'Import each function from date-fns/<name>; Metro does not tree-shake.',
};
const serverCode = {regex: '^((\\.\\./)+server/|node:)', message: 'This code runs on the phone.'};
const appCode = {regex: '^((\\.\\./)+src/|react)', message: 'This code runs without React Native.'};

function restrictImports(files, patterns) {
  return {files, ignores: TEST_FILES, rules: {'no-restricted-imports': ['error', {patterns}]}};
}

export default [
  {ignores: ['android/', 'ios/', 'build/', '.dev/', 'test-results/']},
  // The project has no Flow code.
  ...reactNativeConfig.filter(config => !config.plugins?.['ft-flow']),
  {rules: {curly: 'error', 'no-void': ['error', {allowAsStatement: true}]}},
  {
    files: ['**/*.{ts,tsx}'],
    plugins: {'import-x': importX},
    settings: {
      'import-x/extensions': SOURCE_EXTENSIONS,
      'import-x/resolver-next': [createNodeResolver({extensions: SOURCE_EXTENSIONS})],
    },
    rules: {
      'import-x/no-cycle': ['error', {ignoreExternal: true}],
      'import-x/no-duplicates': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        {argsIgnorePattern: '^_', ignoreRestSiblings: true},
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', {allowExpressions: true}],
      'max-lines': ['error', 300],
    },
  },
  {
    files: ['src/**', 'core/**'],
    rules: {
      'no-console': 'error',
      'react-native/no-color-literals': 'error',
      'react-native/no-unused-styles': 'error',
      'no-restricted-properties': [
        'error',
        {property: 'toSorted', message: 'Hermes does not implement toSorted.'},
      ],
    },
  },
  restrictImports(['index.ts'], [devAndTest]),
  restrictImports(
    ['src/**'],
    [devAndTest, nativeDevices, iconPackageRoot, dateFnsRoot, serverCode],
  ),
  restrictImports(['server/**'], [devAndTest, appCode]),
  restrictImports(['core/**'], [devAndTest, appCode, serverCode, dateFnsRoot]),
];
