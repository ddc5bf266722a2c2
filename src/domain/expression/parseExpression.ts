import { memoize } from 'es-toolkit';
import { parse, type ExprNode } from 'py-ast';

const MAX_EXPRESSION_LENGTH = 2000;

export type SyntaxNode<Type extends ExprNode['nodeType']> = Extract<ExprNode, { nodeType: Type }>;

/** Returns the syntax tree of one Python expression, or `null` when `source` is invalid or too long. */
export const parseExpression = memoize((source: string): ExprNode | null => {
  if (source.length > MAX_EXPRESSION_LENGTH) return null;
  try {
    // The parentheses allow line breaks and indentation.
    const [statement, ...otherStatements] = parse(`(${source}\n)`).body;
    return statement?.nodeType === 'Expr' && otherStatements.length === 0 ? statement.value : null;
  } catch {
    return null;
  }
});
