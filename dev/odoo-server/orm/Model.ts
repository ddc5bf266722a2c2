import type { Environment } from './Environment';

export type Values = Record<string, unknown>;

/** Empty is `false`, a many2one is its id, a many2many is its ids and a binary is base64. Never mutated. */
export interface StoredRecord extends Values {
  id: number;
}

export type Condition = [path: string, operator: string, value: unknown];
export type Domain = (Condition | '&' | '|' | '!')[];

export type Operation = 'read' | 'create' | 'write' | 'unlink';
export const ALL_OPERATIONS: Operation[] = ['read', 'create', 'write', 'unlink'];

export type FieldType =
  | 'char'
  | 'text'
  | 'html'
  | 'integer'
  | 'float'
  | 'monetary'
  | 'boolean'
  | 'date'
  | 'datetime'
  | 'selection'
  | 'many2one'
  | 'many2many'
  | 'one2many'
  | 'binary'
  | 'properties'
  | 'properties_definition';

/** The attributes that `fields_get` returns. */
export interface FieldDescription {
  type: FieldType;
  string: string;
  required?: boolean;
  readonly?: boolean;
  help?: string;
  relation?: string;
  relation_field?: string;
  selection?: [key: string, label: string][];
  related?: string;
  depends?: string[];
  domain?: string;
  digits?: [precision: number, scale: number];
  definition_record?: string;
  definition_record_field?: string;
}

export interface Field extends FieldDescription {
  getDefault?(environment: Environment): unknown;
  computeValue?(environment: Environment, record: StoredRecord): unknown;
  /** Whether deleting the target of this many2one deletes the record. */
  isCascading?: boolean;
}

export interface Method {
  /** The Python signature, without `self`. `ids` comes first for a method on records. */
  parameterNames: string[];
  run(environment: Environment, modelName: string, parameters: never): unknown;
}

export interface ModelDefinition {
  name: string;
  label: string;
  fields: Record<string, Field>;
  /** The access rights of a user who is not an administrator. */
  userOperations: Operation[];
  /** The default order of a search. */
  order?: string;
  /** The record rule. */
  isAllowed?(environment: Environment, record: StoredRecord): boolean;
  /** Completes or refuses the values of a write. `record` is `null` in a create. */
  prepareValues?(environment: Environment, values: Values, record: StoredRecord | null): Values;
  afterCreate?(environment: Environment, record: StoredRecord): void;
  afterUnlink?(environment: Environment, record: StoredRecord): void;
  methods?: Record<string, Method>;
}

export interface Model extends ModelDefinition {
  /** Indexed by id. Ids are never reused. */
  records: (StoredRecord | undefined)[];
  /** Each returns the message of a `ValidationError`, or `null`. Administrators are exempt. */
  constraints: Set<(record: StoredRecord) => string | null>;
}

export function defineMethod<Parameters>(
  parameterNames: (keyof Parameters & string)[],
  run: (environment: Environment, modelName: string, parameters: Parameters) => unknown,
): Method {
  return { parameterNames, run };
}

export function isStoredField(field: Field): boolean {
  return !field.computeValue && !field.related && field.type !== 'one2many';
}
