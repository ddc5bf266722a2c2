import type { Environment } from './Environment';
import type { Model, Operation, StoredRecord } from './Model';
import { ACCESS_ERROR, OdooException } from './OdooException';
import { findRecord, getModel } from './registry';

export function checkModelAccess(environment: Environment, model: Model, operation: Operation): void {
  if (environment.isSuperuser || model.userOperations.includes(operation)) return;
  const verb = { read: 'access', create: 'create', write: 'modify', unlink: 'delete' }[operation];
  throw new OdooException(ACCESS_ERROR, `You are not allowed to ${verb} '${model.label}' (${model.name}) records.`);
}

export function isRecordAllowed(environment: Environment, model: Model, record: StoredRecord): boolean {
  return environment.isSuperuser || (model.isAllowed?.(environment, record) ?? true);
}

export function checkRecordAccess(
  environment: Environment,
  model: Model,
  record: StoredRecord,
  operation: Operation,
): void {
  checkModelAccess(environment, model, operation);
  if (isRecordAllowed(environment, model, record)) return;
  throw new OdooException(
    ACCESS_ERROR,
    `Sorry, user ${environment.userId} doesn't have '${operation}' access to:\n- ${model.label} (${model.name})`,
  );
}

/** The record rule of messages and attachments: their document exists and the user can read it. */
export function isDocumentAllowed(environment: Environment, modelName: unknown, id: unknown): boolean {
  const document = findRecord(environment, modelName, id);
  return document !== null && isRecordAllowed(environment, getModel(environment, modelName), document);
}
