import ts from 'typescript';

/** Matches `className`, `contentContainerClassName`, `stateClasses` and `ALIGNMENT_CLASSES`. */
const CLASS_HOLDER_PATTERN = /class(name|es)?$/i;
const INTERPOLATION_MARKER = '$';

function isClassHolder(node: ts.Node) {
  return (
    (ts.isJsxAttribute(node) || ts.isPropertyAssignment(node) || ts.isVariableDeclaration(node)) &&
    CLASS_HOLDER_PATTERN.test(node.name.getText())
  );
}

/** Returns the strings that `node` can evaluate to or contain, without those that it only compares. */
function collectStrings(node: ts.Node | undefined): string[] {
  if (!node) return [];
  if (ts.isStringLiteralLike(node)) return [node.text];
  if (ts.isTemplateExpression(node)) {
    const fragments = [node.head, ...node.templateSpans.map((span) => span.literal)];
    return [
      fragments.map((fragment) => fragment.text).join(INTERPOLATION_MARKER),
      ...node.templateSpans.flatMap((span) => collectStrings(span.expression)),
    ];
  }
  if (ts.isConditionalExpression(node))
    return [node.whenTrue, node.whenFalse].flatMap(collectStrings);
  if (ts.isBinaryExpression(node)) return collectStrings(node.right);
  if (ts.isObjectLiteralExpression(node)) return node.properties.flatMap(collectStrings);
  if ('initializer' in node) return collectStrings(node.initializer as ts.Node | undefined);
  if (ts.isJsxExpression(node) || ts.isParenthesizedExpression(node) || ts.isAsExpression(node)) {
    return collectStrings(node.expression);
  }
  return [];
}

/** Returns the class names that `sourceText` writes out in full. */
export function collectClassNames(sourceText: string): string[] {
  const strings: string[] = [];
  function visitNode(node: ts.Node): void {
    if (isClassHolder(node)) strings.push(...collectStrings(node));
    ts.forEachChild(node, visitNode);
  }
  const shouldSetParentNodes = true;
  visitNode(
    ts.createSourceFile('source.tsx', sourceText, ts.ScriptTarget.Latest, shouldSetParentNodes),
  );
  return strings
    .flatMap((text) => text.split(/\s+/))
    .filter((className) => className !== '' && !className.includes(INTERPOLATION_MARKER));
}
