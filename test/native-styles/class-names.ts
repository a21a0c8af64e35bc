import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import ts from "typescript";

const SOURCE_DIRECTORIES = ["app", "components", "constants", "hooks", "lib", "services"];

/** Whether the value of `node` reaches a `className` or an argument of `joinClassNames`. */
function isClassNameValue(node: ts.Node): boolean {
  const { parent } = node;
  if (ts.isJsxAttribute(parent) || ts.isPropertyAssignment(parent) || ts.isBindingElement(parent)) {
    return /className$/i.test(parent.name.getText());
  }
  if (ts.isCallExpression(parent)) {
    return parent.expression.getText() === "joinClassNames";
  }
  const passesValueOn =
    ts.isJsxExpression(parent) ||
    ts.isParenthesizedExpression(parent) ||
    ts.isConditionalExpression(parent) ||
    (ts.isBinaryExpression(parent) && ["&&", "||", "??"].includes(parent.operatorToken.getText()));
  return passesValueOn && isClassNameValue(parent);
}

function findStringLiterals(node: ts.Node): ts.StringLiteralLike[] {
  return ts.isStringLiteralLike(node) ? [node] : node.getChildren().flatMap(findStringLiterals);
}

function parseSourceFiles() {
  return SOURCE_DIRECTORIES.flatMap((directory) =>
    readdirSync(directory, { recursive: true, encoding: "utf8" })
      .filter((name) => /(?<!\.test)\.tsx?$/.test(name))
      .map((name) => path.join(directory, name))
      .map((file) =>
        ts.createSourceFile(file, readFileSync(file, "utf8"), ts.ScriptTarget.Latest, true),
      ),
  );
}

/**
 * Returns every class name in the app's source. A string elsewhere, as in a table of variants,
 * counts when `css` has a rule for one of its hyphenated words.
 */
export function findClassNames(css: string) {
  const hasRule = (word: string) => word.includes("-") && css.includes(`.${word} {`);
  const classNames = parseSourceFiles()
    .flatMap(findStringLiterals)
    .flatMap((literal) => {
      const words = literal.text.split(/\s+/).filter(Boolean);
      const isTableEntry = !ts.isArrayLiteralExpression(literal.parent) && words.some(hasRule);
      return isClassNameValue(literal) || isTableEntry ? words : [];
    });
  return [...new Set(classNames)].sort();
}
