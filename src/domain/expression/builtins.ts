import { uniq } from 'es-toolkit';

import { applyDateFormat } from './dates';
import { hasItem } from './operators';
import {
  EvaluationError,
  getEntry,
  isTruthy,
  requireList,
  requireNumber,
  requireString,
  type PythonDict,
  type PythonValue,
} from './pythonValue';

/** @param name The function's name, qualified by its module. */
export function callFunction(name: string, args: PythonValue[], scope: PythonDict): PythonValue {
  const [argument = null] = args;
  switch (name) {
    case 'bool':
      return isTruthy(argument);
    case 'len':
      return typeof argument === 'string' ? argument.length : requireList(argument || []).length;
    case 'set':
      return uniq(requireList(argument ?? []));
    case 'abs':
      return Math.abs(requireNumber(argument));
    case 'min':
      return Math.min(...args.map(requireNumber));
    case 'max':
      return Math.max(...args.map(requireNumber));
    case 'context_today':
    case 'datetime.date.today':
      return getEntry(scope, 'today');
    case 'datetime.datetime.now':
      return getEntry(scope, 'now');
    case 'time.strftime':
      return callMethod(getEntry(scope, 'now'), 'strftime', args);
    default:
      throw new EvaluationError(`function ${name} is not supported`);
  }
}

export function callMethod(receiver: PythonValue, name: string, [first, second]: PythonValue[]): PythonValue {
  switch (name) {
    case 'get':
      return hasItem(receiver, requireString(first)) ? getEntry(receiver, requireString(first)) : (second ?? null);
    case 'intersection':
      return requireList(receiver).filter((item) => hasItem(requireList(first), item));
    case 'difference':
      return requireList(receiver).filter((item) => !hasItem(requireList(first), item));
    case 'lower':
      return requireString(receiver).toLowerCase();
    case 'upper':
      return requireString(receiver).toUpperCase();
    case 'strftime':
      return applyDateFormat(requireString(receiver), requireString(first));
    default:
      throw new EvaluationError(`method ${name} is not supported`);
  }
}
