import { isEqual } from 'es-toolkit';

import { addDateDelta } from './dates';
import type { SyntaxNode } from './parseExpression';
import { EvaluationError, isDict, isNumeric, requireList, requireNumber, type PythonValue } from './pythonValue';

type ComparisonOperator = SyntaxNode<'Compare'>['ops'][number]['nodeType'];
type BinaryOperator = SyntaxNode<'BinOp'>['op']['nodeType'];

export function applyComparison(operator: ComparisonOperator, left: PythonValue, right: PythonValue): boolean {
  switch (operator) {
    case 'Eq':
      return areEqual(left, right);
    case 'NotEq':
      return !areEqual(left, right);
    case 'Is':
      return left === right;
    case 'IsNot':
      return left !== right;
    case 'In':
      return hasItem(right, left);
    case 'NotIn':
      return !hasItem(right, left);
    case 'Lt':
      return isLess(left, right);
    case 'LtE':
      return !isLess(right, left);
    case 'Gt':
      return isLess(right, left);
    case 'GtE':
      return !isLess(left, right);
  }
}

export function applyBinaryOperator(operator: BinaryOperator, left: PythonValue, right: PythonValue): PythonValue {
  if (operator === 'Add' && typeof left === 'string' && typeof right === 'string') return left + right;
  if (operator === 'Add' && Array.isArray(left)) return [...left, ...requireList(right)];
  if (operator === 'Add' && typeof left === 'string' && isDict(right)) return addDateDelta(left, right, 1);
  if (operator === 'Sub' && typeof left === 'string' && isDict(right)) return addDateDelta(left, right, -1);

  const result = applyArithmetic(operator, requireNumber(left), requireNumber(right));
  if (!Number.isFinite(result)) throw new EvaluationError(`operator ${operator} gives ${result}`);
  return result;
}

export function hasItem(container: PythonValue, item: PythonValue): boolean {
  // An empty text field is False.
  if (container === false) return false;
  if (typeof container === 'string') return typeof item === 'string' && container.includes(item);
  const items = isDict(container) ? Object.keys(container) : requireList(container);
  return items.some((candidate) => areEqual(candidate, item));
}

function applyArithmetic(operator: BinaryOperator, left: number, right: number): number {
  switch (operator) {
    case 'Add':
      return left + right;
    case 'Sub':
      return left - right;
    case 'Mult':
      return left * right;
    case 'Div':
      return left / right;
    case 'FloorDiv':
      return Math.floor(left / right);
    case 'Mod':
      return left - right * Math.floor(left / right);
    case 'Pow':
      return left ** right;
    default:
      throw new EvaluationError(`operator ${operator} is not supported`);
  }
}

function areEqual(left: PythonValue, right: PythonValue): boolean {
  return isNumeric(left) && isNumeric(right) ? Number(left) === Number(right) : isEqual(left, right);
}

/** Like Odoo's web client and unlike Python, it orders numbers before strings, so an empty date precedes any date. */
function isLess(left: PythonValue, right: PythonValue): boolean {
  if (typeof left === 'string') return typeof right === 'string' && left < right;
  return typeof right === 'string' || requireNumber(left) < requireNumber(right);
}
