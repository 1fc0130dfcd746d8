import path from 'node:path';

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');

/** Libraries with no web build. */
const NATIVE_PACKAGES = [
  '@bam.tech/react-native-image-resizer',
  '@react-native-async-storage/async-storage',
  '@react-native-clipboard/clipboard',
  '@react-native-community/datetimepicker',
  '@react-native-community/netinfo',
  '@react-native-documents/picker',
  '@sentry/react-native',
  'expo-haptics',
  'react-native-blob-util',
  'react-native-bootsplash',
  'react-native-device-info',
  'react-native-get-random-values',
  'react-native-image-picker',
  'react-native-inappbrowser-reborn',
  'react-native-keychain',
  'react-native-nitro-',
  'react-native-share',
  'react-native-sqlite-storage',
  'react-native-vision-camera',
];

const LAYER_ORDER =
  'Imports run one way: screens → features → api, database, services, components → theme, lib.';

/** `importer` matches a path from the root. `target` matches such a path, or `npm:<specifier>`. */
const BOUNDARIES = [
  { importer: /^src\/features\//, target: /^src\/screens\//, message: LAYER_ORDER },
  {
    importer: /^src\/(api|database|services|components|state|responsive|i18n)\//,
    target: /^src\/(screens|features|navigation)\//,
    message: LAYER_ORDER,
  },
  { importer: /^src\/(theme|lib)\//, target: /^src\/(?!theme\/|lib\/)/, message: LAYER_ORDER },
  {
    importer: /^(src\/|server\/src\/|index\.js$)/,
    target: /^(server\/)?(dev|test|benchmarks|scripts)\//,
    message: 'Release code must not import dev tooling or tests.',
  },
  {
    importer: /^src\/(?!services\/native\/)/,
    target: new RegExp(`^(src/services/native/|npm:(${NATIVE_PACKAGES.join('|')}))`),
    message: 'Only src/services/native/ may import a library with no web build. Use AppServices.',
  },
  {
    importer: /^src\/(?!lib\/domain\.ts$)/,
    target: /^server\//,
    message: 'Import shared rules from src/lib/domain.ts.',
  },
  {
    importer: /^src\//,
    target: /^server\/(?!src\/domain\/)/,
    message: 'The app may share only server/src/domain/.',
  },
  { importer: /^server\/src\//, target: /^src\//, message: 'The server must not import the app.' },
  {
    importer: /^server\/src\/domain\//,
    target: /./,
    message: 'A domain file must have no import, so that both Metro and Node can load it.',
  },
];

function getProjectPath(absolutePath) {
  return path.relative(ROOT_DIRECTORY, absolutePath).split(path.sep).join('/');
}

export const importBoundaries = {
  create(context) {
    const importerPath = getProjectPath(context.filename);
    const boundaries = BOUNDARIES.filter(({ importer }) => importer.test(importerPath));

    function checkSpecifier(node) {
      const specifier = node?.value;
      if (typeof specifier !== 'string') return;
      const targetPath = specifier.startsWith('.')
        ? getProjectPath(path.resolve(path.dirname(context.filename), specifier))
        : `npm:${specifier}`;
      const boundary = boundaries.find(({ target }) => target.test(targetPath));
      if (boundary) context.report({ node, message: boundary.message });
    }

    return {
      'ImportDeclaration, ImportExpression, ExportNamedDeclaration, ExportAllDeclaration': (node) =>
        checkSpecifier(node.source),
      'CallExpression[callee.name="require"]': (node) => checkSpecifier(node.arguments[0]),
    };
  },
};
