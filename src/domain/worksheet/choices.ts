import { evaluateExpression } from '../expression/evaluateExpression';
import { isTruthy, type PythonDict, type PythonValue } from '../expression/pythonValue';
import type { Choice } from '../field';
import type { ChoiceFilter } from './template';

/** The number of choices that a sync stores for one field. */
export const MAX_CHOICE_COUNT = 2000;

export interface FilterableChoice extends Choice {
  /** By `ChoiceFilter.key`, the record's values as Odoo reads them, with ids for related records. */
  filterValues?: PythonDict;
}

/** A `ChoiceFilter` whose operand has been evaluated. */
export interface ChoiceCondition extends Omit<ChoiceFilter, 'operand'> {
  operand: PythonValue;
}

/** Leaves out a filter whose operand cannot be evaluated. */
export function evaluateChoiceFilters(filters: ChoiceFilter[], scope: PythonDict): ChoiceCondition[] {
  return filters.flatMap((filter) => {
    const operand = evaluateExpression(filter.operand, scope);
    return operand === undefined ? [] : { ...filter, operand };
  });
}

export function filterChoices(choices: FilterableChoice[], conditions: ChoiceCondition[]): Choice[] {
  return choices
    .filter((choice) => conditions.every((condition) => matchesCondition(choice, condition)))
    .map(({ id, name }) => ({ id, name }));
}

function matchesCondition({ filterValues }: FilterableChoice, { key, operator, operand }: ChoiceCondition): boolean {
  const value = filterValues?.[key];
  if (value === undefined || (operator === '=?' && !isTruthy(operand))) return true;
  if (/^[<>]/.test(operator)) return matchesBound(value, operator, operand);

  // Odoo treats every empty value as False, and a to-many field matches when any of its records does.
  const values = isTruthy(value) ? wrapInList(value) : [false];
  const hasMatch = wrapInList(operand).some((item) => values.includes(item || false));
  return operator === '!=' || operator === 'not in' ? !hasMatch : hasMatch;
}

/** An unanswered `bound` excludes nothing. */
function matchesBound(value: PythonValue, operator: string, bound: PythonValue): boolean {
  if (!bound) return true;
  if (value === null || value === false) return false;
  if (value === bound) return operator.endsWith('=');
  return operator.startsWith('<') ? value < bound : value > bound;
}

function wrapInList(value: PythonValue): PythonValue[] {
  return Array.isArray(value) ? value : [value];
}
