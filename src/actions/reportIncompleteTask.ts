import { insertNote } from '../database/notes';
import { withdrawCompletion } from '../database/withdrawCompletion';
import { MAX_NOTE_LENGTH, type IncompleteReason } from '../domain/note';
import type { TaskId } from '../domain/task';
import type { ActionContext } from './ActionContext';
import { stopRunningTimer, type RealEndRequest } from './stopTimer';

export interface IncompleteReport {
  taskId: TaskId;
  reason: IncompleteReason;
  comment: string;
}

export type ReportIncompleteResult = { outcome: 'reported' | 'taskDone' | 'tooLong' } | RealEndRequest;

/** Stops the task's timer, so that its hours are sent too, and tells the office why the task stays open. */
export async function reportIncompleteTask(
  { clock, crypto, database, translate }: ActionContext,
  { taskId, reason, comment }: IncompleteReport,
): Promise<ReportIncompleteResult> {
  if (comment.length > MAX_NOTE_LENGTH) return { outcome: 'tooLong' };
  const headline = translate('notes:incomplete.headline', { reason: translate(`notes:incomplete.reasons.${reason}`) });
  const text = `${headline}\n${comment.trim()}`.trim();

  return database.transaction().execute(async (transaction) => {
    const timerResult = await stopRunningTimer(transaction, clock, taskId);
    if (timerResult.outcome === 'needsRealEnd') return timerResult;
    if (!(await withdrawCompletion(transaction, taskId))) return { outcome: 'taskDone' };

    const createdAt = clock.getTime();
    await insertNote(transaction, { id: crypto.createUuid(), taskId, kind: 'incomplete', text, createdAt });
    return { outcome: 'reported' };
  });
}
