import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = [
  '**/__tests__/**',
  'test/**',
  '**/*.test.*',
  '**/*.bench.tsx',
];

/** Libraries with native code that only an adapter in src/native may import. */
const NATIVE_LIBRARIES = [
  'llama.rn',
  '@react-native-clipboard/*',
  '@react-native-community/netinfo',
  '@react-native-documents/*',
  '@sayem314/*',
  'react-native-add-calendar-event',
  'react-native-audio-api',
  'react-native-blob-util',
  'react-native-bootsplash',
  'react-native-device-info',
  'react-native-haptic-feedback',
  'react-native-image-picker',
  'react-native-live-audio-stream',
  'react-native-mmkv',
  'react-native-nitro-*',
  'react-native-notify-kit',
  'react-native-permissions',
  'react-native-share',
  'react-native-torch',
  'react-native-view-shot',
  'react-native-vision-camera',
];

/** For each directory of src/, the directories that it must not import. */
const FORBIDDEN_LAYERS = {
  app: [],
  screens: [],
  components: ['screens'],
  hooks: ['screens', 'components'],
  store: ['app', 'screens', 'components', 'hooks'],
  services: ['app', 'screens', 'components', 'hooks', 'store'],
  native: ['app', 'screens', 'components', 'hooks', 'store'],
  api: ['app', 'screens', 'components', 'hooks', 'store', 'services'],
  utils: ['app', 'screens', 'components', 'hooks', 'store', 'services'],
  types: ['app', 'screens', 'components', 'hooks', 'store', 'services', 'api'],
};

function createLayerConfig([layer, forbiddenLayers]) {
  const isNative = layer === 'native';
  const directories = [
    ...forbiddenLayers,
    'dev',
    'test',
    ...(isNative ? [] : ['native']),
  ];
  const patterns = [
    {
      regex: `^(\\.\\./)+(${directories.join('|')})/`,
      message: `src/${layer} must not import from: ${directories.join(', ')}.`,
    },
    {
      regex: '^lucide-react-native$',
      allowTypeImports: true,
      message:
        'Import lucide-react-native/icons/<name>: the barrel adds 1.9 MB to the bundle.',
    },
  ];
  if (!isNative) {
    patterns.push({
      group: NATIVE_LIBRARIES,
      message: 'Use the adapter in AppServices.',
    });
  }
  if (['services', 'api', 'store'].includes(layer)) {
    patterns.push({
      regex: '^react(-native)?$',
      message: `src/${layer} runs without React.`,
    });
  }
  return {
    files: [`src/${layer}/**`],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': ['error', { patterns }],
    },
  };
}

export default defineConfig(
  { ignores: ['android', 'ios', '.cache', 'output', 'coverage'] },
  js.configs.recommended,
  typescript.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    plugins: { 'react-hooks': reactHooks },
    rules: {
      eqeqeq: 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
    },
  },
  {
    files: ['**/*.js', ...TEST_FILES],
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: {
      // Prompts and replies must never reach the device log.
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        {
          name: 'URL',
          message: "React Native's URL misreads hosts. Use utils/url.",
        },
        ...['fetch', 'XMLHttpRequest', 'WebSocket'].map(name => ({
          name,
          message: 'Use NetworkClient, which feeds the network log.',
        })),
        ...['TextDecoder', 'structuredClone', 'crypto'].map(name => ({
          name,
          message: `Hermes has no ${name}.`,
        })),
      ],
      'no-restricted-properties': [
        'error',
        ...[
          'PluralRules',
          'RelativeTimeFormat',
          'Segmenter',
          'ListFormat',
          'DisplayNames',
        ].map(property => ({
          object: 'Intl',
          property,
          message: `Hermes has no Intl.${property}.`,
        })),
        ...['toSorted', 'groupBy'].map(property => ({
          property,
          message: `Hermes has no ${property}.`,
        })),
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/theme/**', '**/artwork/**', ...TEST_FILES],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|(rgb|hsl)a?\\()/i]',
          message:
            'Colour literals belong in src/theme or an artwork directory.',
        },
      ],
    },
  },
  Object.entries(FORBIDDEN_LAYERS).map(createLayerConfig),
);
