import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { configs as typescriptConfigs } from 'typescript-eslint';

const FEATURES_DIRECTORY = 'apps/staff-app/src/features';
/** The features that compose other features' cards and sections. */
const COMPOSING_FEATURES = ['home', 'student-profile'];
const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];

const ROOT_IMPORTS = ['phosphor-react-native', 'date-fns'].map((name) => ({
  name,
  allowTypeImports: true,
  message: 'The root import bundles the whole package. Import one icon or function by its path.',
}));

function restrictImports(directory, forbiddenPatterns) {
  const group = ['@chalkline/dev-*', '**/dev/**', ...forbiddenPatterns];
  return {
    files: [`${directory}/**/*.{ts,tsx}`],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { paths: ROOT_IMPORTS, patterns: [{ group }] },
      ],
    },
  };
}

function listFeatureZones(rootDirectory) {
  return readdirSync(join(rootDirectory, FEATURES_DIRECTORY))
    .filter((feature) => !COMPOSING_FEATURES.includes(feature))
    .map((feature) => ({
      target: join(FEATURES_DIRECTORY, feature),
      from: FEATURES_DIRECTORY,
      except: [feature],
      message: 'Features reach each other by route name. Move shared code to src/components.',
    }));
}

export function createEslintConfig(rootDirectory) {
  return defineConfig(
    globalIgnores(['**/generated', '**/dist', '**/.expo', 'backend', 'output']),
    expoConfig,
    {
      settings: { 'import/ignore': ['node_modules', 'generated'] },
      rules: {
        // TypeScript checks these, and the plugin is slow at it.
        'import/namespace': 'off',
        'import/no-named-as-default': 'off',
        'import/no-named-as-default-member': 'off',
        'import/no-cycle': ['error', { ignoreExternal: true }],
        'import/no-restricted-paths': [
          'error',
          { basePath: rootDirectory, zones: listFeatureZones(rootDirectory) },
        ],
      },
    },
    {
      files: ['**/*.{ts,tsx}'],
      rules: {
        ...Object.assign({}, ...typescriptConfigs.strict.map(({ rules }) => rules)),
        '@typescript-eslint/no-empty-object-type': [
          'error',
          { allowInterfaces: 'with-single-extends' },
        ],
        '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
      },
    },
    {
      files: ['**/*.{ts,tsx}'],
      ignores: TEST_FILES,
      rules: {
        '@typescript-eslint/consistent-type-assertions': ['error', { assertionStyle: 'never' }],
        '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      },
    },
    {
      // Jest's mock factories can only load modules with `require`.
      files: TEST_FILES,
      rules: { '@typescript-eslint/no-require-imports': 'off' },
    },
    { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
    restrictImports('apps', ['axios', 'socket.io-client', 'react-native-paper']),
    restrictImports('packages/ui', ['@chalkline/*', 'axios']),
    restrictImports('packages/api-client', ['@chalkline/*', 'react-native*', 'expo*']),
  );
}
