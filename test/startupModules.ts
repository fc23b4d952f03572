import { readFileSync } from 'node:fs';
import path from 'node:path';
import ts from 'typescript';

const ROOT_DIRECTORY = path.join(__dirname, '..');
const COMPILER_OPTIONS: ts.CompilerOptions = {
  module: ts.ModuleKind.ESNext,
  moduleResolution: ts.ModuleResolutionKind.Bundler,
  jsx: ts.JsxEmit.Preserve,
  resolveJsonModule: true,
};

/** Compiling first removes the imports of types. */
function listStaticImports(filePath: string): string[] {
  const { outputText } = ts.transpileModule(readFileSync(filePath, 'utf8'), {
    fileName: filePath,
    compilerOptions: COMPILER_OPTIONS,
  });
  const { statements } = ts.createSourceFile(
    'output.jsx',
    outputText,
    ts.ScriptTarget.Latest,
  );
  return statements.flatMap(statement =>
    (ts.isImportDeclaration(statement) || ts.isExportDeclaration(statement)) &&
    statement.moduleSpecifier
      ? (statement.moduleSpecifier as ts.StringLiteral).text
      : [],
  );
}

/**
 * What index.js reaches without a dynamic import. This is an upper bound on
 * what is evaluated before the first frame: Metro's inline requires defer more.
 */
export function listStartupModules(): {
  appModules: string[];
  packages: string[];
} {
  const filePaths = new Set([path.join(ROOT_DIRECTORY, 'index.js')]);
  const packages = new Set<string>();
  for (const filePath of filePaths) {
    const specifiers = filePath.endsWith('.json')
      ? []
      : listStaticImports(filePath);
    for (const specifier of specifiers) {
      if (specifier.startsWith('.')) {
        const { resolvedModule } = ts.resolveModuleName(
          specifier,
          filePath,
          COMPILER_OPTIONS,
          ts.sys,
        );
        filePaths.add(resolvedModule!.resolvedFileName);
      } else {
        packages.add(specifier);
      }
    }
  }
  return {
    appModules: [...filePaths].map(filePath =>
      path.relative(ROOT_DIRECTORY, filePath),
    ),
    packages: [...packages],
  };
}
