import { setServerId } from '../database/outbox/localRecords';
import { enqueueOperation, findOperation, setOperationType } from '../database/outbox/operations';
import { type EntityReference, isCreatedEntity } from '../domain/outbox';
import type { ActionContext } from './ActionContext';

/** Makes a rejected operation due again. A record that someone deleted on the server is created again. */
export async function retryOperation({ database }: ActionContext, reference: EntityReference): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    const operation = await findOperation(transaction, reference);
    if (!operation) return;
    if (operation.rejection?.reason === 'deletedOnServer' && isCreatedEntity(operation)) {
      await setServerId(transaction, operation, null);
      await setOperationType(transaction, operation.id, 'create');
    }
    await enqueueOperation(transaction, operation, operation.operationType);
  });
}
