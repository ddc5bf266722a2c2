import { isCompletionStage, listChanges, type Change } from '../model/commits';
import type { LoggedRequest, ReferenceModel, Sequence } from '../model/ReferenceModel';
import type { World } from '../world/World';
import { InvariantViolation } from './InvariantViolation';

/** Returns when the server last read, for the same sync and before `write` was sent, the record that it changes. */
function findRereadTime({ requests }: ReferenceModel, write: LoggedRequest): Sequence | undefined {
  const { args, kwargs } = JSON.parse(write.init.body).params;
  const reread = requests.findLast(({ init, isLate, isWrite, modelName, response, syncStartedAt }) => {
    const isCandidate = syncStartedAt === write.syncStartedAt && modelName === write.modelName && !isWrite && !isLate;
    if (!isCandidate || !(response?.handledAt < write.sentAt)) return false;
    const { result } = JSON.parse(response.text);
    const isSameOrder = JSON.parse(init.body).params.kwargs.context.fsm_task_id === kwargs.context.fsm_task_id;
    const record = [result?.records ?? result].flat().find((candidate) => candidate?.id === args[0][0]);
    // A search that returns only ids reads no value.
    return isSameOrder && Object.keys(record ?? {}).length > 1;
  });
  return reread?.response.handledAt;
}

/** Odoo has no compare-and-swap, so no client can notice a change between its re-read and its commit. */
function isWithinRereadWindow(model: ReferenceModel, overwrittenChange: Change, write: LoggedRequest): boolean {
  return overwrittenChange.committedAt > findRereadTime(model, write);
}

function listFieldsByKey({ commits }: ReferenceModel): Map<string, Set<string>> {
  const fieldsByKey = new Map<string, Set<string>>();
  for (const { key, values } of commits.flatMap(({ records }) => records)) {
    if (!fieldsByKey.has(key)) fieldsByKey.set(key, new Set());
    for (const field in values) fieldsByKey.get(key).add(field);
  }
  return fieldsByKey;
}

/** A phone replaces someone else's value only if its technician saw that value and chose to replace it. */
export function assertNoSilentOverwrite({ model }: World): void {
  for (const [key, fields] of listFieldsByKey(model)) {
    for (const field of fields) {
      const changes = listChanges(model, { key, field });
      changes.forEach(({ previousValue, request, value }, index) => {
        const previousChange = changes[index - 1];
        if (!request || previousValue === undefined || previousChange.request?.userId === request.userId) return;
        // Only a change of an OCA order's stage reopens it, and that change is checked itself.
        if (field === 'status' && value === 'open' && request.modelName === 'fsm.order') return;
        const { userId, url } = request;
        const isChosen = model.edits.some(
          (edit) =>
            edit.userId === userId &&
            edit.key === key &&
            edit.field === field &&
            edit.replacedValue === previousValue &&
            edit.savedAt < request.sentAt,
        );
        if (isChosen || isCompletionStage(changes[index]) || isWithinRereadWindow(model, previousChange, request))
          return;
        throw new InvariantViolation(assertNoSilentOverwrite, { key, field, previousValue, value, userId, url });
      });
    }
  }
}
