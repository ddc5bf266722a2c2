import type { ServerProfile } from '../domain/account';
import type { GatewayContext } from './GatewayContext';
import type { FieldServiceAdapter } from './OdooGateway';
import type { Domain } from './orm/searchRecords';

/** Field names by model. */
export type ModelFields = Record<string, string[]>;
export type FieldDescriptions = ServerProfile['fieldDescriptions'];

/** How to recognize one of Odoo's task models, and how to work with it. */
export interface AdapterDefinition {
  taskModel: string;
  /** The fields whose presence the probe records, for `detectCapabilities` and `hasField`. */
  probedFields: ModelFields;
  /** Returns `null` when `taskModel` holds no Field Service tasks on this server. */
  detectCapabilities(
    fieldDescriptions: FieldDescriptions,
  ): Pick<ServerProfile, 'editableTaskFields' | 'hasSalesOrderRoute'> | null;
  /** Selects the tasks of a user. */
  getAssignmentDomain(userId: number): Domain;
  createAdapter(context: GatewayContext): FieldServiceAdapter;
}
