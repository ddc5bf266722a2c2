import type { Account, ProbedField } from '../domain/account';
import type { Clock } from '../platform/Clock';
import type { Crypto } from '../platform/Crypto';
import type { OdooClient } from './client/OdooClient';
import type { ReadTaskFile } from './OdooGateway';

/** What the gateway and its adapters need. */
export interface GatewayContext {
  client: OdooClient;
  account: Pick<Account, 'userId' | 'serverProfile'>;
  readTaskFile: ReadTaskFile;
  clock: Pick<Clock, 'getTime'>;
  crypto: Pick<Crypto, 'computeSha1'>;
}

export function findProbedField({ account }: GatewayContext, model: string, fieldName: string): ProbedField | null {
  return account.serverProfile.fieldDescriptions[model]?.[fieldName] ?? null;
}

/** Tells whether the probe found `fieldName`, which must be among the probed fields of `model`. */
export function hasField(context: GatewayContext, model: string, fieldName: string): boolean {
  return findProbedField(context, model, fieldName) !== null;
}
