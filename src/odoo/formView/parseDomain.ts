import { omit } from 'es-toolkit';
import { unparse, type ExprNode } from 'py-ast';

import { evaluateExpression } from '../../domain/expression/evaluateExpression';
import { parseExpression } from '../../domain/expression/parseExpression';
import type { PythonDict } from '../../domain/expression/pythonValue';
import type { ChoiceFilter } from '../../domain/worksheet/template';

const FILTER_OPERATORS: ChoiceFilter['operator'][] = ['=', '=?', '!=', 'in', 'not in', '<', '<=', '>', '>='];

const OPERAND_COUNTS = new Map<unknown, number>([
  ['&', 2],
  ['|', 2],
  ['!', 1],
]);

interface ParsedDomain {
  domain: unknown[];
  choiceFilters: ChoiceFilter[];
}

/**
 * Splits a domain into the conditions that the server applies during a sync and those that depend on other answers.
 * A condition that fits neither is left out, so the choices are never fewer than in Odoo.
 */
export function parseDomain(source: string | unknown[], viewConstants: PythonDict): ParsedDomain {
  // The context holds the id of one task, and every task of a template shares the choices.
  const constants = omit(viewConstants, ['context']);
  const constantDomain = typeof source === 'string' ? evaluateExpression(source, constants) : source;
  if (Array.isArray(constantDomain)) return { domain: constantDomain, choiceFilters: [] };

  const result: ParsedDomain = { domain: [], choiceFilters: [] };
  const root = parseExpression(String(source));
  for (const conjunct of splitConjunction(root?.nodeType === 'List' ? root.elts : [])) {
    const terms = conjunct.map((node) => evaluateExpression(unparse(node), constants));
    if (!terms.includes(undefined)) result.domain.push(...terms);
    else if (conjunct.length === 1) result.choiceFilters.push(...conjunct.flatMap(parseChoiceFilter));
  }
  return result;
}

/** Splits a domain in prefix notation into the subdomains that must all hold. */
function splitConjunction(nodes: ExprNode[]): ExprNode[][] {
  const conjuncts: ExprNode[][] = [];
  let conjunct: ExprNode[] = [];
  let missingOperandCount = 1;
  for (const node of nodes) {
    if (conjunct.length === 0 && getConstant(node) === '&') continue;
    conjunct.push(node);
    missingOperandCount += (OPERAND_COUNTS.get(getConstant(node)) ?? 0) - 1;
    if (missingOperandCount > 0) continue;
    conjuncts.push(conjunct);
    conjunct = [];
    missingOperandCount = 1;
  }
  return conjuncts;
}

function parseChoiceFilter(node: ExprNode): ChoiceFilter[] {
  if (node.nodeType !== 'Tuple' && node.nodeType !== 'List') return [];
  const [keyNode, operatorNode, operandNode] = node.elts;
  const key = getConstant(keyNode);
  const operator = FILTER_OPERATORS.find((candidate) => candidate === getConstant(operatorNode));
  if (typeof key !== 'string' || key.includes('.') || !operator || !operandNode) return [];
  const operand = unparse(operandNode);
  return /\bcontext\b/.test(operand) ? [] : [{ key, operator, operand }];
}

function getConstant(node: ExprNode | undefined): unknown {
  return node?.nodeType === 'Constant' ? node.value : undefined;
}
