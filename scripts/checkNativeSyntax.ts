// Parses every Swift and Kotlin file under modules/, or under the directory given as the argument.
// It finds syntax errors only: names and types need the platform's compiler.
import kotlinGrammar from '@ast-grep/lang-kotlin';
import swiftGrammar from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import { readdirSync, readFileSync } from 'node:fs';
import { extname, join } from 'node:path';

const LANGUAGES_BY_EXTENSION = new Map([
  ['.swift', 'swift'],
  ['.kt', 'kotlin'],
]);

/** The parser recovers by wrapping text in an ERROR node, or by inserting a token with no text. */
function describeErrors(node: SgNode): string[] {
  const { start, end } = node.range();
  const position = `${start.line + 1}:${start.column + 1}`;
  if (node.kind() === 'ERROR') return [`${position}: unexpected syntax`];
  if (start.index === end.index) return [`${position}: missing ${node.kind()}`];
  return node.children().flatMap(describeErrors);
}

function checkFile(path: string, language: string): string[] {
  const root = parse(language, readFileSync(path, 'utf8')).root();
  return describeErrors(root).map((description) => `${path}:${description}`);
}

function checkDirectory(sourceDirectory: string): boolean {
  const errorsByFile = readdirSync(sourceDirectory, { recursive: true, encoding: 'utf8' }).flatMap(
    (relativePath) => {
      const language = LANGUAGES_BY_EXTENSION.get(extname(relativePath));
      return language ? [checkFile(join(sourceDirectory, relativePath), language)] : [];
    },
  );
  const errors = errorsByFile.flat();
  errors.forEach((error) => console.error(error));
  console.log(`${errors.length} syntax errors in ${errorsByFile.length} Swift and Kotlin files`);
  return errors.length === 0 && errorsByFile.length > 0;
}

registerDynamicLanguage({ kotlin: kotlinGrammar, swift: swiftGrammar });
process.exitCode = checkDirectory(process.argv[2] ?? 'modules') ? 0 : 1;
