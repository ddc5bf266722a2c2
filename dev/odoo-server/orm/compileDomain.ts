import { escapeRegExp } from 'es-toolkit';

import type { Environment } from './Environment';
import { getFieldValue } from './getFieldValue';
import type { Condition, Domain, Model, StoredRecord } from './Model';
import { OdooException, VALUE_ERROR } from './OdooException';
import { getField, getModel } from './registry';

type Predicate<Subject> = (subject: Subject) => boolean;

const POSITIVE_OPERATORS: Record<string, string> = {
  '!=': '=',
  'not in': 'in',
  'not like': 'like',
  'not ilike': 'ilike',
  'not any': 'any',
};

function compilePattern(pattern: string, flags: string): Predicate<unknown> {
  const expression = new RegExp(`^${escapeRegExp(pattern).replaceAll('%', '.*').replaceAll('_', '.')}$`, flags);
  return (value) => typeof value === 'string' && expression.test(value);
}

function compileComparison(operator: string, operand: unknown): Predicate<unknown> {
  const bound = operand as string | number;
  switch (operator) {
    case '=':
    case 'in': {
      const operands = new Set<unknown>([operand ?? false].flat());
      return (value) => operands.has(value) || (!value && operands.has(false));
    }
    case '<':
      return (value) => value !== false && (value as typeof bound) < bound;
    case '<=':
      return (value) => value !== false && (value as typeof bound) <= bound;
    case '>':
      return (value) => value !== false && (value as typeof bound) > bound;
    case '>=':
      return (value) => value !== false && (value as typeof bound) >= bound;
    case 'like':
    case 'ilike':
      return compileComparison(`=${operator}`, `%${bound}%`);
    case '=like':
    case '=ilike':
      return compilePattern(String(bound), operator === '=like' ? 's' : 'si');
    default:
      throw new OdooException(VALUE_ERROR, `Invalid operator '${operator}' in a domain`);
  }
}

/** Returns the test of one value of a field. For a relational field, that value is an id of `comodel`. */
function compileValueTest(
  environment: Environment,
  comodel: Model,
  operator: string,
  operand: unknown,
): Predicate<unknown> {
  if (operator === 'any') {
    const matchesTarget = compileDomain(environment, comodel, operand as Domain);
    return (id) => {
      const target = comodel.records[Number(id)];
      return target !== undefined && matchesTarget(target);
    };
  }
  if (operator !== 'child_of') return compileComparison(operator, operand);
  const ancestorIds = new Set([operand].flat());
  return function isDescendant(id): boolean {
    return Boolean(id) && (ancestorIds.has(id) || isDescendant(comodel.records[Number(id)]?.parent_id));
  };
}

function compileCondition(environment: Environment, model: Model, condition: Condition): Predicate<StoredRecord> {
  const [path, operator, operand] = condition;
  const [fieldName = '', ...subpath] = path.split('.');
  if (subpath.length > 0) {
    return compileCondition(environment, model, [fieldName, 'any', [[subpath.join('.'), operator, operand]]]);
  }
  const positiveOperator = POSITIVE_OPERATORS[operator];
  if (positiveOperator) {
    const matches = compileCondition(environment, model, [fieldName, positiveOperator, operand]);
    return (record) => !matches(record);
  }
  const comodel = getModel(environment, getField(model, fieldName).relation ?? model.name);
  const matchesValue = compileValueTest(environment, comodel, operator, operand);
  return (record) => {
    const value = getFieldValue(environment, model, record, fieldName);
    if (!Array.isArray(value)) return matchesValue(value);
    return value.length === 0 ? matchesValue(false) : value.some(matchesValue);
  };
}

export function compileDomain(environment: Environment, model: Model, domain: Domain): Predicate<StoredRecord> {
  const terms = [...domain];
  function compileNextTerm(): Predicate<StoredRecord> {
    const term = terms.shift();
    if (Array.isArray(term)) return compileCondition(environment, model, term);
    if (term !== '!' && term !== '&' && term !== '|') {
      throw new OdooException(VALUE_ERROR, `Malformed domain ${JSON.stringify(domain)}`);
    }
    const left = compileNextTerm();
    if (term === '!') return (record) => !left(record);
    const right = compileNextTerm();
    return term === '&' ? (record) => left(record) && right(record) : (record) => left(record) || right(record);
  }
  const conjuncts: Predicate<StoredRecord>[] = [];
  while (terms.length > 0) conjuncts.push(compileNextTerm());
  return (record) => conjuncts.every((matches) => matches(record));
}
