import type { EntityReference } from '../../../src/domain/outbox';
import type { RecordIdentity, ReferenceModel } from './ReferenceModel';
import { getTaskIdentity } from './values';

/** Returns the record of the reference model that an outbox operation or a field edit belongs to. */
export function getEntityIdentity(
  model: ReferenceModel,
  { entityType, entityId, taskId }: EntityReference,
): RecordIdentity {
  if (entityType === 'task' || entityType === 'completion') return getTaskIdentity('task', taskId);
  if (entityType === 'worksheet') return getTaskIdentity('worksheet', taskId);
  const kind = entityType === 'partLine' ? 'part' : entityType;
  return { kind, key: model.recordKeys.get(entityId) ?? entityId, taskId };
}
