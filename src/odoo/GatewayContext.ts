import type { Account } from '../domain/account';
import type { Crypto } from '../platform/Crypto';
import type { OdooClient } from './client/OdooClient';
import type { ReadTaskFile } from './OdooGateway';

/** What the gateway and its adapters need. */
export interface GatewayContext {
  client: OdooClient;
  account: Pick<Account, 'userId' | 'serverProfile'>;
  readTaskFile: ReadTaskFile;
  crypto: Pick<Crypto, 'computeSha1'>;
}

/** Tells whether the probe found `fieldName`, which must be among the probed fields of `model`. */
export function hasField({ account }: GatewayContext, model: string, fieldName: string): boolean {
  return account.serverProfile.modelFields[model]?.includes(fieldName) ?? false;
}
