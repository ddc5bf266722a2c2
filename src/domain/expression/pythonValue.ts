/** A list, a tuple and a set are all arrays. */
export type PythonValue = null | boolean | number | string | PythonValue[] | PythonDict;

export interface PythonDict {
  [key: string]: PythonValue;
}

/** An expression uses an unknown name, unsupported syntax or an operand of the wrong type. */
export class EvaluationError extends Error {}

export function isDict(value: PythonValue | undefined): value is PythonDict {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

export function isNumeric(value: PythonValue): value is number | boolean {
  return typeof value === 'number' || typeof value === 'boolean';
}

export function isTruthy(value: PythonValue): boolean {
  return typeof value === 'object' && value !== null ? Object.keys(value).length > 0 : Boolean(value);
}

/** Reads own keys only, so that no expression reaches a prototype. */
export function getEntry(dict: PythonValue, key: string): PythonValue {
  if (!isDict(dict) || !Object.hasOwn(dict, key)) throw new EvaluationError(`key ${key} is not defined`);
  return dict[key] ?? null;
}

export function requireNumber(value: PythonValue = null): number {
  if (!isNumeric(value)) throw new EvaluationError(`value ${JSON.stringify(value)} is not a number`);
  return Number(value);
}

export function requireString(value: PythonValue = null): string {
  if (typeof value !== 'string') throw new EvaluationError(`value ${JSON.stringify(value)} is not a string`);
  return value;
}

export function requireList(value: PythonValue = null): PythonValue[] {
  if (!Array.isArray(value)) throw new EvaluationError(`value ${JSON.stringify(value)} is not a list`);
  return value;
}
