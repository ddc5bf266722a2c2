import { uniq } from 'es-toolkit';

import { hasItem } from './operators';
import {
  EvaluationError,
  getEntry,
  isTruthy,
  requireList,
  requireNumber,
  requireString,
  type PythonValue,
} from './pythonValue';

export function callFunction(name: string, args: PythonValue[]): PythonValue {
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
    default:
      throw new EvaluationError(`method ${name} is not supported`);
  }
}
