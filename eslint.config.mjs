import js from '@eslint/js'
import importPlugin, { createNodeResolver } from 'eslint-plugin-import-x'
import jestPlugin from 'eslint-plugin-jest'
import reactPlugin from 'eslint-plugin-react'
import reactHooksPlugin from 'eslint-plugin-react-hooks'
import { defineConfig, globalIgnores } from 'eslint/config'
import globals from 'globals'

const SPEC_FILES = ['**/*.spec.{js,jsx}']

// Each layer of src/ and the layers that it may import.
const ALLOWED_IMPORTS = {
  screens: ['ui', 'styles', 'i18n', 'store', 'core', 'data', 'tools'],
  ui: ['styles', 'tools'],
  styles: ['tools'],
  i18n: [],
  store: ['i18n', 'core', 'data', 'tools'],
  core: ['data', 'tools'],
  device: ['tools'],
  data: [],
  tools: []
}

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([layer, allowedLayers]) => ({
  target: `./src/${layer}`,
  from: './src',
  except: [layer, ...allowedLayers].map(name => `./${name}`)
}))

export default defineConfig([
  globalIgnores(['android/', 'ios/', '.cache/', 'coverage/']),
  js.configs.recommended,
  reactPlugin.configs.flat.recommended,
  reactPlugin.configs.flat['jsx-runtime'],
  {
    files: ['**/*.{js,jsx,mjs}'],
    plugins: { 'import-x': importPlugin, 'react-hooks': reactHooksPlugin },
    languageOptions: { globals: { ...globals['shared-node-browser'], __DEV__: 'readonly' } },
    settings: {
      react: { version: 'detect' },
      'import-x/extensions': ['.js', '.jsx'],
      'import-x/ignore': ['node_modules'],
      'import-x/resolver-next': [createNodeResolver({ extensions: ['.js', '.jsx', '.json'] })]
    },
    rules: {
      eqeqeq: 'error',
      'prefer-const': 'error',
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'import-x/named': 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-duplicates': 'error',
      'react/prop-types': 'off',
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error'
    }
  },
  {
    files: ['src/**/*.{js,jsx}'],
    ignores: SPEC_FILES,
    rules: {
      'no-console': 'error',
      'import-x/no-restricted-paths': [
        'error',
        { zones: [...layerZones, { target: './src', from: ['./dev', './test'] }] }
      ]
    }
  },
  {
    // These layers also run in Node, under the command-line tools.
    files: ['src/{core,store,tools,i18n}/**/*.js'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react', 'react-*', '@react-*'] }]
    }
  },
  {
    files: ['dev/**', 'test/**', '*.config.{js,mjs}', '.prettierrc.js', ...SPEC_FILES],
    languageOptions: { globals: { ...globals.node, ...globals.browser } }
  },
  {
    files: ['test/**/*.{js,jsx}', ...SPEC_FILES],
    ...jestPlugin.configs['flat/recommended'],
    rules: {
      ...jestPlugin.configs['flat/recommended'].rules,
      'jest/expect-expect': ['error', { assertFunctionNames: ['expect', 'expect*'] }]
    }
  },
  {
    // These modules export functions that declare suites for spec files to run.
    files: ['test/support/referenceData.js', 'test/device/contracts/**'],
    rules: { 'jest/no-export': 'off' }
  }
])
