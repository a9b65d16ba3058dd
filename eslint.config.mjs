import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

/** The directories of src/, outermost layer first. A layer imports only itself and the layers after it. */
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks', 'contexts'],
  ['services'],
  ['api', 'store', 'platform'],
  ['renderer'],
  ['domain'],
];

const SOURCE_RESTRICTIONS = [
  { regex: '(^|/)(dev|e2e|scripts)/', message: 'Application code must not import development tooling.' },
  { regex: '^(react-dom|react-native-web)', message: 'Application code must not import browser renderers.' },
  {
    regex: '^lucide-react-native$',
    allowTypeImports: true,
    message: 'Import lucide-react-native/icons/<name>: the barrel bundles every icon.',
  },
];

function restrictImports(files, patterns) {
  return {
    files,
    rules: {
      '@typescript-eslint/no-restricted-imports': ['error', { patterns: [...SOURCE_RESTRICTIONS, ...patterns] }],
    },
  };
}

function restrictLayer(directories, layerIndex) {
  const outerDirectories = LAYERS.slice(0, layerIndex).flat();
  const patterns = outerDirectories.map(outerDirectory => ({
    regex: `^(@/|(\\.\\./)+)${outerDirectory}(/|$)`,
    allowTypeImports: outerDirectory === 'navigation',
    message: `${directories.join(', ')} must not import ${outerDirectory}.`,
  }));
  if (directories.includes('domain')) {
    patterns.push({ regex: '^(react|@react|expo)', message: 'domain must not import React or React Native.' });
  }
  return restrictImports(
    directories.map(directory => `src/${directory}/**`),
    patterns,
  );
}

export default defineConfig(
  globalIgnores(['android', 'ios', '.expo', '**/dist', 'test-results', 'screenshots', 'src/api/schema.ts']),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    plugins: { 'react-hooks': reactHooks },
    files: ['App.tsx', '{src,dev}/**'],
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{js,cjs,mjs}'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  { ...restrictImports(['App.tsx', 'index.js', 'src/**'], []), ignores: ['src/__tests__/**'] },
  LAYERS.map(restrictLayer),
);
