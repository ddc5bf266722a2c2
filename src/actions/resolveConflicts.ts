import { isEqual } from 'es-toolkit';

import type { Database } from '../database/Database';
import { revertFieldEdit } from '../database/outbox/editRecord';
import { findFieldEdit, storeFieldEdit } from '../database/outbox/fieldEdits';
import { writeLocalValues } from '../database/outbox/localRecords';
import { enqueueOperation } from '../database/outbox/operations';
import { clearPartLineRoute } from '../database/partLines';
import { combineTexts } from '../domain/merge/combineTexts';
import type { FieldEdit } from '../domain/outbox';
import type { ActionContext } from './ActionContext';

/** `both` is possible only where `combineTexts` returns a value. */
export type ConflictChoice = 'local' | 'server' | 'both';

export interface ConflictResolution {
  /** The edit as the technician saw it, from `listConflicts`. */
  edit: FieldEdit;
  choice: ConflictChoice;
}

/** The server value that the technician saw becomes the new base, so a later change there is a conflict again. */
export async function resolveConflicts({ database }: ActionContext, resolutions: ConflictResolution[]): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    for (const resolution of resolutions) await resolveConflict(transaction, resolution);
  });
}

async function resolveConflict(transaction: Database, { edit: shownEdit, choice }: ConflictResolution): Promise<void> {
  const edit = await findFieldEdit(transaction, shownEdit, shownEdit.field.key);
  if (!edit?.conflict || !isEqual(edit.conflict, shownEdit.conflict)) return;
  if (choice === 'server') {
    if (edit.entityType === 'note') await clearPartLineRoute(transaction, edit.entityId);
    return revertFieldEdit(transaction, edit);
  }

  const { serverValue } = edit.conflict;
  const combinedValue = choice === 'both' ? combineTexts(edit.field, serverValue, edit.localValue) : null;
  if (choice === 'both' && combinedValue === null) {
    throw new TypeError(
      `choice "both" needs two texts, and field ${edit.field.key} of type ${edit.field.type} has none`,
    );
  }
  const localValue = combinedValue ?? edit.localValue;
  await writeLocalValues(transaction, edit, { [edit.field.key]: localValue });
  await storeFieldEdit(transaction, { ...edit, baseValue: serverValue, localValue, conflict: null });
  await enqueueOperation(transaction, edit, 'update');
}
