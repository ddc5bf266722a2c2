import { unparse, type ExprNode } from 'py-ast';

import { callFunction, callMethod } from './builtins';
import { applyBinaryOperator, applyComparison } from './operators';
import { parseExpression, type SyntaxNode } from './parseExpression';
import {
  EvaluationError,
  getEntry,
  isTruthy,
  requireNumber,
  requireString,
  type PythonDict,
  type PythonValue,
} from './pythonValue';

const DELTA_FUNCTIONS = ['relativedelta', 'datetime.timedelta'];
const MODULE_FUNCTION_PATTERN = /^(datetime|time)\.[\w.]+$/;

/** Evaluates the Python expression `source` with the names of `scope`. Returns `undefined` when it cannot. */
export function evaluateExpression(source: string, scope: PythonDict): PythonValue | undefined {
  try {
    return evaluateNode(parseExpression(source), scope);
  } catch (error) {
    if (error instanceof EvaluationError) return undefined;
    throw error;
  }
}

function evaluateNode(node: ExprNode | null | undefined, scope: PythonDict): PythonValue {
  switch (node?.nodeType) {
    case 'Constant':
      return evaluateConstant(node.value);
    case 'Name':
      // Odoo accepts the JavaScript spelling of the booleans.
      return node.id === 'true' || node.id === 'false' ? node.id === 'true' : getEntry(scope, node.id);
    case 'Attribute':
      return getEntry(evaluateNode(node.value, scope), node.attr);
    case 'Subscript':
      return evaluateSubscript(node, scope);
    case 'List':
    case 'Tuple':
    case 'Set':
      return node.elts.map((element) => evaluateNode(element, scope));
    case 'Dict':
      return evaluateDict(node, scope);
    case 'BoolOp':
      return evaluateBooleanOperation(node, scope);
    case 'UnaryOp':
      return evaluateUnaryOperation(node, scope);
    case 'BinOp':
      return applyBinaryOperator(node.op.nodeType, evaluateNode(node.left, scope), evaluateNode(node.right, scope));
    case 'Compare':
      return evaluateComparison(node, scope);
    case 'IfExp':
      return evaluateNode(isTruthy(evaluateNode(node.test, scope)) ? node.body : node.orelse, scope);
    case 'Call':
      return evaluateCall(node, scope);
    default:
      throw new EvaluationError(`nodeType ${node?.nodeType} is not supported`);
  }
}

function evaluateConstant(value: unknown): PythonValue {
  if (value === null || typeof value === 'boolean' || typeof value === 'number' || typeof value === 'string') {
    return value;
  }
  throw new EvaluationError(`a constant of type ${typeof value} is not supported`);
}

function evaluateSubscript(node: SyntaxNode<'Subscript'>, scope: PythonDict): PythonValue {
  const container = evaluateNode(node.value, scope);
  const index = evaluateNode(node.slice, scope);
  if (!Array.isArray(container)) return getEntry(container, requireString(index));

  const item = container.at(requireNumber(index));
  if (item === undefined) throw new EvaluationError(`index ${String(index)} is out of range`);
  return item;
}

function evaluateDict({ keys, values }: SyntaxNode<'Dict'>, scope: PythonDict): PythonDict {
  return Object.fromEntries(
    keys.map((key, index) => [requireString(evaluateNode(key, scope)), evaluateNode(values[index], scope)]),
  );
}

function evaluateBooleanOperation({ op, values }: SyntaxNode<'BoolOp'>, scope: PythonDict): PythonValue {
  const shortCircuitValue = op.nodeType === 'Or';
  let result: PythonValue = null;
  for (const operand of values) {
    result = evaluateNode(operand, scope);
    if (isTruthy(result) === shortCircuitValue) break;
  }
  return result;
}

function evaluateUnaryOperation({ op, operand }: SyntaxNode<'UnaryOp'>, scope: PythonDict): PythonValue {
  const value = evaluateNode(operand, scope);
  if (op.nodeType === 'Not') return !isTruthy(value);
  if (op.nodeType === 'Invert') return ~requireNumber(value);
  return op.nodeType === 'USub' ? -requireNumber(value) : requireNumber(value);
}

function evaluateComparison(node: SyntaxNode<'Compare'>, scope: PythonDict): boolean {
  let left = evaluateNode(node.left, scope);
  for (const [index, operator] of node.ops.entries()) {
    const right = evaluateNode(node.comparators[index], scope);
    if (!applyComparison(operator.nodeType, left, right)) return false;
    left = right;
  }
  return true;
}

function evaluateCall({ func, args, keywords }: SyntaxNode<'Call'>, scope: PythonDict): PythonValue {
  const name = unparse(func);
  if (DELTA_FUNCTIONS.includes(name) && args.length === 0) {
    return Object.fromEntries(keywords.map(({ arg, value }) => [String(arg), evaluateNode(value, scope)]));
  }
  if (keywords.length > 0) throw new EvaluationError(`keyword arguments of ${name} are not supported`);

  const values = args.map((argument) => evaluateNode(argument, scope));
  const isMethod = func.nodeType === 'Attribute' && !MODULE_FUNCTION_PATTERN.test(name);
  return isMethod ? callMethod(evaluateNode(func.value, scope), func.attr, values) : callFunction(name, values, scope);
}
