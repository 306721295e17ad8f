const ts = require('typescript');
const { rules } = require('../../build/jest-styles.json');

const VALUE_OPERATORS = ['&&', '||', '??'];

/** Returns true if the value of `node` flows into a className attribute or a clsx call. */
function isClassValue(node) {
  const { parent } = node;
  if (ts.isJsxAttribute(parent)) {
    return /className$/i.test(parent.name.getText());
  }
  if (ts.isCallExpression(parent)) {
    return parent.expression.getText() === 'clsx';
  }
  const isPassedToParent =
    ts.isJsxExpression(parent) ||
    ts.isParenthesizedExpression(parent) ||
    ts.isArrayLiteralExpression(parent) ||
    ts.isConditionalExpression(parent) ||
    (ts.isBinaryExpression(parent) && VALUE_OPERATORS.includes(parent.operatorToken.getText()));
  return isPassedToParent && isClassValue(parent);
}

function listClasses(node) {
  if (!ts.isStringLiteral(node) && !ts.isTemplateLiteralToken(node)) {
    return node.getChildren().flatMap(listClasses);
  }
  const words = node.text.split(/\s+/).filter(Boolean);
  // A string in a constant or lookup table is a class list if it holds a hyphenated utility.
  const hasUtility = words.some(word => word.includes('-') && Object.hasOwn(rules, word));
  return hasUtility || isClassValue(node) ? words : [];
}

/** Returns the classes in `sourceText` that compile to no native style, or to an incomplete one. */
module.exports = function findUnsupportedClasses(fileName, sourceText) {
  const sourceFile = ts.createSourceFile(fileName, sourceText, ts.ScriptTarget.Latest, true);
  return listClasses(sourceFile).filter(name => !rules[name] || rules[name].warnings);
};
