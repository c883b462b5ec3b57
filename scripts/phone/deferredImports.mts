import { readdirSync } from 'node:fs';
import ts from 'typescript';
import { assertEmpty, readText } from './project.mts';

/** Libraries whose evaluation would delay the first frame. */
const DEFERRED_LIBRARIES = [
  'llama.rn',
  'react-native-audio-api',
  'react-native-nitro-image',
  'react-native-notify-kit',
  'react-native-share',
  'react-native-view-shot',
  'react-native-vision-camera',
];
/** Reached only through import(). */
const DEFERRED_FILES = ['src/native/network/foregroundService.ts'];

/** Metro inlines the require call of a named import, but not of a default, namespace or bare import. */
function isEagerImport({ importClause }: ts.ImportDeclaration): boolean {
  if (importClause === undefined) {
    return true;
  }
  const { isTypeOnly, name, namedBindings } = importClause;
  return (
    !isTypeOnly &&
    (name !== undefined ||
      (namedBindings !== undefined && ts.isNamespaceImport(namedBindings)))
  );
}

function findEagerImports(path: string): string[] {
  return ts
    .createSourceFile(path, readText(path), ts.ScriptTarget.Latest)
    .statements.filter(ts.isImportDeclaration)
    .filter(isEagerImport)
    .map(({ moduleSpecifier }) => (moduleSpecifier as ts.StringLiteral).text)
    .filter(library => DEFERRED_LIBRARIES.includes(library))
    .map(library => `${library} in ${path}`);
}

export function checkDeferredImports(): void {
  const paths = readdirSync('src/native', { recursive: true, encoding: 'utf8' })
    .map(path => `src/native/${path}`)
    .filter(
      path =>
        /\.tsx?$/.test(path) &&
        !path.includes('__tests__') &&
        !DEFERRED_FILES.includes(path),
    );
  assertEmpty(
    paths.flatMap(findEagerImports),
    'Evaluated at launch; import by name or with import()',
  );
}
