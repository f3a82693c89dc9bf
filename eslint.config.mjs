import { readdirSync } from 'node:fs';

import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import importPlugin from 'eslint-plugin-import';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import reactNative from 'eslint-plugin-react-native';
import globals from 'globals';
import typescript from 'typescript-eslint';

/** Each layer may import only the layers before it. */
const SHARED_LAYERS = ['api', 'domain', 'application', 'hooks', 'ui'];
const FEATURES = readdirSync(new URL('src/features', import.meta.url));

const importZones = [
  { target: 'src', from: ['dev', 'test', 'e2e', 'benchmarks'] },
  { target: ['src/shared', 'src/features'], from: 'src/app' },
  { target: 'src/shared', from: 'src/features' },
  {
    target: [
      'src/app',
      'src/features',
      ...SHARED_LAYERS.map(layer => `src/shared/${layer}`),
    ],
    from: 'src/shared/infrastructure',
    message: 'Native adapters are imported by entry points only.',
  },
  ...SHARED_LAYERS.slice(0, -1).map((layer, index) => ({
    target: `src/shared/${layer}`,
    from: SHARED_LAYERS.slice(index + 1).map(name => `src/shared/${name}`),
  })),
  ...FEATURES.map(feature => ({
    target: [
      'src/app',
      ...FEATURES.filter(name => name !== feature).map(
        name => `src/features/${name}`,
      ),
    ],
    from: `src/features/${feature}`,
    except: ['index.ts'],
    message: 'Import a feature through its index.ts.',
  })),
];

const barrelModules = ['date-fns', 'lucide-react-native'].map(name => ({
  name,
  allowTypeImports: true,
  message: 'Metro does no tree shaking: import the individual module.',
}));

const nativeOnlyModules = [
  '@env',
  '@react-native-async-storage/async-storage',
  '@react-native-community/datetimepicker',
  '@react-native-community/netinfo',
  'react-native-file-access',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-passkey',
  'react-native-permissions',
  'react-native-share',
  'react-native-sse',
].map(name => ({ name, message: 'Use the port from Services.' }));

const MISSING_ON_PHONE = 'Hermes and React Native do not provide this.';

export default defineConfig(
  globalIgnores(['android', 'ios', 'build', 'server', '**/*.generated.*']),
  js.configs.recommended,
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: {
      globals: { ...globals.node, __DEV__: 'readonly' },
      parserOptions: { ecmaFeatures: { jsx: true } },
    },
    plugins: { react },
    rules: { 'react/jsx-uses-vars': 'error' },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescript.configs.recommended],
    plugins: { import: importPlugin },
    settings: {
      'import/resolver': { node: { extensions: ['.ts', '.tsx', '.js'] } },
    },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['**/tests/**'],
    extends: [
      typescript.configs.recommendedTypeChecked,
      reactHooks.configs.flat.recommended,
    ],
    languageOptions: { parserOptions: { projectService: true } },
    plugins: { react, 'react-native': reactNative },
    settings: { react: { version: 'detect' } },
    rules: {
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'react/jsx-key': 'error',
      'react/jsx-no-leaked-render': 'error',
      'react-native/no-color-literals': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/naming-convention': [
        'error',
        { selector: 'typeLike', format: ['PascalCase'] },
        { selector: 'variable', modifiers: ['destructured'], format: null },
        {
          selector: 'variable',
          types: ['boolean'],
          format: ['PascalCase'],
          prefix: ['is', 'has', 'should', 'can'],
        },
      ],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { paths: [...barrelModules, ...nativeOnlyModules] },
      ],
      'no-restricted-globals': [
        'error',
        ...[
          'crypto',
          'document',
          'EventSource',
          'ReadableStream',
          'structuredClone',
          'TextDecoder',
          'URL',
          'URLSearchParams',
          'window',
        ].map(name => ({ name, message: MISSING_ON_PHONE })),
      ],
      'no-restricted-properties': [
        'error',
        ...[
          { property: 'toSorted' },
          { property: 'getReader' },
          { object: 'AbortSignal', property: 'any' },
          { object: 'AbortSignal', property: 'timeout' },
          { object: 'Intl', property: 'ListFormat' },
          { object: 'Intl', property: 'PluralRules' },
          { object: 'Intl', property: 'RelativeTimeFormat' },
          { object: 'Map', property: 'groupBy' },
          { object: 'navigator', property: 'onLine' },
          { object: 'Object', property: 'groupBy' },
        ].map(member => ({ ...member, message: MISSING_ON_PHONE })),
        {
          property: 'watch',
          message: 'The React Compiler would cache the result: use useWatch.',
        },
      ],
    },
  },
  {
    files: ['src/shared/infrastructure/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { paths: barrelModules },
      ],
    },
  },
);
