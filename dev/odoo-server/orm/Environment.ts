import { ADMINISTRATOR_USER_ID } from '../accounts';
import { formatDatetime } from './datetime';
import type { Model, Operation, StoredRecord, Values } from './Model';

export interface WriteEvent {
  operation: Exclude<Operation, 'read'>;
  model: string;
  id: number;
  /** The values that were written, as stored. */
  values: Values;
  /** The whole record before the write. Absent in a create. */
  previousValues: StoredRecord | undefined;
  userId: number;
}

/** The content of one Odoo database. */
export interface Registry {
  getTime(): number;
  models: Map<string, Model>;
  externalIds: Map<string, { modelName: string; id: number }>;
  writeListeners: Set<(event: WriteEvent) => void>;
}

/** One transaction of one user. */
export interface Environment {
  registry: Registry;
  userId: number;
  isSuperuser: boolean;
  context: Values;
  startDatetime: string;
  writeEvents: WriteEvent[];
}

/** Odoo's `sudo()`: the same user and transaction without access checks. */
export function bypassAccessChecks(environment: Environment): Environment {
  return { ...environment, isSuperuser: true };
}

/** Runs `callback`, and undoes its writes if it throws. */
export function runSavepoint<Result>({ registry, writeEvents }: Environment, callback: () => Result): Result {
  const eventCount = writeEvents.length;
  try {
    return callback();
  } catch (error) {
    for (const { model, id, previousValues } of writeEvents.splice(eventCount).reverse()) {
      registry.models.get(model)?.records.splice(id, 1, previousValues);
    }
    throw error;
  }
}

export function runTransaction<Result>(
  registry: Registry,
  userId: number,
  callback: (environment: Environment) => Result,
): Result {
  const environment: Environment = {
    registry,
    userId,
    isSuperuser: userId === ADMINISTRATOR_USER_ID,
    context: {},
    startDatetime: formatDatetime(registry.getTime()),
    writeEvents: [],
  };
  const result = runSavepoint(environment, () => callback(environment));
  for (const listener of registry.writeListeners) environment.writeEvents.forEach((event) => listener(event));
  return result;
}
