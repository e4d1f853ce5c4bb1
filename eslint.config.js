const expo = require('eslint-config-expo/flat');
const prettier = require('eslint-config-prettier');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

// Each layer may import only from those after it.
const LAYERS = ['app', 'components', 'hooks', 'locales', 'services', 'modules'];
// So may each wing of the services.
const WINGS = ['tools', 'operations', 'storage', 'platform'];
const NATIVE_ENDS = [
  '@react-native-async-storage/*',
  '@react-native-community/*',
  'expo-crypto',
  'expo-document-picker',
  'expo-file-system',
  'expo-intent-launcher',
  'expo-keep-awake',
  'node:*',
  '@/modules/*',
  '@/simulator/*',
];

const NOT_THE_APP = {
  group: ['@/scripts/*', '@/__tests__/*'],
  message: 'This is not a part of the app.',
};
const ONE_GATEWAY = { group: NATIVE_ENDS, message: 'Go through the device gateway.' };
const THROUGH_HOOKS = {
  group: ['@/hooks/appServices', 'zustand'],
  message: 'A component reaches a service through a hook.',
};
const NO_REACT = {
  regex: '^(react|react-native|expo-router|zustand)$',
  message: 'Services are plain TypeScript.',
};

const SYNTAX_RULES = [
  {
    selector: 'Literal[value=/^(#[0-9a-f]{3,8}|(rgb|hsl)a?\\(.*|white|black)$/i]',
    message: 'Colours come from theme/.',
  },
  {
    selector: 'ImportSpecifier[imported.name="Alert"]',
    message: 'Alert does nothing in a browser.',
  },
];
const ONE_GUARD = {
  selector:
    'Identifier[name=/^(unlinkFiles|removeEmptyFolder|renameFiles|openForOverwrite|makeFolder|copyRange|setModifiedTime)$/]',
  message: 'Only services/operations/guard/ changes storage.',
};

// eslint-plugin-i18next overlooks UPPER_CASE constants and default values, so these are our own.
const PROSE = /\b[A-Z][a-z]|[A-Za-z][.,:]? | [A-Za-z]/;
const ONE_WORD = /^[A-Za-z]+[.!?…]?$/;
const READ_PROPS =
  /^(title|label|body|message|lines|note|summary|eyebrow|placeholder|aria-label|accessibilityHint|\w+(Title|Label|Note))$/;
const READ_PROP = `:matches(JSXAttribute[name.name=${READ_PROPS}], Property[key.name=${READ_PROPS}])`;
const JSX_CHILD = ':matches(JSXElement, JSXFragment) > JSXExpressionContainer';
const BRANCH = ':matches(ConditionalExpression, LogicalExpression, ArrayExpression)';
const ONE_CATALOGUE = {
  selector: [
    'JSXText[value=/[A-Za-z]/]',
    `Literal[raw=/^['"]/][value=${PROSE}]:not(.source)`,
    `TemplateElement[value.cooked=${PROSE}]`,
    // A single word in one case is taken for an id, unless it stands where a person reads it.
    ...[READ_PROP, `${READ_PROP} > JSXExpressionContainer`, JSX_CHILD].flatMap(place =>
      [place, `${place} > ${BRANCH}`, `${place} > ${BRANCH} > ${BRANCH}`].map(
        parent => `${parent} > Literal[value=${ONE_WORD}]`
      )
    ),
  ].join(', '),
  message: 'Words come from the catalogue in locales/.',
};

function upward(layer) {
  const above = LAYERS.slice(0, LAYERS.indexOf(layer)).map(name => `@/${name}/*`);
  return { group: [...above, '../../*'], message: `Imports point down: ${LAYERS.join(', ')}.` };
}

function aboveWing(wing) {
  const allowed = WINGS.slice(WINGS.indexOf(wing)).join('|');
  return {
    regex: `^(@/services/(?!(${allowed})/)|\\.\\./)`,
    message: `Imports point down: ${WINGS.join(', ')}.`,
  };
}

function restrictImports(files, ...patterns) {
  return {
    files,
    rules: { 'no-restricted-imports': ['error', { patterns: [NOT_THE_APP, ...patterns] }] },
  };
}

module.exports = defineConfig([
  { ignores: ['.cache', '.expo', 'android'] },
  expo,
  prettier,
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: ['__tests__/**'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  {
    files: ['*.js', '__tests__/**'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  {
    files: ['{app,components,hooks}/**'],
    rules: { 'no-restricted-syntax': ['error', ...SYNTAX_RULES, ONE_GUARD, ONE_CATALOGUE] },
  },
  {
    files: ['services/**'],
    rules: { 'no-restricted-syntax': ['error', ...SYNTAX_RULES, ONE_GUARD] },
  },
  {
    files: ['services/operations/guard/**'],
    rules: { 'no-restricted-syntax': ['error', ...SYNTAX_RULES] },
  },
  ...['app', 'components'].map(layer =>
    restrictImports([`${layer}/**`], upward(layer), ONE_GATEWAY, THROUGH_HOOKS)
  ),
  ...['hooks', 'locales'].map(layer =>
    restrictImports([`${layer}/**`], upward(layer), ONE_GATEWAY)
  ),
  restrictImports(['services/**'], upward('services'), ONE_GATEWAY, NO_REACT),
  ...WINGS.map(wing =>
    restrictImports(
      [`services/${wing}/**`],
      upward('services'),
      aboveWing(wing),
      ONE_GATEWAY,
      NO_REACT
    )
  ),
  restrictImports(['services/platform/device/**'], upward('services'), {
    regex: '^@/services/(?!platform/device/)',
    message: 'The gateway lies below the other services.',
  }),
  restrictImports(['{modules,theme,types}/**'], upward('modules')),
]);
