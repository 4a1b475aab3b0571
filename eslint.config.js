import importPlugin from 'eslint-plugin-import-x'
import reactHooks from 'eslint-plugin-react-hooks'
import neostandard from 'neostandard'

/** A layer may import only the layers after it. */
const LAYERS = [
  ['screens'],
  ['components', 'hooks', 'state', 'theme'],
  ['services'],
  ['sync'],
  ['search'],
  ['storage', 'api'],
  ['crypto'],
  ['domain']
]
const FIRST_HEADLESS_LAYER_INDEX = LAYERS.findIndex((layer) => layer.includes('services'))
const TEST_FILES = ['**/__tests__/**']
const JEST_GLOBAL_NAMES = ['afterAll', 'afterEach', 'beforeAll', 'beforeEach', 'describe', 'expect', 'jest', 'test']

const getPaths = (layers) => layers.flat().map((directory) => `./src/${directory}`)

const layerZones = LAYERS.map((layer, index) => ({
  target: getPaths([layer]),
  from: ['./app', './src/adapters', ...getPaths(LAYERS.slice(0, index))],
  message: 'Imports point down the layers; see docs/architecture.md.'
}))

export default [
  // Not read from .gitignore: neostandard drops a pattern's leading slash, which would exclude e2e/screenshots too.
  { ignores: ['**/.expo', '**/dist', 'android', 'ios', 'playwright-report', 'test-results', 'dev/public/sqlite', '**/*.d.ts'] },
  // neostandard's own `ignores` exclude .js files from its JSX rules.
  ...neostandard().map(({ ignores, ...config }) => config),
  {
    files: ['index.js', 'app/**', 'src/**'],
    ignores: TEST_FILES,
    plugins: { 'import-x': importPlugin },
    rules: {
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': ['error', {
        zones: [...layerZones, { target: ['./index.js', './app', './src'], from: ['./dev', './server'] }]
      }]
    }
  },
  {
    files: LAYERS.slice(FIRST_HEADLESS_LAYER_INDEX).flat().map((directory) => `src/${directory}/**`),
    rules: {
      'no-restricted-imports': ['error', {
        patterns: [{ regex: '^@?(react|expo)', message: 'These layers also run in Node; take native modules from the adapters.' }]
      }]
    }
  },
  { ...reactHooks.configs.flat.recommended, files: ['app/**', 'src/**'] },
  // The rule refuses a library's own names, such as `field.onChange`, and names that say what a function does.
  { rules: { 'react/jsx-handler-names': 'off' } },
  { files: TEST_FILES, languageOptions: { globals: Object.fromEntries(JEST_GLOBAL_NAMES.map((name) => [name, 'readonly'])) } }
]
